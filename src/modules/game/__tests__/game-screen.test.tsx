import { act, fireEvent, screen } from "@testing-library/react-native"
import { router } from "expo-router"

import { readResults } from "@/modules/results/repository"
import { readScores } from "@/modules/scores/repository"
import { getSettingsStore } from "@/modules/settings/store"
import { createFakeServices } from "@dev/fakes/services"
import { addScoreFixture } from "@dev/fixtures/score"
import { advanceTime, renderApp } from "@dev/testing/render-app"

import { getGameStore } from "../store"

/** The count-in, the one measure and the wait for input that never comes. */
const WHOLE_RUN_MS = 5000

async function renderGame(services = createFakeServices(), measure = "G4:2 A4:2") {
  const score = await addScoreFixture(services, { tempoBpm: 240, parts: [{ measures: [measure] }] })
  const app = await renderApp(`/score/${score.id}/game`, services)
  await advanceTime(50)
  await advanceTime(50)
  return { ...app, getRun: () => getGameStore(services).getState().run }
}

it("ends on the result and releases the microphone", async () => {
  const { services } = await renderGame()

  await advanceTime(WHOLE_RUN_MS)

  expect(screen.getByLabelText("1 of 5 stars")).toBeVisible()
  expect(services.microphone.isCapturing()).toBe(false)
})

it("shows that it is loading until the count-in can sound", async () => {
  const services = createFakeServices()
  services.audioOutput.decodeSample = () => new Promise(() => {})

  await renderGame(services)

  expect(screen.getByLabelText("Pause")).toBeOnTheScreen()
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen()
})

it("marks the score as played", async () => {
  const { services } = await renderGame()

  expect(await readScores(services)).toMatchObject([{ lastPlayedAt: expect.any(String) }])
})

it("judges a chordal part on rhythm only", async () => {
  const { getRun } = await renderGame(createFakeServices(), "G4+B4:2 A4+C5:2")

  expect(getRun()?.plan.setup.isRhythmOnly).toBe(true)
})

it("pauses a scored run instead of discarding it when it is closed", async () => {
  const { services } = await renderGame()
  await advanceTime(1500)
  act(() => services.microphone.emitSamples(new Float32Array(1024), 48_000))

  fireEvent.press(screen.getByLabelText("Close"))

  expect(screen.getByText("Paused")).toBeVisible()
})

it("can resume after another score was played on top of it", async () => {
  const { services } = await renderGame()
  const sharedScore = await act(() => addScoreFixture(services))
  act(() => router.push(`/score/${sharedScore.id}/game`))
  await advanceTime(50)
  await advanceTime(50)

  act(() => router.back())
  await advanceTime(100)

  expect(screen.getByRole("button", { name: "Resume" })).toBeVisible()
})

it("shows headphones that were plugged in during the run", async () => {
  const services = createFakeServices()
  services.audioRoute.setOutputType("speaker")
  await renderGame(services)

  act(() => services.audioRoute.setOutputType("wired"))

  expect(
    screen.getByLabelText("Headphones connected", { includeHiddenElements: true })
  ).toBeOnTheScreen()
})

it("stays paused on return from the background", async () => {
  const { services } = await renderGame()

  act(() => services.appLifecycle.setForeground(false))
  act(() => services.appLifecycle.setForeground(true))
  await advanceTime(100)

  expect(screen.getByText("Paused")).toBeVisible()
})

it("explains a denied microphone and starts on return from the settings", async () => {
  const services = createFakeServices()
  services.microphone.setPermission("denied")
  const { getRun } = await renderGame(services)
  fireEvent.press(screen.getByText("Open Settings"))
  expect(services.device.getAppSettingsOpenCount()).toBe(1)

  act(() => services.appLifecycle.setForeground(false))
  services.microphone.setPermission("granted")
  act(() => services.appLifecycle.setForeground(true))
  await advanceTime(50)
  await advanceTime(50)

  expect(getRun()?.phase).toBe("playing")
})

it("opens the audio test on uncalibrated Bluetooth and plays on return", async () => {
  const services = createFakeServices()
  services.audioRoute.setOutputType("bluetooth")
  const { getPathname, getRun } = await renderGame(services)
  expect(getPathname()).toBe("/settings/audio-latency")

  act(() => getSettingsStore(services).updateValues({ audioLatencyMs: { bluetooth: 180 } }))
  act(() => router.back())
  await advanceTime(50)
  await advanceTime(50)

  expect(getRun()).toMatchObject({ phase: "playing", unscoredReason: undefined })
})

it("says that a part of rests has nothing to play", async () => {
  await renderGame(createFakeServices(), "r:4")

  expect(screen.getByText("Nothing to play")).toBeVisible()
})

it("keeps a result that could not be saved until a retry stores it", async () => {
  const { services } = await renderGame()
  services.keyValueStorage.failWrites()
  await advanceTime(WHOLE_RUN_MS)
  expect(screen.getByText("This result was not saved")).toBeVisible()

  services.keyValueStorage.restoreWrites()
  fireEvent.press(screen.getByText("Retry"))
  await advanceTime(0)

  expect(await readResults(services)).toHaveLength(1)
})
