import { uniqBy } from "es-toolkit/array"

import type { NavigationMark, TempoMark } from "@/music/notation/notation"
import type { NoteValue } from "@/music/notation/note-value"

import type { StaffCanvas } from "../canvas/staff-canvas"
import { createGlyphRun, getGlyph, type GlyphName } from "../fonts/glyphs"
import { TEXT_STYLES } from "../fonts/text-metrics"
import { isOpeningMark } from "../plan/multi-measure-rests"
import type { PositionedMeasure } from "../spacing/position-measures"
import { ABOVE } from "../units"
import { OUTER_MARK_SCALE } from "./chord-marks"
import { drawEndings } from "./endings"
import { createGlyphLabel, createTextLabel, joinLabels, positionLabel, type Label } from "./labels"
import { getOffsetX } from "./lines"
import { drawRow, type RowItem } from "./rows"
import type { SystemFrame } from "./types"

const LABEL_GAP = 8
const BOX_PADDING = 4

const METRONOME_GLYPH_NAMES: Partial<Record<NoteValue, GlyphName>> = {
  breve: "metNoteDoubleWhole",
  whole: "metNoteWhole",
  half: "metNoteHalfUp",
  quarter: "metNoteQuarterUp",
  eighth: "metNote8thUp",
  "16th": "metNote16thUp",
  "32nd": "metNote32ndUp",
  "64th": "metNote64thUp",
}

const JUMP_TEXTS = { "to-coda": "To Coda", fine: "Fine", "da-capo": "D.C.", "dal-segno": "D.S." }

function formatTempoMark({ text = "", metronome }: TempoMark): string {
  const glyphName = metronome && METRONOME_GLYPH_NAMES[metronome.value]
  if (!glyphName) return text
  const dots = ".".repeat(metronome.dotCount)
  return `${text}  ${getGlyph(glyphName).character}${dots} = ${metronome.perMinute}`
}

function createNavigationLabel({ kind, text }: NavigationMark, maxWidth: number): Label {
  if (kind === "segno" || kind === "coda") {
    return createGlyphLabel(createGlyphRun([getGlyph(kind, 0.75)]))
  }
  return createTextLabel(text ?? JUMP_TEXTS[kind], TEXT_STYLES.heading, maxWidth)
}

function createRehearsalLabel(text: string, maxWidth: number): Label {
  const label = createTextLabel(text, TEXT_STYLES.heading, maxWidth - 2 * BOX_PADDING)
  const width = label.width + 2 * BOX_PADDING + 2
  const ascent = label.ascent + 2
  const descent = label.descent + 1
  const drawMark: Label["drawMark"] = (canvas, left, baselineY) => {
    label.drawMark(canvas, left + BOX_PADDING + 1, baselineY)
    const top = baselineY - ascent
    const bottom = baselineY + descent
    for (const y of [top, bottom]) canvas.drawLine({ x: left, y }, { x: left + width, y })
    for (const x of [left + 0.6, left + width - 0.6])
      canvas.drawLine({ x, y: top }, { x, y: bottom })
  }
  return { width, ascent, descent, drawMark }
}

/** Returns the rehearsal mark, segno or coda at the barline, followed by the tempo marks. */
function listHeadingItems(canvas: StaffCanvas, measure: PositionedMeasure): RowItem[] {
  const { rehearsalMark, navigationMarks = [], tempoMarks = [] } = measure.plan.firstMeasure
  const maxWidth = canvas.width - LABEL_GAP
  const labels = navigationMarks
    .filter(isOpeningMark)
    .map((mark) => createNavigationLabel(mark, maxWidth))
  if (rehearsalMark) labels.unshift(createRehearsalLabel(rehearsalMark, maxWidth / 2))
  const startX = Math.max(measure.x - LABEL_GAP, measure.contentLeft - 18)
  const items =
    labels.length > 0 ? [positionLabel(canvas, joinLabels(labels, LABEL_GAP), startX)] : []
  const minTempoX = items.length > 0 ? items[0].right + LABEL_GAP : Math.max(startX, measure.x)
  // A gradual change of tempo is often written as copies of one mark.
  for (const mark of uniqBy(tempoMarks, formatTempoMark)) {
    const label = createTextLabel(formatTempoMark(mark), TEXT_STYLES.heading, maxWidth)
    const x = mark.offsetBeats.num === 0 ? minTempoX : getOffsetX(measure, mark.offsetBeats)
    if (label.width > 0) items.push(positionLabel(canvas, label, x))
  }
  return items
}

/** Returns the jumps at the closing barline, and the count of a section played more than twice. */
function listJumpItems(canvas: StaffCanvas, measure: PositionedMeasure): RowItem[] {
  const { navigationMarks = [], repeatPlayCount = 0, ending } = measure.plan.lastMeasure
  const maxWidth = canvas.width - LABEL_GAP
  const labels = navigationMarks
    .filter((mark) => !isOpeningMark(mark))
    .map((mark) => createNavigationLabel(mark, maxWidth))
  if (repeatPlayCount > 2 && ending === undefined) {
    labels.unshift(createTextLabel(`${repeatPlayCount}×`, TEXT_STYLES.heading, maxWidth))
  }
  return labels.map((label) =>
    positionLabel(canvas, label, measure.x + measure.width - label.width)
  )
}

function listFermataItems(canvas: StaffCanvas, measure: PositionedMeasure): RowItem[] {
  if (!measure.plan.lastMeasure.hasBarlineFermata) return []
  const label = createGlyphLabel(createGlyphRun([getGlyph("fermataAbove", OUTER_MARK_SCALE)]))
  return [positionLabel(canvas, label, measure.contentRight - label.width / 2)]
}

/** A system numbers its first measure, and a tile every measure. */
function listMeasureNumberItems({ measures, isTile }: SystemFrame, canvas: StaffCanvas): RowItem[] {
  return (isTile ? measures : measures.slice(0, 1))
    .filter(({ plan }) => plan.firstMeasureIndex > 0 && /^\d/.test(plan.firstMeasure.number))
    .map(({ plan, x }) => {
      const label = createTextLabel(plan.firstMeasure.number, TEXT_STYLES.annotation, canvas.width)
      return positionLabel(canvas, { ...label, descent: 0 }, x)
    })
}

/** Draws what applies to every part, above the first staff. */
export function drawSystemMarks(frame: SystemFrame): void {
  const { measures } = frame
  const { canvas } = frame.staves[0]
  const fermataItems = measures.flatMap((measure) => listFermataItems(canvas, measure))
  const jumpItems = measures.flatMap((measure) => listJumpItems(canvas, measure))
  const headingItems = measures.flatMap((measure) => listHeadingItems(canvas, measure))
  drawRow(canvas, fermataItems, ABOVE, 0)
  drawRow(canvas, listMeasureNumberItems(frame, canvas), ABOVE, 0)
  drawRow(canvas, jumpItems, ABOVE, 0)
  drawEndings(canvas, measures)
  drawRow(canvas, headingItems, ABOVE, 2 * LABEL_GAP)
}
