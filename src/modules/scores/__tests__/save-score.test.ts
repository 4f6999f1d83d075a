import { strToU8 } from "fflate"

import { ImportCancelledError } from "@/music/musicxml/import-error"
import { createFakeServices, type FakeServices } from "@dev/fakes/services"
import { buildMusicXml, buildMxl } from "@dev/fixtures/musicxml"
import { addScoreFixture, createFoundScore, DUET_SPEC } from "@dev/fixtures/score"
import { UNINTERRUPTED_TASK } from "@dev/tools/load-score"

import { readNotationCache } from "../notation-cache"
import { readScores } from "../repository"
import { addScore, changeParts, listDefaultChoices } from "../save-score"
import { restartServices } from "./restart-services"

/** The outline, two parts and the original. */
const DUET_FILE_WRITE_INDEXES = [0, 1, 2, 3]

function copyStorage({ fileStorage, keyValueStorage }: FakeServices) {
  return { files: new Map(fileStorage.files), items: new Map(keyValueStorage.items) }
}

async function createLibrary() {
  const services = createFakeServices()
  await addScoreFixture(services, { title: "Scale", parts: [{ measures: ["C4:4"] }] })
  return { services, initialStorage: copyStorage(services) }
}

async function addViolinOnly(services: FakeServices) {
  const duet = await createFoundScore(DUET_SPEC)
  const [violin, cello] = listDefaultChoices(duet)
  const score = await addScore(
    services,
    duet,
    [violin, { ...cello, selected: false }],
    UNINTERRUPTED_TASK
  )
  return { score, violin, cello }
}

/** Resolves after the file write with `writeIndex`, which never returns to its caller. */
function killAfterFileWrite({ fileStorage }: FakeServices, writeIndex: number) {
  const { writeFile } = fileStorage
  let writeCount = 0
  return new Promise<void>((resolve) => {
    fileStorage.writeFile = async (path, content) => {
      await writeFile(path, content)
      if (writeCount++ === writeIndex) await new Promise(() => resolve())
    }
  })
}

describe("addScore", () => {
  it("records the tempo and the statistics of each part", async () => {
    const services = createFakeServices()

    await addScoreFixture(services)

    expect(await readScores(await restartServices(services))).toMatchObject([
      {
        title: "Duet",
        originalTempo: 96,
        parts: [
          { name: "Violin", instrument: "violin", isChordal: false, noteCount: 5 },
          { name: "Cello", instrument: "cello", isChordal: true, noteCount: 2 },
        ],
      },
    ])
  })

  it("stores the original file byte for byte", async () => {
    const services = createFakeServices()
    const bytes = buildMxl(DUET_SPEC)

    const score = await addScoreFixture(services, bytes)

    expect(services.fileStorage.files.get(score.originalFile)).toEqual(bytes)
  })

  it("stores no name for an unnamed part", async () => {
    const score = await addScoreFixture(createFakeServices(), {
      parts: [{ name: "", measures: ["C4:4"] }],
    })

    expect(score.parts[0].name).toBe("")
  })

  it("numbers the parts that share a name", async () => {
    const parts = ["Horn", "Tuba", "Horn"].map((name) => ({ name, measures: ["C4:4"] }))

    const score = await addScoreFixture(createFakeServices(), { parts })

    expect(score.parts.map((part) => part.ordinal)).toEqual([1, undefined, 2])
  })

  it("truncates a title to 200 characters", async () => {
    const score = await addScoreFixture(createFakeServices(), {
      ...DUET_SPEC,
      title: "a".repeat(5000),
    })

    expect(score.title).toHaveLength(200)
  })

  it("saves nothing when a measure is not well-formed", async () => {
    const { services, initialStorage } = await createLibrary()
    const xml = buildMusicXml({ tempoBpm: 90, parts: [{ measures: ["C4:4", "<note><pitch>"] }] })

    await expect(addScoreFixture(services, strToU8(xml))).rejects.toMatchObject({
      code: "invalid_musicxml",
    })

    expect(copyStorage(services)).toEqual(initialStorage)
  })

  it("saves nothing when the record cannot be written", async () => {
    const { services, initialStorage } = await createLibrary()
    services.keyValueStorage.failWrites()

    await expect(addScoreFixture(services)).rejects.toThrow("Simulated write failure")

    expect(copyStorage(services)).toEqual(initialStorage)
    expect(await readScores(services)).toHaveLength(1)
  })

  it.each(DUET_FILE_WRITE_INDEXES)(
    "saves nothing when the disk is full at file %i",
    async (writeIndex) => {
      const { services, initialStorage } = await createLibrary()
      services.fileStorage.failWrites(writeIndex)

      await expect(addScoreFixture(services)).rejects.toThrow("Simulated write failure")

      expect(copyStorage(await restartServices(services))).toEqual(initialStorage)
    }
  )

  it.each(DUET_FILE_WRITE_INDEXES)(
    "saves nothing when the app is killed after file %i",
    async (writeIndex) => {
      const { services, initialStorage } = await createLibrary()
      const kill = killAfterFileWrite(services, writeIndex)

      void addScoreFixture(services)
      await kill

      expect(copyStorage(await restartServices(services))).toEqual(initialStorage)
    }
  )

  it.each(DUET_FILE_WRITE_INDEXES)(
    "saves nothing when cancelled after file %i",
    async (writeIndex) => {
      const services = createFakeServices()
      const duet = await createFoundScore(DUET_SPEC)
      const signal = {
        get aborted() {
          return services.fileStorage.files.size > writeIndex
        },
      }

      const save = addScore(services, duet, listDefaultChoices(duet), {
        ...UNINTERRUPTED_TASK,
        signal,
      })

      await expect(save).rejects.toBeInstanceOf(ImportCancelledError)
      expect(copyStorage(services)).toEqual({ files: new Map(), items: new Map() })
    }
  )
})

describe("changeParts", () => {
  it("measures and caches a part that is selected later", async () => {
    const services = createFakeServices()
    const { score, violin, cello } = await addViolinOnly(services)

    await changeParts(services, score, [violin, cello], UNINTERRUPTED_TASK)

    const [storedScore] = await readScores(await restartServices(services))
    const notation = await readNotationCache(services.fileStorage, storedScore, jest.fn())
    expect(storedScore.parts[1]).toMatchObject({ selected: true, isChordal: true, noteCount: 2 })
    expect(notation?.parts.map((part) => part.name)).toEqual(["Violin", "Cello"])
  })

  it("changes an instrument without any file", async () => {
    const services = createFakeServices()
    const { score, violin } = await addViolinOnly(services)
    services.fileStorage.files.clear()

    await changeParts(
      services,
      score,
      [{ ...violin, instrument: "erhu" }, score.parts[1]],
      UNINTERRUPTED_TASK
    )

    expect((await readScores(services))[0].parts[0].instrument).toBe("erhu")
  })

  it("keeps the previous parts when the disk is full", async () => {
    const services = createFakeServices()
    const { score, violin, cello } = await addViolinOnly(services)
    services.fileStorage.failWrites(1)

    await expect(changeParts(services, score, [violin, cello], UNINTERRUPTED_TASK)).rejects.toThrow(
      "Simulated write failure"
    )

    expect(await readScores(await restartServices(services))).toEqual([score])
  })
})
