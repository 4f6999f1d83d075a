import { getBarlineWidth, listClosingStrokes, REPEAT_START_STROKES } from "../plan/barlines"
import type { SignatureBlock } from "../plan/signatures"
import type { MeasurePlan } from "../plan/types"
import type { MeasureSpan } from "../types"
import { HEAD_WIDTH } from "../units"
import { getGapWidth, type Gap } from "./gaps"

export interface SpacedMeasure {
  plan: MeasurePlan
  signatures: SignatureBlock
  gaps: Gap[]
}

export interface PositionedMeasure extends SpacedMeasure, MeasureSpan {
  columnXs: number[]
  /** The space for notes: after any signature and repeat sign, and before the barline. */
  contentLeft: number
  contentRight: number
}

const REPEAT_START_GAP = 8
/** Without a signature before it, the repeat sign's thick stroke replaces the previous barline. */
const REPEAT_START_OVERLAP = 5

function getOpeningWidth(plan: MeasurePlan, signatures: SignatureBlock): number {
  if (!plan.firstMeasure.hasRepeatStart) return signatures.width
  const gap = signatures.width > 0 ? REPEAT_START_GAP : -REPEAT_START_OVERLAP
  return signatures.width + gap + getBarlineWidth(REPEAT_START_STROKES)
}

/** Returns the width of the signatures and barlines of a measure, which does not stretch. */
export function getFixedWidth(plan: MeasurePlan, signatures: SignatureBlock): number {
  return getOpeningWidth(plan, signatures) + getBarlineWidth(listClosingStrokes(plan.lastMeasure))
}

function positionMeasure(measure: SpacedMeasure, x: number, stretch: number): PositionedMeasure {
  const { plan, signatures, gaps } = measure
  const contentLeft = x + getOpeningWidth(plan, signatures)
  let contentRight = contentLeft
  const columnXs = gaps.map((gap) => (contentRight += getGapWidth(gap, stretch))).slice(0, -1)
  const width = getFixedWidth(plan, signatures) + contentRight - contentLeft
  const anchors = plan.columns.flatMap(({ offsetBeats, order }, columnIndex) =>
    order === 0 ? [{ offsetBeats, x: columnXs[columnIndex] + HEAD_WIDTH / 2 }] : []
  )
  anchors.push({ offsetBeats: plan.durationBeats, x: x + width })
  const { firstMeasureIndex, lastMeasureIndex } = plan
  const span = { firstMeasureIndex, lastMeasureIndex, x, width, anchors }
  return { plan, signatures, gaps, columnXs, contentLeft, contentRight, ...span }
}

/** Sets `measures` side by side from `startX`. */
export function positionMeasures(
  measures: readonly SpacedMeasure[],
  startX: number,
  stretch: number
): PositionedMeasure[] {
  const positionedMeasures: PositionedMeasure[] = []
  for (const measure of measures) {
    const previous = positionedMeasures.at(-1)
    const positioned = positionMeasure(
      measure,
      previous ? previous.x + previous.width : startX,
      stretch
    )
    // The cursor crosses a barline without a jump.
    if (previous) previous.anchors[previous.anchors.length - 1].x = positioned.anchors[0].x
    positionedMeasures.push(positioned)
  }
  return positionedMeasures
}

/** Converts the span of `measure` from path units to pixels. */
export function scaleMeasureSpan(measure: MeasureSpan, pathScale: number): MeasureSpan {
  return {
    firstMeasureIndex: measure.firstMeasureIndex,
    lastMeasureIndex: measure.lastMeasureIndex,
    x: measure.x * pathScale,
    width: measure.width * pathScale,
    anchors: measure.anchors.map(({ offsetBeats, x }) => ({ offsetBeats, x: x * pathScale })),
  }
}
