import { fireEvent, screen } from "@testing-library/react-native"

import { createFakeServices } from "@dev/fakes/services"
import { addScoreFixture } from "@dev/fixtures/score"
import { pressButton } from "@dev/testing/press-button"
import { advanceTime, renderApp } from "@dev/testing/render-app"

async function openFingering(name: string, measure: string) {
  const services = createFakeServices()
  const score = await addScoreFixture(services, { parts: [{ name, measures: [measure] }] })
  await renderApp(`/score/${score.id}/fingering`, services)
  await advanceTime(10)
}

function getChart() {
  return screen.getByLabelText("Fingering chart")
}

it.each([
  ["Cello", "E3:4", "E3D string1st finger1st position"],
  ["Erhu", "A4:4", "A4Outer stringOpen string"],
  ["Guitar", "G3:4", "G2String 6 (E)3rd fingerFret 3"],
  ["Flute", "C5:4", "C5A string2nd finger1st position"],
])("describes the first note of a %s part", async (name, measure, expected) => {
  await openFingering(name, measure)

  expect(getChart()).toHaveTextContent(expected)
})

it("keeps the note when the instrument changes", async () => {
  await openFingering("Violin", "D4:2 G3:2")
  await pressButton("Next")

  fireEvent.press(screen.getByRole("tab", { name: "Erhu" }))

  expect(getChart()).toHaveTextContent("G3Out of rangeThis instrument plays from D4 to D7.")
})

it("disables Next on the last note", async () => {
  await openFingering("Violin", "D4:2 G3:2")

  await pressButton("Next")

  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled()
})

it("says that a chord cannot be played", async () => {
  await openFingering("Violin", "G3+A3:4")

  expect(screen.getByText("This chord cannot be played")).toBeOnTheScreen()
})
