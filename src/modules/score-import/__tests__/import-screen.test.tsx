import { act, fireEvent, screen } from "@testing-library/react-native"
import { router } from "expo-router"
import { strToU8, zipSync } from "fflate"

import { readScores } from "@/modules/scores/repository"
import { getImportPath } from "@/services/native/system-urls"
import { createFakeIncomingFile } from "@dev/fakes/incoming-files"
import { createFakeServices } from "@dev/fakes/services"
import { buildMusicXml, buildMxl } from "@dev/fixtures/musicxml"
import { addScoreFixture, DUET_SPEC } from "@dev/fixtures/score"
import { advanceTime, renderApp } from "@dev/testing/render-app"

jest.useFakeTimers()

/** Longer than the interval within a double tap. */
const TAP_INTERVAL_MS = 400
const SHARE_URL = "content://chat/attachment%3A1"
const DUET = buildMxl(DUET_SPEC)
const SCALE = buildMxl({ title: "Scale", parts: [{ name: "", measures: ["C4:4"] }] })
const MALFORMED_GIGUE = buildMxl({
  title: "Gigue",
  tempoBpm: 90,
  parts: [{ measures: ["C4:4", "<note><pitch>"] }],
})

async function launchWithFile(content: Uint8Array | string, services = createFakeServices()) {
  services.incomingFiles.setReceivedFiles(SHARE_URL, [createFakeIncomingFile("shared", content)])
  const app = await renderApp(getImportPath(SHARE_URL), services)
  await advanceTime(10)
  return app
}

async function pressButtonAndWait(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }))
  await advanceTime(10)
  await advanceTime(TAP_INTERVAL_MS)
}

function toggleCheckbox(name: string | RegExp) {
  fireEvent.press(screen.getByRole("checkbox", { name }))
}

it("opens a single score once it is saved", async () => {
  const { services, getPathname } = await launchWithFile(DUET)

  await pressButtonAndWait("Save 2 parts")

  const [score] = await readScores(services)
  expect(getPathname()).toBe(`/score/${score.id}`)
})

it("saves once on a double tap", async () => {
  const { services } = await launchWithFile(DUET)
  const saveButton = screen.getByRole("button", { name: "Save 2 parts" })

  act(() => {
    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
  })
  await advanceTime(10)

  expect(await readScores(services)).toHaveLength(1)
})

it("cannot save without a part", async () => {
  await launchWithFile(DUET)

  await pressButtonAndWait("Deselect all")

  expect(screen.getByRole("button", { name: "Choose at least one part" })).toBeDisabled()
})

it("names an unnamed part after the instrument that the user picks", async () => {
  await launchWithFile(SCALE)

  await pressButtonAndWait(/^Instrument for/)
  fireEvent.press(screen.getByRole("radio", { name: "Oboe" }))

  expect(screen.getByRole("checkbox", { name: "Oboe" })).toBeChecked()
})

it("marks erhu and dizi as substitute sounds in a build without recordings", async () => {
  await launchWithFile(SCALE)

  await pressButtonAndWait(/^Instrument for/)

  expect(screen.getAllByText("Substitute sound")).toHaveLength(2)
})

it.each([
  {
    message: "This file could not be read as MusicXML",
    content: buildMusicXml(DUET_SPEC).slice(0, -50),
  },
  {
    message: "This zip has no MusicXML score",
    content: zipSync({ "score.pdf": strToU8("%PDF-1.7") }),
  },
  {
    message: "This zip is damaged or has a password",
    content: zipSync({ "duet.mxl": DUET }).slice(0, -30),
  },
  { message: "This file is too large", content: new Uint8Array(21 * 1024 * 1024) },
])("shows $message and saves nothing", async ({ message, content }) => {
  const { services } = await launchWithFile(content)

  expect(screen.getByText(message)).toBeVisible()
  expect(services.fileStorage.files.size).toBe(0)
})

it("keeps the choices for a retry after a full disk", async () => {
  const { services } = await launchWithFile(DUET)
  services.fileStorage.failWrites()
  toggleCheckbox("Cello")
  await pressButtonAndWait("Save 1 part")
  expect(screen.getByText(/^Nothing was saved/)).toBeVisible()

  services.fileStorage.restoreWrites()
  await pressButtonAndWait("Save 1 part")

  expect(await readScores(services)).toMatchObject([
    { parts: [{ selected: true }, { selected: false }] },
  ])
})

it.each(["Cancel", "Close"])(
  "saves nothing when %s is pressed during a save",
  async (buttonName) => {
    const { services } = await launchWithFile(DUET)
    services.fileStorage.writeFile = () => new Promise((resolve) => setTimeout(resolve, 500))
    await pressButtonAndWait("Save 2 parts")
    expect(screen.getByRole("progressbar")).toBeVisible()

    await pressButtonAndWait(buttonName)
    await advanceTime(3000)

    expect(await readScores(services)).toEqual([])
    expect(screen.queryByText(/^Nothing was saved/)).toBeNull()
  }
)

it("offers to open a file that is already in the library", async () => {
  const services = createFakeServices()
  const score = await addScoreFixture(services, DUET)
  const { getPathname } = await launchWithFile(DUET, services)

  await pressButtonAndWait("Open score")

  expect(getPathname()).toBe(`/score/${score.id}`)
})

it("names a bad file beside the scores of a zip", async () => {
  await launchWithFile(zipSync({ "gavotte.musicxml": strToU8("?"), "1.mxl": DUET }))

  expect(screen.getByText("gavotte.musicxml")).toBeVisible()
  expect(screen.getByRole("checkbox", { name: /Duet/ })).toBeChecked()
})

it("imports the other scores of a zip after one fails to parse", async () => {
  const { getPathname } = await launchWithFile(
    zipSync({ "1.mxl": DUET, "2.mxl": MALFORMED_GIGUE, "3.mxl": SCALE })
  )
  await pressButtonAndWait("Select all")
  await pressButtonAndWait("Next")
  await pressButtonAndWait("Save 2 parts")
  await pressButtonAndWait("Save 1 part")
  expect(screen.getByText("2.mxl")).toBeVisible()

  await pressButtonAndWait("Skip")
  await pressButtonAndWait("Save 1 part")

  expect(getPathname()).toBe("/scores")
  expect(screen.getAllByText(/^(Duet|Gigue|Scale)$/)).toHaveLength(2)
})

it("saves nothing when the second tap of a double tap on Next lands on Save", async () => {
  const { services } = await launchWithFile(zipSync({ "1.mxl": DUET, "2.mxl": SCALE }))
  await pressButtonAndWait("Select all")

  fireEvent.press(screen.getByRole("button", { name: "Next" }))
  await pressButtonAndWait("Save 2 parts")

  expect(await readScores(services)).toEqual([])
})

it.each(["game", "ensemble"])("returns to the %s that a shared zip covered", async (routeName) => {
  const services = createFakeServices()
  const score = await addScoreFixture(services, { parts: [{ measures: ["G4:4"] }] })
  const zip = createFakeIncomingFile("shared", zipSync({ "1.mxl": DUET, "2.mxl": SCALE }))
  services.incomingFiles.setReceivedFiles(SHARE_URL, [zip])
  const { getPathname } = await renderApp(`/score/${score.id}/${routeName}`, services)
  act(() => router.navigate(getImportPath(SHARE_URL)))
  await advanceTime(10)

  for (const name of ["Select all", "Next", "Save 2 parts", "Save 1 part"])
    await pressButtonAndWait(name)

  expect(getPathname()).toBe(`/score/${score.id}/${routeName}`)
})

it("starts again when another file is shared", async () => {
  const { services } = await launchWithFile(DUET)
  services.incomingFiles.setReceivedFiles("content://chat/2", [createFakeIncomingFile("2", SCALE)])

  act(() => router.navigate(getImportPath("content://chat/2")))
  await advanceTime(10)

  expect(screen.getByText("Scale")).toBeVisible()
})

it("leaves when a share has been delivered already", async () => {
  const { getPathname } = await renderApp(getImportPath(SHARE_URL))

  await advanceTime(10)

  expect(getPathname()).toBe("/")
})

it("offers the three samples by title", async () => {
  await renderApp("/scores")
  await advanceTime(10)

  await pressButtonAndWait("Try a sample score")

  expect(
    screen.getAllByRole("button", { name: /Minuet in G|Mo Li Hua|Amazing Grace/ })
  ).toHaveLength(3)
})

it("goes from a sample to its parts with one tap", async () => {
  await renderApp("/scores")
  await advanceTime(10)
  await pressButtonAndWait("Try a sample score")

  fireEvent.press(screen.getByRole("button", { name: /Mo Li Hua/ }))

  expect(screen.getByRole("checkbox", { name: "Erhu" })).toBeChecked()
})
