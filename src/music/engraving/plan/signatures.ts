import type { Clef, KeySignature, TimeSignature } from "@/music/notation/notation"

import type { GlyphRun } from "../fonts/glyphs"
import type { PartSource } from "../types"
import { createClefRun, createKeyRun, createTimeRun, EMPTY_RUN } from "./signature-glyphs"
import { getPartMeasure } from "./staff-geometry"

/** Clefs, keys and metres at the start of a measure, each kind aligned across the staves. */
export interface SignatureBlock {
  width: number
  /** `runs` has one entry per staff of the system. */
  columns: { x: number; runs: GlyphRun[] }[]
}

const EMPTY_SIGNATURES: SignatureBlock = { width: 0, columns: [] }

const SIGNATURE_GAP = 7

export function isSameClef(first: Clef, second: Clef): boolean {
  return (
    first.sign === second.sign &&
    first.line === second.line &&
    first.octaveChange === second.octaveChange
  )
}

function isSameKey(first: KeySignature, second: KeySignature): boolean {
  return (
    first.fifths === second.fifths &&
    JSON.stringify(first.customAccidentals) === JSON.stringify(second.customAccidentals)
  )
}

function isSameTime(first: TimeSignature, second: TimeSignature): boolean {
  return (
    first.numerator === second.numerator &&
    first.denominator === second.denominator &&
    first.numeratorText === second.numeratorText &&
    first.symbol === second.symbol
  )
}

function alignRuns(runsByKind: GlyphRun[][]): SignatureBlock {
  const block: SignatureBlock = { width: 0, columns: [] }
  for (const runs of runsByKind) {
    const width = Math.max(0, ...runs.map((run) => run.width))
    if (width === 0) continue
    block.columns.push({ x: block.width + SIGNATURE_GAP, runs })
    block.width += SIGNATURE_GAP + width
  }
  return block
}

function addEndPadding(block: SignatureBlock): SignatureBlock {
  return block.width > 0 ? { ...block, width: block.width + SIGNATURE_GAP / 2 } : block
}

/** The start of a system: clef, key, and the metre if it is new or `isTimeForced`. */
export function planOpeningSignatures(
  parts: readonly PartSource[],
  measureIndex: number,
  isTimeForced = false
): SignatureBlock {
  const clefs: GlyphRun[] = []
  const keys: GlyphRun[] = []
  const times: GlyphRun[] = []
  for (const part of parts) {
    const { staves, timeSignature } = getPartMeasure(part, measureIndex)
    const hasTime =
      isTimeForced ||
      measureIndex === 0 ||
      !isSameTime(timeSignature, getPartMeasure(part, measureIndex - 1).timeSignature)
    for (const staff of staves) {
      clefs.push(createClefRun(staff.clef, staff))
      keys.push(createKeyRun(staff))
      times.push(hasTime ? createTimeRun(timeSignature, staff) : EMPTY_RUN)
    }
  }
  return addEndPadding(alignRuns([clefs, keys, times]))
}

/** The keys and metres that change at `measureIndex`. A new clef precedes the barline instead. */
export function planSignatureChanges(
  parts: readonly PartSource[],
  measureIndex: number
): SignatureBlock {
  if (measureIndex === 0) return EMPTY_SIGNATURES
  const keys: GlyphRun[] = []
  const times: GlyphRun[] = []
  for (const part of parts) {
    const previous = getPartMeasure(part, measureIndex - 1)
    const { staves, timeSignature } = part.measures.at(measureIndex) ?? previous
    const hasTime = !isSameTime(timeSignature, previous.timeSignature)
    staves.forEach((staff, staffIndex) => {
      const previousKey = (previous.staves.at(staffIndex) ?? staff).key
      keys.push(isSameKey(staff.key, previousKey) ? EMPTY_RUN : createKeyRun(staff, previousKey))
      times.push(hasTime ? createTimeRun(timeSignature, staff) : EMPTY_RUN)
    })
  }
  return alignRuns([keys, times])
}

/** Announces the changes of the next system after the barline of `lastMeasureIndex`. */
export function planCourtesySignatures(
  parts: readonly PartSource[],
  lastMeasureIndex: number
): SignatureBlock {
  return addEndPadding(planSignatureChanges(parts, lastMeasureIndex + 1))
}
