import { fireEvent, screen } from "expo-router/testing-library"

import { pressButton } from "@dev/testing/press-button"
import { advanceTime, renderApp } from "@dev/testing/render-app"

it("steps the tempo", async () => {
  await renderApp("/metronome")

  await pressButton("Increase Tempo")

  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 101, text: "101 BPM" })
})

it("keeps playing after a double tap on Start", async () => {
  await renderApp("/metronome")

  await pressButton("Start")
  await pressButton("Stop")

  expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen()
})

it("times a tap when the finger lands, not when it lifts", async () => {
  await renderApp("/metronome")

  for (const holdMs of [20, 200]) {
    fireEvent(screen.getByRole("button", { name: "Tap" }), "pressIn", { nativeEvent: {} })
    await advanceTime(holdMs)
    fireEvent.press(screen.getByRole("button", { name: "Tap" }))
    await advanceTime(500 - holdMs)
  }

  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 120 })
})

it("shows six dots and the beat unit in 6/8", async () => {
  await renderApp("/metronome")

  fireEvent.press(screen.getByRole("tab", { name: "6/8" }))

  expect(screen.getAllByRole("button", { name: /^Beat/ })).toHaveLength(6)
  expect(screen.getByText("BPM in dotted quarters")).toBeOnTheScreen()
})

it("mutes a normal beat when its dot is tapped", async () => {
  await renderApp("/metronome")

  await pressButton("Beat 2, normal")

  expect(screen.getByRole("button", { name: "Beat 2, muted" })).toBeOnTheScreen()
})

it("keeps playing on another tab", async () => {
  const { services } = await renderApp("/metronome")
  await pressButton("Start")

  fireEvent.press(screen.getByRole("tab", { name: "Tuner" }))
  await advanceTime(1000)

  expect(services.audioOutput.getActiveSources()).toHaveLength(1)
})

it("explains that it cannot start during a call", async () => {
  const { services } = await renderApp("/metronome")
  services.audioOutput.setResumeFailing(true)

  await pressButton("Start")

  expect(screen.getByRole("alert")).toHaveTextContent(/Sound is not available/)
})
