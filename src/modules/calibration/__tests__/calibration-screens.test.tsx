import { act, fireEvent, screen } from "@testing-library/react-native"

import { getSettingsStore } from "@/modules/settings/store"
import { createFakeServices, type FakeServices } from "@dev/fakes/services"
import { pressButton } from "@dev/testing/press-button"
import { advanceTime, renderApp } from "@dev/testing/render-app"

/** Starts the test and touches the pad 16 times, the first time `delayMs` after the first beat. */
async function runTest({ clock }: FakeServices, delayMs: number, intervalMs = 800) {
  await pressButton("Start")
  await advanceTime(1600 + delayMs)
  for (let tapIndex = 0; tapIndex < 16; tapIndex++) {
    const nativeEvent = { timestamp: clock.getMonotonicMs() }
    fireEvent(screen.getByText(`${tapIndex} of 16`), "pressIn", { nativeEvent })
    await advanceTime(intervalMs)
  }
}

it("shows the measured audio latency in Settings", async () => {
  const { services } = await renderApp("/settings")
  await pressButton(/Audio latency/)

  await runTest(services, 142)
  await pressButton("Done")

  expect(screen.getByRole("button", { name: /Audio latency/ })).toHaveTextContent(/142 ms/)
})

it("saves the visual latency", async () => {
  const { services } = await renderApp("/settings/visual-latency")

  await runTest(services, 24)

  expect(getSettingsStore(services).getState().visualLatencyMs).toBe(24)
})

it("offers a retry after uneven taps", async () => {
  const { services } = await renderApp("/settings/audio-latency")
  await runTest(services, 0, 830)
  expect(screen.getByText("That was a little uneven")).toBeVisible()

  await pressButton("Retry")

  expect(screen.getByText("0 of 16")).toBeVisible()
})

it("adjusts the current output's latency by hand", async () => {
  const { services } = await renderApp("/settings/audio-latency")
  act(() => services.audioRoute.setOutputType("speaker"))

  await pressButton("Increase Audio latency")

  expect(getSettingsStore(services).getState().audioLatencyMs).toEqual({ speaker: 5 })
})

it("says why uncalibrated Bluetooth needs the test", async () => {
  const services = createFakeServices()
  services.audioRoute.setOutputType("bluetooth")

  await renderApp("/settings/audio-latency?origin=game", services)

  expect(screen.getByText(/^Bluetooth delays the sound/)).toBeVisible()
  expect(screen.getByRole("button", { name: "Back to the game" })).toBeVisible()
})

it("explains a denied microphone when claps are chosen", async () => {
  const { services } = await renderApp("/settings/audio-latency")
  services.microphone.setPermission("denied")

  fireEvent.press(screen.getByText("Clap"))

  expect(await screen.findByText("Microphone access is off")).toBeVisible()
})

it("stops the clicks when the screen closes", async () => {
  const { services } = await renderApp("/settings")
  await pressButton(/Audio latency/)
  await pressButton("Start")

  await pressButton("Back")

  expect(services.audioOutput.getActiveSources()).toEqual([])
})
