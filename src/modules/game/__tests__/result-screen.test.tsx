import { fireEvent, screen } from "@testing-library/react-native"
import { router } from "expo-router"
import { act } from "expo-router/testing-library"

import type { GameResult } from "@/modules/results/game-result"
import { saveResult } from "@/modules/results/repository"
import { createFakeServices } from "@dev/fakes/services"
import { createGameResult } from "@dev/fixtures/game-result"
import { addScoreFixture } from "@dev/fixtures/score"
import { pressButton } from "@dev/testing/press-button"
import { advanceTime, renderApp } from "@dev/testing/render-app"

import { getGameStore } from "../store"

/** Stores `results`, by default for a score in the library, and opens the one with id "result-1". */
async function renderResult(...results: Partial<GameResult>[]) {
  const services = createFakeServices()
  const score = await addScoreFixture(services)
  for (const overrides of results) {
    await saveResult(services, createGameResult({ scoreId: score.id, ...overrides }))
  }
  await renderApp("/result/result-1", services)
  await advanceTime(50)
  await advanceTime(50)
  return services
}

it("shows a stored result", async () => {
  await renderResult({})

  expect(screen.getByText("87%")).toBeVisible()
  expect(screen.getByLabelText("4 of 5 stars")).toBeVisible()
  expect(screen.getByText("18 ms early on average")).toBeVisible()
  expect(screen.getByText("Your best so far")).toBeVisible()
})

it("names the personal best when another run holds it", async () => {
  await renderResult({}, { id: "result-2", accuracy: 96 })

  expect(screen.getByText("Your best: 96%")).toBeVisible()
})

it("opens the weakest passage as a loop of the result's part", async () => {
  const weakestPassage = {
    startMeasureIndex: 1,
    endMeasureIndex: 1,
    startMeasureNumber: "2",
    endMeasureNumber: "2",
  }
  const services = await renderResult({ partId: "P2", weakestPassage })

  fireEvent.press(screen.getByText("Practise bar 2"))
  await screen.findByText("Practice only – no score")

  expect(getGameStore(services).getState().run?.plan.setup).toMatchObject({
    partId: "P2",
    selection: { startMeasureIndex: 1, endMeasureIndex: 1 },
  })
})

it("can be read and shared, but not replayed, after its score was deleted", async () => {
  await renderResult({ scoreId: "deleted" })

  expect(screen.getByText("Minuet in G")).toBeVisible()
  expect(screen.getByText("Share card")).toBeVisible()
  expect(screen.queryByText(/Play again|Practise bar/)).toBeNull()
})

it("says that an unknown result is gone", async () => {
  await renderResult()

  expect(screen.getByText("This result is gone")).toBeVisible()
})

it.each([
  ["/result/result-1", "Share card"],
  ["/result/result-1/share", "Share"],
])("offers a retry at %s when reading the results fails", async (url, expectedButtonName) => {
  const services = createFakeServices()
  await saveResult(services, createGameResult())
  await renderApp("/metronome", services)
  jest.spyOn(services.keyValueStorage, "multiGet").mockRejectedValueOnce(new Error("I/O error"))
  act(() => router.navigate(url))

  await pressButton("Retry")

  expect(await screen.findByRole("button", { name: expectedButtonName })).toBeVisible()
})
