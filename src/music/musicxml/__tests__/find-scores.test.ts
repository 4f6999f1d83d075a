import { deflateRawSync } from "node:zlib"

import { range } from "es-toolkit/math"
import { strToU8, Zip, ZipPassThrough, zipSync } from "fflate"

import { buildMusicXml, buildMxl } from "@dev/fixtures/musicxml"
import { buildZip64, buildZipWithHeader } from "@dev/fixtures/zip"
import { UNINTERRUPTED_TASK } from "@dev/tools/load-score"

import { findScores } from "../find-scores"

const MB = 1024 * 1024
const buildXml = (title: string) => buildMusicXml({ title, parts: [{ measures: ["C4:4"] }] })
const XML = strToU8(buildXml("Air"))
const MXL = buildMxl({ title: "Gigue", parts: [{ measures: ["C4:4"] }] })
const PDF = strToU8("%PDF-1.7")

async function listResults(bytes: Uint8Array, fileName = "input") {
  const results = await findScores({ fileName, bytes }, UNINTERRUPTED_TASK)
  return results.map((result) =>
    result.kind === "score" ? result.header.title : `${result.fileName}: ${result.code}`
  )
}

describe("formats", () => {
  it("recognises an .mxl under a wrong extension", async () => {
    expect(await listResults(MXL, "score.xml")).toEqual(["Gigue"])
  })

  it.each([
    ["UTF-8 with a BOM", Buffer.from(`\ufeff${buildXml("Étude")}`)],
    ["UTF-16LE", Buffer.from(`\ufeff${buildXml("Étude")}`, "utf16le")],
    ["UTF-16BE without a BOM", Buffer.from(buildXml("Étude"), "utf16le").swap16()],
    ["Latin-1", Buffer.from(buildXml("Étude").replace("UTF-8", "ISO-8859-1"), "latin1")],
    ["a character reference", Buffer.from(buildXml("Étude").replace("É", "&#201;"))],
  ])("decodes %s", async (_, bytes) => {
    expect(await listResults(bytes)).toEqual(["Étude"])
  })

  it("decodes a declared multi-byte encoding", async () => {
    const bytes = Buffer.from(buildXml("\xb6\xfe\xba\xfa").replace("UTF-8", "GBK"), "latin1")

    expect(await listResults(bytes)).toEqual(["二胡"])
  })
})

describe("zips", () => {
  it("finds only the scores among other files", async () => {
    const zip = zipSync({
      "Concert/AIR.XML": XML,
      "Concert/gigue": MXL,
      "Concert/parts.pdf": PDF,
      "Concert/settings.xml": strToU8("<settings/>"),
      "Concert/notes.docx": zipSync({ "word/document.xml": strToU8("<document/>") }),
      "__MACOSX/Concert/._gigue.mxl": new Uint8Array(82),
    })

    expect(await listResults(zip)).toEqual(["Air", "Gigue"])
  })

  it("returns a nested .mxl byte for byte", async () => {
    const bytes = zipSync({ "inner.zip": zipSync({ "a/gigue.mxl": MXL }) })

    const results = await findScores({ fileName: "outer.zip", bytes }, UNINTERRUPTED_TASK)

    expect(results).toMatchObject([{ fileName: "gigue.mxl", bytes: MXL }])
  })

  it("reads a streamed zip, whose local headers have no sizes", async () => {
    const chunks: Uint8Array[] = []
    const zip = new Zip((_, chunk) => chunks.push(chunk))
    const entry = new ZipPassThrough("gigue.mxl")
    zip.add(entry)
    entry.push(MXL, true)
    zip.end()

    expect(await listResults(Buffer.concat(chunks))).toEqual(["Gigue"])
  })

  it.each([
    ["GBK", "\xb6\xfe\xba\xfa"],
    ["Shift_JIS", "\x94\xad\x95\x5c"],
  ])("titles an untitled score after its zip when its own name is in %s", async (_, name) => {
    const zip = Buffer.from(zipSync({ "NAME.xml": strToU8(buildXml("")) }))
    zip.write(name, zip.lastIndexOf("NAME"), "latin1")

    expect(await listResults(zip, "茉莉花.zip")).toEqual(["茉莉花 1"])
  })

  it("reads the sizes in a Zip64 extra field", async () => {
    expect(await listResults(buildZip64(XML))).toEqual(["Air"])
  })

  it("reads a backslash as a directory separator", async () => {
    const zip = zipSync({ "Concert\\Air.xml": strToU8(buildXml("")) })

    expect(await listResults(zip)).toEqual(["Air"])
  })

  it("names a bad file and still returns the others", async () => {
    const zip = zipSync({ "truncated.musicxml": XML.subarray(0, -30), "air.xml": XML })

    expect(await listResults(zip)).toEqual(["truncated.musicxml: invalid_musicxml", "Air"])
  })
})

describe("limits", () => {
  it("accepts a file of exactly 20 MB", async () => {
    const bytes = Buffer.alloc(20 * MB, " ")
    bytes.set(XML)

    expect(await listResults(bytes)).toEqual(["Air"])
  })

  it("accepts a zip of exactly 1,000 entries", async () => {
    const otherEntries = Object.fromEntries(range(999).map((index) => [`${index}.pdf`, PDF]))

    expect(await listResults(zipSync({ ...otherEntries, "air.xml": XML }))).toEqual(["Air"])
  })

  it("rejects a score of 1,001 parts", async () => {
    const xml = buildMusicXml({ parts: range(1001).map(() => ({ measures: [""] })) })

    expect(await listResults(strToU8(xml))).toEqual(["input: file_too_large"])
  })
})

describe("bad input", () => {
  const changedNote = Buffer.from(zipSync({ "score.xml": XML }, { level: 0 }))
  changedNote.write("<step>D", changedNote.indexOf("<step>C"))
  const emptyEntries = Object.fromEntries(
    range(1001).map((index) => [`${index}.txt`, new Uint8Array()])
  )

  it.each([
    ["an empty file", "input: invalid_musicxml", new Uint8Array()],
    ["a PDF", "input: invalid_musicxml", PDF],
    ["other XML", "input: invalid_musicxml", strToU8("<html></html>")],
    ["a truncated score", "input: invalid_musicxml", XML.subarray(0, -18)],
    ["a score without its last byte", "input: invalid_musicxml", XML.subarray(0, -1)],
    ["a score with no measure", "input: invalid_musicxml", strToU8(buildMusicXml({ parts: [] }))],
    ["a zip with no score", "input: no_musicxml", zipSync({ "a.pdf": PDF })],
    ["an empty zip", "input: no_musicxml", zipSync({})],
    ["a truncated zip", "input: invalid_archive", MXL.subarray(0, -30)],
    ["a checksum mismatch", "score.xml: invalid_archive", changedNote],
    ["an encrypted zip", "input: invalid_archive", buildZipWithHeader(XML, { isEncrypted: true })],
    ["a file over 20 MB", "input: file_too_large", new Uint8Array(20 * MB + 1)],
    [
      "an entry over 50 MB",
      "score.xml: file_too_large",
      buildZipWithHeader(XML, { declaredByteCount: 51 * MB }),
    ],
    ["1,001 entries", "input: file_too_large", zipSync(emptyEntries)],
    [
      "archives four deep",
      "c: file_too_large",
      zipSync({ a: zipSync({ b: zipSync({ c: zipSync({ d: XML }) }) }) }),
    ],
  ])("rejects %s as %s", async (_, expected, bytes) => {
    expect(await listResults(bytes)).toEqual([expected])
  })

  it("rejects an entry over 50 MB whose header understates its size", async () => {
    const zip = buildZipWithHeader(deflateRawSync(Buffer.alloc(60 * MB)), { compressionMethod: 8 })

    expect(await listResults(zip)).toEqual(["score.xml: file_too_large"])
  })
})
