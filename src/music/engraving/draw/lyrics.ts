import { groupBy } from "es-toolkit/array"

import type { Lyric } from "@/music/notation/chord"

import { INK_DESCENT_EM, TEXT_STYLES } from "../fonts/text-metrics"
import { isRest } from "../plan/chords"
import { getLyricExtent } from "../plan/extents"
import { BELOW } from "../units"
import { getOffsetX } from "./lines"
import { drawRow } from "./rows"
import type { DrawnChord, StaffFrame, SystemFrame } from "./types"

interface Syllable {
  lyric: Lyric
  chord: DrawnChord
  left: number
  right: number
}

const HYPHEN_LENGTH = 6
const HYPHEN_RISE = 4.5
const MIN_EXTENDER_LENGTH = 6
/** Exceeds the usual reach of notes, so that neighbouring tiles choose the same baseline. */
const TILE_CLEARANCE = 22

/** Returns the right edge of the last note that is sung to `syllable`. */
function findMelismaEndX({ chord }: Syllable, staff: StaffFrame, limitX: number): number {
  let endX = chord.right
  for (const other of staff.chords) {
    if (other.centreX <= chord.centreX || other.plan.voiceId !== chord.plan.voiceId) continue
    if (other.centreX >= limitX) continue
    if (isRest(other.plan)) break
    endX = other.right
  }
  return Math.min(endX, limitX - 3)
}

function drawSyllable(staff: StaffFrame, syllable: Syllable, nextLeft: number, y: number): void {
  const { canvas } = staff
  const { lyric, left, right } = syllable
  if (lyric.text !== "") canvas.drawText(lyric.text, TEXT_STYLES.lyric, left, y, "center")
  if (lyric.hasHyphen) {
    const x = (right + nextLeft - HYPHEN_LENGTH) / 2
    canvas.drawLine({ x, y: y - HYPHEN_RISE }, { x: x + HYPHEN_LENGTH, y: y - HYPHEN_RISE })
  } else if (lyric.hasExtender) {
    const endX = findMelismaEndX(syllable, staff, nextLeft)
    if (endX - right > MIN_EXTENDER_LENGTH) canvas.drawLine({ x: right + 2, y }, { x: endX, y }, 1)
  }
}

/** Draws each verse on one baseline. */
export function drawLyrics(frame: SystemFrame, staff: StaffFrame): void {
  const syllables = staff.chords
    .filter((chord) => chord.plan.chord.lyrics && frame.measures.includes(chord.measure))
    .flatMap((chord) => {
      const { lyrics = [], offsetBeats, grace } = chord.plan.chord
      const x = grace ? chord.left : getOffsetX(chord.measure, offsetBeats)
      return lyrics.map((lyric): Syllable => {
        const extent = getLyricExtent(lyric)
        return { lyric, chord, left: x - extent.left, right: x + extent.right }
      })
    })
  if (frame.isTile && syllables.length > 0) {
    staff.canvas.skyline.addBounds(0, 0, frame.right, staff.canvas.staffHeight + TILE_CLEARANCE)
  }
  const { fontSize } = TEXT_STYLES.lyric
  for (const verse of Object.values(groupBy(syllables, ({ lyric }) => lyric.verseIndex))) {
    const items = verse.map((syllable) => {
      const { left, right } = syllable
      const nextLeft = verse.find((other) => other.left >= right)?.left ?? frame.right
      const drawMark = (y: number): void => drawSyllable(staff, syllable, nextLeft, y)
      return { left, right, ascent: 0.72 * fontSize, descent: INK_DESCENT_EM * fontSize, drawMark }
    })
    drawRow(staff.canvas, items, BELOW)
  }
}
