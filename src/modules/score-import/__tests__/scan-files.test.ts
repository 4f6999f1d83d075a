import { zipSync } from "fflate"

import type { IncomingFile } from "@/services/incoming-files"
import { createFakeIncomingFile } from "@dev/fakes/incoming-files"
import { createFakeServices } from "@dev/fakes/services"
import { buildMusicXml, buildMxl } from "@dev/fixtures/musicxml"
import { addScoreFixture, DUET_SPEC } from "@dev/fixtures/score"
import { UNINTERRUPTED_TASK } from "@dev/tools/load-score"

import { scanFiles } from "../scan-files"

const DUET_FILE = createFakeIncomingFile("duet.xml", buildMusicXml(DUET_SPEC))
const OVERSIZED_BYTE_COUNT = 20 * 1024 * 1024 + 1

function runScan(files: IncomingFile[], services = createFakeServices()) {
  return scanFiles(services, files, UNINTERRUPTED_TASK)
}

it("rejects a file over 20 MB without reading it", async () => {
  const readBytes = jest.fn()

  const { failures } = await runScan([
    { name: "big.zip", sizeBytes: OVERSIZED_BYTE_COUNT, readBytes },
  ])

  expect(failures).toEqual([{ fileName: "big.zip", code: "file_too_large" }])
  expect(readBytes).not.toHaveBeenCalled()
})

it("rejects a file over 20 MB whose size is not reported", async () => {
  const file = createFakeIncomingFile("big.xml", new Uint8Array(OVERSIZED_BYTE_COUNT))

  const { failures } = await runScan([{ ...file, sizeBytes: undefined }])

  expect(failures).toEqual([{ fileName: "big.xml", code: "file_too_large" }])
})

it("continues after a file that cannot be read", async () => {
  const readBytes = () => Promise.reject(new Error("permission revoked"))

  const result = await runScan([{ name: "cloud.mxl", sizeBytes: 10, readBytes }, DUET_FILE])

  expect(result).toMatchObject({
    failures: [{ fileName: "cloud.mxl", code: "unreadable_file" }],
    newScores: [{ fileName: "duet.xml" }],
  })
})

it("recognises a stored file under another name", async () => {
  const services = createFakeServices()
  const score = await addScoreFixture(services)

  const result = await runScan([DUET_FILE], services)

  expect(result).toEqual({ newScores: [], existingScores: [score], failures: [] })
})

it("treats another file of the same size and title as new", async () => {
  const services = createFakeServices()
  await addScoreFixture(services, { ...DUET_SPEC, tempoBpm: 97 })

  expect((await runScan([DUET_FILE], services)).newScores).toHaveLength(1)
})

it("treats a file as new when its stored original is missing", async () => {
  const services = createFakeServices()
  await addScoreFixture(services)
  services.fileStorage.files.clear()

  expect((await runScan([DUET_FILE], services)).newScores).toHaveLength(1)
})

it("lists identical entries of a zip once", async () => {
  const bytes = buildMxl(DUET_SPEC)
  const zip = zipSync({ "duet.mxl": bytes, "duet (1).mxl": bytes })

  const { newScores } = await runScan([createFakeIncomingFile("scores.zip", zip)])

  expect(newScores.map(({ fileName }) => fileName)).toEqual(["duet.mxl"])
})

it("orders scores by title, with numbers by value", async () => {
  const files = ["Study 10", "Air", "Study 2"].map((title) =>
    createFakeIncomingFile("score.xml", buildMusicXml({ ...DUET_SPEC, title }))
  )

  const { newScores } = await runScan(files)

  expect(newScores.map(({ header }) => header.title)).toEqual(["Air", "Study 2", "Study 10"])
})
