import { readResults, saveResult } from "@/modules/results/repository"
import { getStorageFaultStore } from "@/storage/fault-store"
import { createFakeServices } from "@dev/fakes/services"
import { createGameResult } from "@dev/fixtures/game-result"
import { addScoreFixture } from "@dev/fixtures/score"

import { deleteScore, readScores, updateScore } from "../repository"
import storedScore from "./fixtures/score-v1.json"
import { restartServices } from "./restart-services"

async function createLibrary() {
  const services = createFakeServices()
  return { services, score: await addScoreFixture(services) }
}

it("reads a record of version 1", async () => {
  const services = createFakeServices()
  services.keyValueStorage.items.set("scores/minuet", JSON.stringify(storedScore))

  expect(await readScores(services)).toEqual([storedScore.value])
})

describe("updateScore", () => {
  it("saves both of two overlapping changes", async () => {
    const { services, score } = await createLibrary()

    await Promise.all([
      updateScore(services, score.id, { tempoOverride: 80 }),
      updateScore(services, score.id, { rhythmOnly: true }),
    ])

    expect(await readScores(await restartServices(services))).toMatchObject([
      { tempoOverride: 80, rhythmOnly: true },
    ])
  })

  it("clears a field that is set to undefined", async () => {
    const { services, score } = await createLibrary()
    await updateScore(services, score.id, { tempoOverride: 80 })

    await updateScore(services, score.id, { tempoOverride: undefined })

    expect(await readScores(await restartServices(services))).toEqual([score])
  })

  it("shows a change before its write has ended", async () => {
    const { services, score } = await createLibrary()
    const writeStart = new Promise<void>((resolve) => {
      services.keyValueStorage.setItem = () => new Promise(() => resolve())
    })

    void updateScore(services, score.id, { title: "Duo" })
    await writeStart

    expect(await readScores(services)).toMatchObject([{ title: "Duo" }])
  })

  it("reports and undoes a change that cannot be saved", async () => {
    const { services, score } = await createLibrary()
    services.keyValueStorage.failWrites()

    await updateScore(services, score.id, { title: "Duo" })

    expect(await readScores(services)).toMatchObject([{ title: "Duet" }])
    expect(getStorageFaultStore(services).getState().lastWriteFailure).toBeDefined()
  })

  it("does not bring a deleted score back", async () => {
    const { services, score } = await createLibrary()
    await deleteScore(services, score.id)

    await updateScore(services, score.id, { rhythmOnly: true })

    expect(services.keyValueStorage.items.size).toBe(0)
  })
})

describe("deleteScore", () => {
  it("removes the record, the cache and the original", async () => {
    const { services, score } = await createLibrary()

    await deleteScore(services, score.id)

    expect(services.keyValueStorage.items.size).toBe(0)
    expect(services.fileStorage.files.size).toBe(0)
  })

  it("keeps the results", async () => {
    const { services, score } = await createLibrary()
    await saveResult(services, createGameResult({ scoreId: score.id }))

    await deleteScore(services, score.id)

    expect(await readResults(await restartServices(services))).toHaveLength(1)
  })

  it("keeps the files when the record cannot be deleted", async () => {
    const { services, score } = await createLibrary()
    services.keyValueStorage.failWrites()

    await deleteScore(services, score.id)

    expect(services.fileStorage.files.has(score.originalFile)).toBe(true)
  })
})

describe("reconcileLibrary", () => {
  it("restores the library from a device backup, which has the files but no records", async () => {
    const { services, score } = await createLibrary()
    await updateScore(services, score.id, { title: "Renamed" })
    services.keyValueStorage.items.clear()

    const restoredServices = await restartServices(services)

    expect(await readScores(restoredServices)).toEqual([{ ...score, title: "Renamed" }])
  })

  it("completes an interrupted deletion", async () => {
    const { services, score } = await createLibrary()
    services.fileStorage.failWrites(1)
    await deleteScore(services, score.id)

    await restartServices(services)

    expect(services.fileStorage.files.size).toBe(0)
  })

  it.each(["{", '{"version":2,"value":{}}'])(
    "keeps the files of the unreadable record %s",
    async (text) => {
      const { services, score } = await createLibrary()
      services.keyValueStorage.items.set(`scores/${score.id}`, text)

      await restartServices(services)

      expect(services.fileStorage.files.has(score.originalFile)).toBe(true)
    }
  )

  it("keeps the files when the records cannot be listed", async () => {
    const { services, score } = await createLibrary()
    services.keyValueStorage.getAllKeys = () => Promise.reject(new Error("database is locked"))

    await restartServices(services)

    expect(services.fileStorage.files.has(score.originalFile)).toBe(true)
  })
})
