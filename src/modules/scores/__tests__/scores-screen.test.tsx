import { fireEvent, screen } from "@testing-library/react-native"

import { saveResult } from "@/modules/results/repository"
import { createFakeServices } from "@dev/fakes/services"
import { createGameResult } from "@dev/fixtures/game-result"
import { addScoreFixture, DUET_SPEC } from "@dev/fixtures/score"
import { pressButton } from "@dev/testing/press-button"
import { advanceTime, renderApp } from "@dev/testing/render-app"

import { markScorePlayed } from "../repository"
import { restartServices } from "./restart-services"

jest.useFakeTimers()

async function createLibrary() {
  const services = createFakeServices()
  return { services, score: await addScoreFixture(services) }
}

async function openScreen(...parameters: Parameters<typeof renderApp>) {
  await renderApp(...parameters)
  await advanceTime(10)
  await advanceTime(10)
}

async function openMenuAction(name: string) {
  const { services } = await createLibrary()
  await openScreen("/scores", services)
  await pressButton("Options for Duet")
  await pressButton(name)
}

it("shows a score's parts, tempo, last play and best stars", async () => {
  const { services, score } = await createLibrary()
  await markScorePlayed(services, score.id)
  await saveResult(services, createGameResult({ scoreId: score.id }))

  await openScreen("/scores", services)

  expect(screen.getByText("Violin, Cello")).toBeVisible()
  expect(screen.getByText("96 BPM · Played today")).toBeVisible()
  expect(screen.getByLabelText("4 of 5 stars")).toBeVisible()
})

it("opens the library without reading a score file", async () => {
  const services = await restartServices((await createLibrary()).services)
  const readFile = jest.fn()
  Object.assign(services.fileStorage, { readBytes: readFile, readText: readFile })

  await openScreen("/scores", services)

  expect(screen.getByText("Duet")).toBeVisible()
  expect(readFile).not.toHaveBeenCalled()
})

it("lists only the scores that match the search", async () => {
  const { services } = await createLibrary()
  await addScoreFixture(services, { ...DUET_SPEC, title: "Bourrée" })
  await openScreen("/scores", services)

  fireEvent.changeText(screen.getByLabelText("Search scores"), "bourree")

  expect(screen.getByText("Bourrée")).toBeVisible()
  expect(screen.queryByText("Duet")).toBeNull()
})

it("renames a score", async () => {
  await openMenuAction("Rename")

  fireEvent.changeText(screen.getByLabelText("Title"), " Duo <1> ")
  await pressButton("Save")

  expect(screen.getByText("Duo <1>")).toBeVisible()
})

it("refuses a blank title", async () => {
  await openMenuAction("Rename")

  fireEvent.changeText(screen.getByLabelText("Title"), " ")

  expect(screen.getByText("Enter a title.")).toBeVisible()
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled()
})

it("changes the selected parts", async () => {
  await openMenuAction("Parts and instruments")

  fireEvent.press(screen.getByRole("checkbox", { name: "Violin" }))
  await pressButton("Save 1 part")

  expect(screen.getByText("Cello")).toBeVisible()
  expect(screen.queryByText(/Violin/)).toBeNull()
})

it("deletes a score from its menu after a confirmation", async () => {
  await openMenuAction("Delete")

  await pressButton("Delete")

  expect(screen.getByText("Import a MusicXML or zip file")).toBeVisible()
})

it("keeps a score whose deletion is cancelled", async () => {
  await openMenuAction("Delete")

  await pressButton("Cancel")

  expect(screen.getByText("Duet")).toBeVisible()
})

it("says that a linked score has been deleted", async () => {
  await openScreen("/score/unknown")

  expect(screen.getByText("This score is no longer in your library")).toBeVisible()
})

it("says that a score without its files cannot be opened", async () => {
  const { services, score } = await createLibrary()
  services.fileStorage.files.clear()

  await openScreen(`/score/${score.id}`, services)

  expect(screen.getByText("This score could not be opened")).toBeVisible()
})

it("offers a retry, not deletion, when reading a score's files fails", async () => {
  const { services, score } = await createLibrary()
  const readFile = () => Promise.reject(new Error("too many open files"))
  Object.assign(services.fileStorage, { readBytes: readFile, readText: readFile })

  await openScreen(`/score/${score.id}`, services)

  expect(screen.getByRole("button", { name: "Retry" })).toBeVisible()
  expect(screen.queryByRole("button", { name: "Delete" })).toBeNull()
})
