import { fireEvent, screen } from "expo-router/testing-library"

import { saveResult } from "@/modules/results/repository"
import { createFakeClock } from "@dev/fakes/clock"
import { createFakeServices } from "@dev/fakes/services"
import { createGameResult } from "@dev/fixtures/game-result"
import { createSessionFixture } from "@dev/fixtures/practice-session"
import { pressButton } from "@dev/testing/press-button"
import { advanceTime, renderApp } from "@dev/testing/render-app"

import { saveSession } from "../repository"

async function renderLog() {
  const services = createFakeServices({ clock: createFakeClock("2026-03-11T20:00:00") })
  await saveSession(services, createSessionFixture("2026-02-20T09:00", 3, "tuner"))
  await saveSession(services, createSessionFixture("2026-03-10T09:00", 12, "metronome"))
  await saveSession(services, createSessionFixture("2026-03-11T18:00", 40))
  await saveResult(services, createGameResult({ localDate: "2026-03-11" }))
  const app = await renderApp("/log", services)
  await advanceTime(10)
  return app
}

it("shows the empty state on a first launch", async () => {
  await renderApp("/log")

  expect(await screen.findByText("Start your first streak")).toBeOnTheScreen()
})

it("lists the sessions of a tapped day", async () => {
  await renderLog()

  fireEvent.press(screen.getByRole("radio", { name: /: 12 min$/ }))

  expect(await screen.findByText(/9:00.* – .*9:12/)).toBeOnTheScreen()
})

it("moves to the previous month", async () => {
  await renderLog()

  await pressButton("Previous month")

  expect(screen.getByRole("heading", { name: "February 2026" })).toBeOnTheScreen()
  expect(screen.getByRole("radio", { name: /: 3 min$/ })).toBeChecked()
})

it("opens a result", async () => {
  const { getPathname } = await renderLog()

  await pressButton(/Minuet in G/)

  expect(getPathname()).toBe("/result/result-1")
})

it("updates the totals when a session is deleted", async () => {
  await renderLog()

  await pressButton("Edit")
  await pressButton(/^Delete Practice/)
  await pressButton("Delete")

  expect(await screen.findByLabelText("This week: 12 min")).toBeOnTheScreen()
})

it("deletes a result", async () => {
  await renderLog()

  await pressButton("Edit")
  await pressButton(/^Delete Minuet in G/)
  await pressButton("Delete")
  await advanceTime(10)

  expect(screen.queryByText("Minuet in G")).toBeNull()
})

it("reports a failed deletion and keeps the entry", async () => {
  const { services } = await renderLog()
  services.keyValueStorage.failWrites()

  await pressButton("Edit")
  await pressButton(/^Delete Practice/)
  await pressButton("Delete")

  expect(await screen.findByText("Your last change was not saved")).toBeOnTheScreen()
  expect(screen.getByLabelText("This week: 52 min")).toBeOnTheScreen()
})
