import { buildMusicXml, buildNoteXml, parseMusicXml } from "@dev/fixtures/musicxml"

function parseWithTitle(titleXml: string, prolog = "") {
  const xml = buildMusicXml({ title: "TITLE", parts: [{ measures: ["C4:4"] }] })
  return parseMusicXml(xml.replace("TITLE", titleXml).replace("?>", `?>${prolog}`))
}

it.each([
  ["an accented letter of the MusicXML DTD", "Dvo&rcaron;&aacute;k", "Dvořák"],
  ["an escaped reference", "&amp;lt;", "&lt;"],
  ["a measure tag inside CDATA", "<![CDATA[One <measure>]]>", "One <measure>"],
  ["a measure tag inside a processing instruction", "<?editor <measure> ?>Air", "Air"],
  ["CDATA between words", "Theme <![CDATA[&]]> Variations", "Theme & Variations"],
])("reads %s", async (_, titleXml, expectedTitle) => {
  const { title } = await parseWithTitle(titleXml)

  expect(title).toBe(expectedTitle)
})

it("reads a note's end tag inside CDATA as text", async () => {
  const note = buildNoteXml("C4", 4, "<lyric><text><![CDATA[</note>]]></text></lyric>")

  const { parts } = await parseMusicXml(buildMusicXml({ parts: [{ measures: [note] }] }))

  expect(parts[0].measures[0].voices[0].chords[0].lyrics).toMatchObject([{ text: "</note>" }])
})

it("reads a score after any amount of whitespace", async () => {
  const xml = buildMusicXml({ title: "Air", parts: [{ measures: ["C4:4"] }] })

  const { title } = await parseMusicXml("\r\n".repeat(1000) + xml)

  expect(title).toBe("Air")
})

describe("an entity in the DOCTYPE", () => {
  const buildDoctype = (definition: string) =>
    `<!DOCTYPE score-partwise [<!ENTITY name ${definition}>]>`

  it.each(['"Air"', "'Air'"])("is expanded when its value is %s", async (definition) => {
    const { title } = await parseWithTitle("&name;", buildDoctype(definition))

    expect(title).toBe("Air")
  })

  it("stays text when it names an external file", async () => {
    const { title } = await parseWithTitle("&name;", buildDoctype('SYSTEM "title.txt"'))

    expect(title).toBe("&name;")
  })

  it("is rejected when it adds over a million characters", async () => {
    const doctype = buildDoctype(`"${"a".repeat(1000)}"`)

    await expect(parseWithTitle("&name;".repeat(1001), doctype)).rejects.toMatchObject({
      code: "file_too_large",
    })
  })
})
