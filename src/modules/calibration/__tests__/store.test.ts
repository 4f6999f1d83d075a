import { range } from "es-toolkit/math"

import { getCursorDelayMs } from "@/modules/settings/cursor-delay"
import { getSettingsStore } from "@/modules/settings/store"
import { getAudioArbiter } from "@/playback/audio-arbiter"
import { renderClick } from "@/playback/click-sounds"
import { createFakeClock } from "@dev/fakes/clock"
import { createFakeServices, type FakeServices } from "@dev/fakes/services"
import { splitBuffer, synthesizeBuffer } from "@dev/fixtures/synthesis"

import type { LatencyTarget } from "../latency-settings"
import { getCalibrationStore } from "../store"

const SAMPLE_RATE_HZ = 16_000
const BUFFER_DURATION_MS = 40
/** From the start of a test. */
const BEAT_TIMES_MS = range(16).map((beatIndex) => 1600 + beatIndex * 800)

function createHarness() {
  const clock = createFakeClock()
  const services = createFakeServices({ clock })
  const { getState } = getCalibrationStore(services)

  async function startTest(target: LatencyTarget) {
    // The audio clock is stopped meanwhile, so the two clocks differ.
    await clock.advanceTime(5000)
    getState().startTest(target)
    await clock.advanceTime(0)
  }

  /** Repeats `offsetsMs` over 16 beats. */
  async function tapBeats(offsetsMs: number[], deliveryDelayMs = 0) {
    const startTimeMs = clock.getMonotonicMs()
    for (const [beatIndex, beatTimeMs] of BEAT_TIMES_MS.entries()) {
      const touchTimeMs = startTimeMs + beatTimeMs + offsetsMs[beatIndex % offsetsMs.length]
      await clock.advanceTime(touchTimeMs + deliveryDelayMs - clock.getMonotonicMs())
      getState().recordTouch(touchTimeMs)
    }
  }

  async function streamInput(delays: Parameters<typeof synthesizeInput>[0]) {
    const bufferSize = (BUFFER_DURATION_MS * SAMPLE_RATE_HZ) / 1000
    for (const { buffer } of splitBuffer(synthesizeInput(delays), bufferSize)) {
      await clock.advanceTime(BUFFER_DURATION_MS)
      getState().processBuffer(buffer)
    }
  }

  const getSettings = getSettingsStore(services).getState
  return { clock, services, getState, getSettings, startTest, tapBeats, streamInput }
}

/** Returns what the microphone receives: claps and the speaker's click, delayed from each beat. */
function synthesizeInput(delays: { clapDelaysMs: number[]; clickDelayMs?: number }) {
  const claps = BEAT_TIMES_MS.flatMap((timeMs) =>
    delays.clapDelaysMs.map((delayMs) => ({
      onsetMs: timeMs + delayMs,
      durationMs: 150,
      pitches: [],
    }))
  )
  const input = synthesizeBuffer(
    claps,
    { startTimeMs: 0, durationMs: 14_400 },
    { sampleRateHz: SAMPLE_RATE_HZ }
  )
  if (delays.clickDelayMs === undefined) return input
  const click = renderClick("woodblock", true, SAMPLE_RATE_HZ)
  for (const timeMs of BEAT_TIMES_MS) {
    const startIndex = ((timeMs + delays.clickDelayMs) * SAMPLE_RATE_HZ) / 1000
    for (const [index, value] of click.entries()) input.samples[startIndex + index] += value / 2
  }
  return input
}

describe("taps", () => {
  it("schedules a click on each beat", async () => {
    const { services, startTest } = createHarness()

    await startTest("wired")

    const sources = services.audioOutput.getStartedSources().slice(0, 3)
    expect(sources.map((source) => Math.round(source.startTimeSec * 1000))).toEqual([
      1600, 2400, 3200,
    ])
  })

  it.each([-30, 40, 300, 450, 600])(
    "saves taps %i ms after the click as that latency",
    async (delayMs) => {
      const { getSettings, startTest, tapBeats } = createHarness()
      await startTest("bluetooth")

      await tapBeats([delayMs - 25, delayMs, delayMs + 25])

      expect(getSettings().audioLatencyMs).toEqual({ bluetooth: delayMs })
    }
  )

  it("times a tap at touch-down, however late JS receives it", async () => {
    const { getSettings, startTest, tapBeats } = createHarness()
    await startTest("wired")

    await tapBeats([40], 90)

    expect(getSettings().audioLatencyMs).toEqual({ wired: 40 })
  })

  it("keeps the latency of the other outputs", async () => {
    const { services, getSettings, startTest, tapBeats } = createHarness()
    getSettingsStore(services).updateValues({ audioLatencyMs: { bluetooth: 220 } })
    await startTest("speaker")

    await tapBeats([40])

    expect(getSettings().audioLatencyMs).toEqual({ bluetooth: 220, speaker: 40 })
  })

  it("saves nothing when the spread is too wide", async () => {
    const { getState, getSettings, startTest, tapBeats } = createHarness()
    await startTest("wired")

    await tapBeats([0, 100, 200])

    expect(getState().status).toBe("uneven")
    expect(getSettings().audioLatencyMs).toEqual({})
  })
})

describe("visual test", () => {
  it("makes no sound", async () => {
    const { services, startTest } = createHarness()

    await startTest("screen")

    expect(services.audioOutput.getStartedSources()).toEqual([])
  })

  it("delays drawing by 260 ms when sound is 300 ms late and the screen 40 ms", async () => {
    const { getSettings, startTest, tapBeats } = createHarness()
    await startTest("bluetooth")
    await tapBeats([300])

    await startTest("screen")
    await tapBeats([40])

    expect(getCursorDelayMs(getSettings(), "bluetooth")).toBe(260)
  })
})

describe("claps", () => {
  it.each([
    { name: "claps over Bluetooth", clapDelaysMs: [380], expectedMs: 380 },
    { name: "claps with an echo", clapDelaysMs: [90, 260], expectedMs: 90 },
    { name: "the speaker's click alone", clapDelaysMs: [], clickDelayMs: 90, expectedMs: 90 },
    { name: "claps on the speaker's click", clapDelaysMs: [90], clickDelayMs: 90, expectedMs: 90 },
    { name: "claps just after that click", clapDelaysMs: [130], clickDelayMs: 90, expectedMs: 90 },
    { name: "claps long after that click", clapDelaysMs: [300], clickDelayMs: 90, expectedMs: 90 },
  ])("measures the round trip within 10 ms from $name", async ({ expectedMs, ...delays }) => {
    const { getSettings, startTest, streamInput } = createHarness()
    await startTest("speaker")

    await streamInput(delays)

    expect(getSettings().audioLatencyMs.speaker).toBeGreaterThanOrEqual(expectedMs - 10)
    expect(getSettings().audioLatencyMs.speaker).toBeLessThanOrEqual(expectedMs + 10)
  })

  it("counts nothing in silence", async () => {
    const { getState, startTest, streamInput } = createHarness()
    await startTest("wired")

    await streamInput({ clapDelaysMs: [] })

    expect(getState().taps).toEqual([])
  })
})

describe("stopping", () => {
  it.each<[string, (services: FakeServices) => unknown]>([
    ["another output", (services) => services.audioRoute.setOutputType("speaker")],
    ["a call", (services) => services.audioOutput.emitInterruption()],
    ["backgrounding", (services) => services.appLifecycle.setForeground(false)],
    ["other playback", (services) => getAudioArbiter(services).acquireExclusive(jest.fn())],
  ])("abandons the test on %s", async (_name, interruptTest) => {
    const { services, getState, startTest } = createHarness()
    await startTest("wired")

    interruptTest(services)

    expect(getState().status).toBe("idle")
    expect(services.audioOutput.getActiveSources()).toEqual([])
  })

  it("ends as incomplete after the last beat", async () => {
    const { clock, getState, startTest } = createHarness()
    await startTest("wired")

    await clock.advanceTime(28_000)

    expect(getState().status).toBe("incomplete")
  })

  it("reports an output that cannot start", async () => {
    const { services, getState, startTest } = createHarness()
    services.audioOutput.setResumeFailing(true)

    await startTest("wired")

    expect(getState().status).toBe("output_unavailable")
  })
})
