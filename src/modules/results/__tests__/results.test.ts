import { createFakeKeyValueStorage } from "@dev/fakes/key-value-storage"
import { createFakeServices } from "@dev/fakes/services"
import { createGameResult } from "@dev/fixtures/game-result"

import { collectBestStars, findPersonalBest, truncateAccuracy } from "../game-result"
import { deleteResult, readResults, saveResult } from "../repository"
import storedResults from "./fixtures/results-v1.json"

describe("stored results", () => {
  it("opens format version 1", async () => {
    const keyValueStorage = createFakeKeyValueStorage({
      "results/2026-03": JSON.stringify(storedResults),
    })

    const results = await readResults(createFakeServices({ keyValueStorage }))

    expect(results).toEqual(storedResults.value)
  })

  it("lists results newest first across months", async () => {
    const services = createFakeServices()
    await saveResult(services, createGameResult({ id: "march" }))
    await saveResult(
      services,
      createGameResult({
        id: "april",
        playedAt: "2026-04-01T09:00:00.000Z",
        localDate: "2026-04-01",
      })
    )

    const results = await readResults(services)

    expect(results.map(({ id }) => id)).toEqual(["april", "march"])
  })

  it("deletes only the given result", async () => {
    const services = createFakeServices()
    await saveResult(services, createGameResult({ id: "first" }))
    await saveResult(services, createGameResult({ id: "second" }))

    await deleteResult(services, createGameResult({ id: "first" }))

    expect(await readResults(services)).toMatchObject([{ id: "second" }])
  })
})

describe("findPersonalBest", () => {
  const latestResult = createGameResult({ id: "latest", accuracy: 80 })

  it.each([
    ["a more accurate run", { accuracy: 90 }, "earlier"],
    ["an equally accurate run", { accuracy: 80 }, "earlier"],
    ["a less accurate run", { accuracy: 70 }, "latest"],
    ["a better run of another part", { accuracy: 90, partId: "P2" }, "latest"],
    ["a better run of another score", { accuracy: 90, scoreId: "score-2" }, "latest"],
    ["a better run on rhythm only", { accuracy: 90, rhythmOnly: true }, "latest"],
  ])("after %s", (_, overrides, expectedId) => {
    const results = [latestResult, createGameResult({ id: "earlier", ...overrides })]

    expect(findPersonalBest(results, latestResult).id).toBe(expectedId)
  })
})

it("collects the most stars of each score", () => {
  const results = [
    createGameResult({ scoreId: "minuet", stars: 2 }),
    createGameResult({ scoreId: "minuet", stars: 4 }),
    createGameResult({ scoreId: "gigue", stars: 1 }),
  ]

  expect(collectBestStars(results)).toEqual({ minuet: 4, gigue: 1 })
})

it("does not round an accuracy up to the five-star threshold", () => {
  expect(truncateAccuracy(94.9)).toBe(94)
})
