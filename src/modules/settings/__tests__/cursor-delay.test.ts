import { getCursorDelayMs } from "../cursor-delay"

it("draws later by the latency of the current output", () => {
  const settings = { audioLatencyMs: { wired: 20, bluetooth: 200 }, visualLatencyMs: 0 }

  expect(getCursorDelayMs(settings, "bluetooth")).toBe(200)
})

it("draws earlier by the latency of the screen", () => {
  expect(getCursorDelayMs({ audioLatencyMs: {}, visualLatencyMs: 30 }, "speaker")).toBe(-30)
})
