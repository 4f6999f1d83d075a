import { clamp } from "es-toolkit/math"

import type { PartGroup } from "@/music/notation/notation"

import { measureText, TEXT_STYLES, wrapText } from "../fonts/text-metrics"
import type { PartSource, ScoreSource } from "../types"
import type { StaffPlan } from "./types"

/** What stands left of the staves. */
export interface MarginPlan {
  width: number
  /** Where the right-aligned names end. */
  namesRight: number
  names: (StaffRange & { lines: string[] })[]
  /** `offset` is the distance from the staves to the symbol's right edge. */
  groups: (StaffRange & { symbol: PartGroup["symbol"]; offset: number })[]
}

export interface StaffRange {
  firstStaffIndex: number
  lastStaffIndex: number
}

export const GROUP_SYMBOL_WIDTHS = { brace: 12, bracket: 8, line: 6 }

const NAME_GAP = 5
const NAME_WIDTH = 96
const ABBREVIATION_WIDTH = 56
const MAX_WORD_WIDTH = 128
const MAX_NAME_LINE_COUNT = 3
/** With fewer parts, a reader keeps track of the staves without names. */
const MIN_PART_COUNT_FOR_ABBREVIATIONS = 5

function getStaffRange(staves: readonly StaffPlan[]): StaffRange {
  return {
    firstStaffIndex: staves[0].indexInSystem,
    lastStaffIndex: staves[staves.length - 1].indexInSystem,
  }
}

function planGroups(score: ScoreSource, staves: readonly StaffPlan[]): MarginPlan["groups"] {
  const partGroups = score.partGroups.flatMap(({ symbol, partIds }) => {
    const members = staves.filter(({ part }) => partIds.includes(part.id))
    return members.some(({ part }) => part !== members[0].part) ? [{ symbol, members }] : []
  })
  const grandStaves = score.parts.flatMap((part) => {
    const members = staves.filter((staff) => staff.part === part)
    const symbol: PartGroup["symbol"] = members.some((staff) => staff.isTab) ? "bracket" : "brace"
    return members.length > 1 ? [{ symbol, members }] : []
  })
  partGroups.sort((first, second) => second.members.length - first.members.length)
  const groups: MarginPlan["groups"] = []
  for (const { symbol, members } of [...partGroups, ...grandStaves]) {
    const range = getStaffRange(members)
    const outerEdges = groups
      .filter(
        (group) =>
          group.firstStaffIndex <= range.lastStaffIndex &&
          group.lastStaffIndex >= range.firstStaffIndex
      )
      .map((group) => group.offset + GROUP_SYMBOL_WIDTHS[group.symbol])
    groups.push({ ...range, symbol, offset: Math.max(0, ...outerEdges) })
  }
  return groups
}

/** Without an abbreviation in the file, "Violin II" becomes "Vio. II". */
function getAbbreviation({ abbreviation, name }: PartSource): string {
  return abbreviation ?? name.replace(/(\S{3})\S{2,}/gu, "$1.")
}

/** Exceeds `width` rather than break a word. */
function wrapName(name: string, width: number): string[] {
  const style = TEXT_STYLES.partName
  const wordWidth = Math.max(...name.split(/\s/).map((word) => measureText(word, style)))
  return wrapText(name, style, clamp(wordWidth, width, MAX_WORD_WIDTH)).slice(
    0,
    MAX_NAME_LINE_COUNT
  )
}

export function planMargin(
  score: ScoreSource,
  staves: readonly StaffPlan[],
  isFirstSystem: boolean
): MarginPlan {
  const style = TEXT_STYLES.partName
  const hasNames = score.parts.length >= (isFirstSystem ? 2 : MIN_PART_COUNT_FOR_ABBREVIATIONS)
  const names = (hasNames ? score.parts : []).map((part) => {
    const lines = isFirstSystem
      ? wrapName(part.name, NAME_WIDTH)
      : wrapName(getAbbreviation(part), ABBREVIATION_WIDTH)
    const range = getStaffRange(staves.filter((staff) => staff.part === part))
    return { ...range, lines }
  })
  const lineWidths = names.flatMap(({ lines }) => lines.map((line) => measureText(line, style)))
  const namesRight = Math.max(0, ...lineWidths)
  const groups = planGroups(score, staves)
  const symbolEdges = groups.map(({ symbol, offset }) => offset + GROUP_SYMBOL_WIDTHS[symbol])
  const width = (namesRight > 0 ? namesRight + NAME_GAP : 0) + Math.max(0, ...symbolEdges)
  return { width, namesRight, names, groups }
}
