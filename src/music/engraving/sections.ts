import { memoize } from "es-toolkit/function"

import { planMargin } from "./plan/margin"
import { hasSameStaves, planMeasure } from "./plan/measure-plan"
import { isRestContinuation, listDrawnMeasures } from "./plan/multi-measure-rests"
import {
  planCourtesySignatures,
  planOpeningSignatures,
  planSignatureChanges,
} from "./plan/signatures"
import type { MeasurePlan } from "./plan/types"
import { computeGaps, MIN_STRETCH, sumGapWidths } from "./spacing/gaps"
import { chooseLineStarts, type BreakItem } from "./spacing/line-breaks"
import { getFixedWidth } from "./spacing/position-measures"
import { estimateVerticalLayout } from "./spacing/staff-distances"
import type { MeasureRange, ScoreSource } from "./types"

/** Leaves some space even in a measure whose notes are all at their minimum distance. */
const IDEAL_WIDTH_MARGIN = 1.04

/**
 * Divides the score into sections without reading any part. Every section starts a new system, so
 * its line breaks depend on no other measure.
 */
export function listSections({ measures, parts }: ScoreSource, lineWidth: number): MeasureRange[] {
  const isWide = lineWidth > 900
  const sectionLength = (parts.length > 4 ? 16 : 24) * (isWide ? 2 : 1)
  const sectionCount = Math.max(1, Math.round(measures.length / sectionLength))
  return Array.from({ length: sectionCount }, (_, index) => ({
    firstMeasureIndex: index * sectionLength,
    lastMeasureIndex:
      (index === sectionCount - 1 ? measures.length : (index + 1) * sectionLength) - 1,
  }))
}

/** A multi-measure rest belongs to the section in which it starts. */
function skipRestContinuation(score: ScoreSource, measureIndex: number): number {
  let index = measureIndex
  while (isRestContinuation(score, index)) index++
  return index
}

function listBreakItems(score: ScoreSource, plans: readonly MeasurePlan[]): BreakItem[] {
  const { parts } = score
  const getMarginWidth = memoize(
    (isFirstSystem: boolean) => planMargin(score, plans[0].staves, isFirstSystem).width
  )
  return plans.map((plan, index) => {
    const { firstMeasureIndex, lastMeasureIndex } = plan
    const gaps = computeGaps(plan)
    const openingWidth = getFixedWidth(plan, planOpeningSignatures(parts, firstMeasureIndex))
    return {
      idealWidth: sumGapWidths(gaps, 1) * IDEAL_WIDTH_MARGIN,
      minWidth: sumGapWidths(gaps, MIN_STRETCH),
      fixedWidth: getFixedWidth(plan, planSignatureChanges(parts, firstMeasureIndex)),
      openingFixedWidth: getMarginWidth(firstMeasureIndex === 0) + openingWidth,
      closingWidth: planCourtesySignatures(parts, lastMeasureIndex).width,
      isLineStartForced: index > 0 && !hasSameStaves(plans[index - 1], plan),
    }
  })
}

/** Returns the systems of `section` with their estimated heights in path units. */
export function breakSection(
  score: ScoreSource,
  section: MeasureRange,
  lineWidth: number
): (MeasureRange & { height: number })[] {
  const firstMeasureIndex = skipRestContinuation(score, section.firstMeasureIndex)
  const lastMeasureIndex = skipRestContinuation(score, section.lastMeasureIndex + 1) - 1
  const plans = listDrawnMeasures(score, { firstMeasureIndex, lastMeasureIndex }).map((range) =>
    planMeasure(score, range)
  )
  const isScoreEnd = lastMeasureIndex === score.measures.length - 1
  const starts = chooseLineStarts(listBreakItems(score, plans), lineWidth, isScoreEnd)
  return starts.map((startIndex, lineIndex) => {
    const linePlans = plans.slice(startIndex, starts.at(lineIndex + 1))
    return {
      firstMeasureIndex: linePlans[0].firstMeasureIndex,
      lastMeasureIndex: linePlans[linePlans.length - 1].lastMeasureIndex,
      height: estimateVerticalLayout(linePlans).height,
    }
  })
}
