import { createDiagramGeometry, getNeckView } from "../diagram-geometry"
import { DIAGRAM_STYLES } from "../diagram-styles"
import { fingerNotes } from "./finger-music"

const FRAME = { width: 200, length: 400, headLength: 0, gutterWidth: 0 }
const OCTAVE_VIEW = { startSemitones: 0, endSemitones: 12 }

it("draws a fifth at two thirds of the distance to the octave", () => {
  const { getY } = createDiagramGeometry(DIAGRAM_STYLES.violin, false, OCTAVE_VIEW, FRAME)

  expect(getY(7) / getY(12)).toBeCloseTo(0.667)
})

it("shows the nut in first position", async () => {
  const { fingerings } = await fingerNotes("violin", "B5")

  expect(getNeckView(DIAGRAM_STYLES.violin, fingerings[0])).toEqual({
    startSemitones: 0,
    endSemitones: 11,
  })
})

it("follows a barre chord up the neck", async () => {
  const { fingerings } = await fingerNotes("guitar", "C3+G3+C4+E4+G4+C5")

  expect(getNeckView(DIAGRAM_STYLES.guitar, fingerings[0])).toEqual({
    startSemitones: 6,
    endSemitones: 11,
  })
})
