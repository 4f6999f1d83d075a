import type { ScoreMeasure } from "../notation/notation"
import { type Jump, resolveJump } from "./jumps"
import { findJumpMark } from "./navigation-marks"
import { analyzeRepeats, type EndingGroup, type Repeat, type RepeatStructure } from "./repeats"

/** Beyond these, the rest of the score is played straight through. */
const MAX_REPLAYED_MEASURE_COUNT = 10_000
const MAX_JUMP_COUNT = 100

interface Traversal extends RepeatStructure {
  measures: readonly ScoreMeasure[]
  /** The one-based pass of each section that is being repeated. */
  passNumbers: Map<Repeat | EndingGroup, number>
  visitedJumpIndexes: Set<number>
  /** The D.C. or D.S. whose replay is under way. */
  activeJump?: Jump
}

/**
 * Returns the written measure indexes in the order that they are played. A jump is taken once,
 * after the repeat in its measure; its replay takes no repeats and plays last endings.
 */
export function listPlaybackOrder(measures: readonly ScoreMeasure[]): number[] {
  const traversal: Traversal = {
    ...analyzeRepeats(measures),
    measures,
    passNumbers: new Map(),
    visitedJumpIndexes: new Set(),
  }
  const order: number[] = []
  let measureIndex = 0
  while (measureIndex < measures.length) {
    if (measureIndex > (traversal.activeJump?.measureIndex ?? Infinity))
      traversal.activeJump = undefined
    let branchIndex: number | undefined
    if (isPlayed(traversal, measureIndex)) {
      order.push(measureIndex)
      if (order.length - measureIndex <= MAX_REPLAYED_MEASURE_COUNT) {
        branchIndex =
          takeJumpExit(traversal, measureIndex) ??
          takeRepeat(traversal, measureIndex) ??
          takeJump(traversal, measureIndex)
      }
    }
    const group = traversal.endingGroups.get(measureIndex)
    if (branchIndex === undefined && group?.lastMeasureIndex === measureIndex)
      traversal.passNumbers.delete(group)
    measureIndex = branchIndex ?? measureIndex + 1
  }
  return order
}

function isPlayed(traversal: Traversal, measureIndex: number): boolean {
  const group = traversal.endingGroups.get(measureIndex)
  const { ending } = traversal.measures[measureIndex]
  if (ending === undefined || !group?.isConditional) return true
  return ending.passNumbers.includes(getPassNumber(traversal, group))
}

function getPassNumber(
  { measures, endingGroups, passNumbers, activeJump }: Traversal,
  group: EndingGroup
): number {
  if (activeJump === undefined) return passNumbers.get(group) ?? 1
  // The ending that holds the Fine or To Coda is played even when it is not the last.
  const exitIndex = activeJump.exit?.afterIndex
  const exitEnding =
    exitIndex !== undefined && endingGroups.get(exitIndex) === group
      ? measures[exitIndex].ending
      : undefined
  return exitEnding?.passNumbers[0] ?? group.finalPassNumber
}

function takeJumpExit(traversal: Traversal, measureIndex: number): number | undefined {
  const exit = traversal.activeJump?.exit
  return exit?.afterIndex === measureIndex ? exit.nextIndex : undefined
}

function takeRepeat(traversal: Traversal, measureIndex: number): number | undefined {
  const { repeats, passNumbers, activeJump } = traversal
  const repeat = repeats.get(measureIndex)
  if (repeat === undefined || activeJump !== undefined) return undefined
  const section = repeat.endingGroup ?? repeat
  const passNumber = passNumbers.get(section) ?? 1
  if (repeat.endingGroup === undefined && passNumber >= repeat.playCount) {
    passNumbers.delete(section)
    return undefined
  }
  passNumbers.set(section, passNumber + 1)
  // A section can open inside the last ending of the one before it.
  const startGroup = traversal.endingGroups.get(repeat.startIndex)
  if (startGroup !== undefined && startGroup.lastMeasureIndex < measureIndex) {
    passNumbers.set(startGroup, startGroup.finalPassNumber)
  }
  return repeat.startIndex
}

function takeJump(traversal: Traversal, measureIndex: number): number | undefined {
  const { measures, visitedJumpIndexes } = traversal
  if (!findJumpMark(measures[measureIndex])) return undefined
  if (visitedJumpIndexes.has(measureIndex) || visitedJumpIndexes.size === MAX_JUMP_COUNT)
    return undefined
  visitedJumpIndexes.add(measureIndex)
  const jump = resolveJump(measures, measureIndex)
  if (jump === undefined) return undefined
  traversal.activeJump = jump
  // The replay of a jump from inside an ending is over before the last ending is reached.
  const group = traversal.endingGroups.get(measureIndex)
  if (group !== undefined) traversal.passNumbers.set(group, group.finalPassNumber)
  return jump.targetIndex
}
