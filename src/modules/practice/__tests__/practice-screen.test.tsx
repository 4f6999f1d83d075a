import { router } from "expo-router"
import { act, fireEvent, screen } from "expo-router/testing-library"

import { markScorePlayed } from "@/modules/scores/repository"
import { getSettingsStore } from "@/modules/settings/store"
import { createFakeClock } from "@dev/fakes/clock"
import { createFakeServices } from "@dev/fakes/services"
import { addScoreFixture } from "@dev/fixtures/score"
import { pressButton } from "@dev/testing/press-button"
import { advanceTime, renderApp } from "@dev/testing/render-app"

async function renderAfterSetup() {
  const clock = createFakeClock()
  const services = createFakeServices({ clock })
  getSettingsStore(services).updateValues({ focusSetupDone: true })
  const score = await addScoreFixture(services)
  await markScorePlayed(services, score.id)
  const app = await renderApp("/", services)

  async function skipMinutes(minuteCount: number) {
    clock.advanceSuspendedTime(minuteCount * 60_000 - 1000)
    await act(() => clock.advanceTime(1000))
    await advanceTime(10)
  }

  return { ...app, clock, scoreId: score.id, skipMinutes }
}

it("links to Focus Setup until it is done", async () => {
  const { getPathname } = await renderApp("/")

  await pressButton(/Silence calls while you play/)

  expect(getPathname()).toBe("/focus-setup")
})

it("lets a screen reader adjust the timer", async () => {
  await renderApp("/")

  fireEvent(screen.getByRole("adjustable", { name: "Timer" }), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  })

  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 55, text: "55 min" })
})

it("opens the last played score", async () => {
  const { getPathname, scoreId } = await renderAfterSetup()

  await pressButton(/Duet/)

  expect(getPathname()).toBe(`/score/${scoreId}`)
})

it("shows the elapsed and the remaining time", async () => {
  const { skipMinutes } = await renderAfterSetup()
  await pressButton("Start")

  await skipMinutes(24)

  expect(screen.getByRole("timer")).toHaveTextContent(/24:00.*36:00 left/)
})

it("keeps running after a double tap on Start", async () => {
  await renderApp("/")

  await pressButton("Start")
  await advanceTime(200)
  await pressButton("Stop")

  expect(screen.getByRole("timer")).toBeOnTheScreen()
})

it("says that a stop within a minute was too short to log", async () => {
  await renderApp("/")

  await pressButton("Start")
  await advanceTime(1000)
  await pressButton("Stop")

  expect(screen.getByText("Too short to log")).toBeOnTheScreen()
})

it("reports a missing Shortcut instead of saying that Do Not Disturb is on", async () => {
  const { services } = await renderAfterSetup()
  services.focusMode.setOutcome("shortcut_missing")

  await pressButton("Start")

  expect(screen.getByRole("button", { name: /“Sordino Start” is missing/ })).toBeOnTheScreen()
  expect(screen.queryByText("Do Not Disturb is on")).toBeNull()
})

it("warns when the stop trigger fails", async () => {
  const { services, clock } = await renderAfterSetup()
  await pressButton("Start")
  await act(() => clock.advanceTime(1000))
  services.focusMode.setOutcome("shortcut_missing")

  await pressButton("Stop")

  expect(screen.getByText("Do Not Disturb may still be on")).toBeOnTheScreen()
})

it("holds the stop trigger and the summary back until the game is left", async () => {
  const { services, clock, scoreId, skipMinutes } = await renderAfterSetup()
  await pressButton("Start")
  await skipMinutes(59.98)
  act(() => router.navigate(`/score/${scoreId}/game`))
  await act(() => clock.advanceTime(500))
  await advanceTime(10)

  await act(() => clock.advanceTime(2000))
  expect(services.focusMode.isDoNotDisturbOn()).toBe(true)
  expect(screen.queryByText("Time is up", { includeHiddenElements: true })).toBeNull()

  act(() => router.back())
  await advanceTime(10)
  expect(services.focusMode.isDoNotDisturbOn()).toBe(false)
  expect(screen.getByText("Time is up")).toBeOnTheScreen()
})
