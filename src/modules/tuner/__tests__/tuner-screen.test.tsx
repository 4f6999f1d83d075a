import { act, fireEvent, screen } from "expo-router/testing-library"

import { createFakeDevice } from "@dev/fakes/device"
import { createFakeKeyValueStorage } from "@dev/fakes/key-value-storage"
import { createFakeServices, type FakeServices } from "@dev/fakes/services"
import { pressButton } from "@dev/testing/press-button"
import { advanceTime, renderApp } from "@dev/testing/render-app"

import storedSettings from "./fixtures/tuner-settings-v1.json"
import { synthesizeTone } from "./synthesize-tone"

function playPitch({ microphone }: FakeServices, pitch: number) {
  const { samples, sampleRateHz } = synthesizeTone(pitch, 600)
  act(() => microphone.emitSamples(samples, sampleRateHz))
}

function renderGuitarTuner() {
  const storedItems = { "tuner-settings/current": JSON.stringify(storedSettings) }
  return renderApp(
    "/tuner",
    createFakeServices({ keyValueStorage: createFakeKeyValueStorage(storedItems) })
  )
}

it.each([
  [68.8, /^Tune up · .−20 cents$/],
  [69.01, /^In tune · .\+1 cent$/],
  [69.06, /^Tune down · .\+6 cents$/],
])("describes pitch %d as %s", async (pitch, expectedText) => {
  const { services } = await renderApp("/tuner")

  playPitch(services, pitch)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it("does not render the header, the pickers or the strings for a change in cents", async () => {
  const { services } = await renderGuitarTuner()
  const getProps = () =>
    [...screen.getAllByRole("button"), ...screen.getAllByRole("switch")].map(({ props }) => props)
  playPitch(services, 44.2)
  const previousProps = getProps()

  playPitch(services, 44.4)

  expect(getProps().filter((props, index) => props !== previousProps[index])).toHaveLength(0)
})

it("opens version 1 settings", async () => {
  await renderGuitarTuner()

  expect(screen.getByText("Guitar · Half step down")).toBeOnTheScreen()
  expect(screen.getByText("442 Hz")).toBeOnTheScreen()
})

it("offers the string sets after an instrument that has several", async () => {
  await renderApp("/tuner")

  await pressButton("Chromatic")
  fireEvent.press(screen.getByRole("radio", { name: /Bass guitar/ }))
  fireEvent.press(await screen.findByRole("radio", { name: /Five strings/ }))

  expect(await screen.findByRole("switch", { name: "B0 string" })).toBeOnTheScreen()
})

it("offers the reference tone of a tapped string", async () => {
  await renderGuitarTuner()

  fireEvent.press(screen.getByRole("switch", { name: "D♭3 string" }))

  expect(screen.getByRole("switch", { name: "Reference tone D♭3" })).toBeOnTheScreen()
})

it("releases the microphone when the tab is left", async () => {
  const { services } = await renderApp("/tuner")
  expect(services.microphone.isCapturing()).toBe(true)

  fireEvent.press(screen.getByRole("tab", { name: "Metronome" }))
  await advanceTime(0)

  expect(services.microphone.isCapturing()).toBe(false)
})

it("releases the microphone and the wake lock in the background", async () => {
  const { services } = await renderApp("/tuner")

  act(() => services.appLifecycle.setForeground(false))

  expect(services.microphone.isCapturing()).toBe(false)
  expect(services.device.isScreenKeptAwake()).toBe(false)
})

it("names a detected B as H in German", async () => {
  const services = createFakeServices({ device: createFakeDevice({ languageTags: ["de-DE"] }) })
  await renderApp("/tuner", services)

  playPitch(services, 71)

  expect(screen.getByRole("img", { name: "H4" })).toHaveTextContent("H4")
})
