import { clamp, sumBy } from "es-toolkit/math"

import { createEmitter } from "@/lib/emitter"

import { engraveSystem } from "./engrave-system"
import { containsMeasure } from "./positions"
import { cacheRecentResults } from "./recent-cache"
import { breakSection, listSections } from "./sections"
import { selectParts } from "./select-parts"
import type {
  MeasureRange,
  ScoreSource,
  SystemRow,
  WrappedLayout,
  WrappedLayoutOptions,
} from "./types"
import { PIXELS_PER_UNIT } from "./units"

/** As in print, a full score has smaller staves than a part. */
function getEnsembleScale(partCount: number): number {
  if (partCount > 8) return 0.78
  return partCount > 3 ? 0.88 : 1
}

function countMeasures(range: MeasureRange): number {
  return range.lastMeasureIndex - range.firstMeasureIndex + 1
}

/** Lays out `source` for reading. Creating it reads only the measures of the first section. */
export function createWrappedLayout(
  source: ScoreSource,
  { partIds, width, scale }: WrappedLayoutOptions
): WrappedLayout {
  if (!(width > 0 && scale > 0)) {
    throw new RangeError(`width and scale must be positive, received ${width} and ${scale}`)
  }
  const score = selectParts(source, partIds)
  const pathScale = PIXELS_PER_UNIT * scale * getEnsembleScale(score.parts.length)
  const lineWidth = width / pathScale
  const sections = listSections(score, lineWidth)
  const changes = createEmitter()

  const createSystemRows = (section: MeasureRange): SystemRow[] =>
    breakSection(score, section, lineWidth).map(({ height, ...range }) => ({
      ...range,
      kind: "system",
      key: `system-${range.firstMeasureIndex}`,
      estimatedHeight: Math.ceil(height * pathScale),
    }))

  const firstRows = createSystemRows(sections[0])
  const heightPerMeasure =
    sumBy(firstRows, (row) => row.estimatedHeight) / countMeasures(sections[0])
  const pendingRows = sections.slice(1).map((section): SystemRow => ({
    ...section,
    kind: "pending",
    key: `pending-${section.firstMeasureIndex}`,
    estimatedHeight: Math.ceil(heightPerMeasure * countMeasures(section)),
  }))
  let rows = [...firstRows, ...pendingRows]

  function resolveRow(pendingRow: SystemRow): void {
    if (pendingRow.kind !== "pending" || !rows.includes(pendingRow)) return
    rows = rows.flatMap((row) => (row === pendingRow ? createSystemRows(row) : row))
    changes.emit()
  }

  function findRowIndex(measureIndex: number): number {
    const index = clamp(Math.floor(measureIndex), 0, score.measures.length - 1)
    const rowIndex = rows.findIndex((row) => row.kind === "system" && containsMeasure(row, index))
    // A multi-measure rest can start in an earlier section than that of the measure.
    const pendingRow = rows.findLast(
      (row) => row.kind === "pending" && row.firstMeasureIndex <= index
    )
    if (rowIndex !== -1 || pendingRow === undefined) return Math.max(rowIndex, 0)
    resolveRow(pendingRow)
    return findRowIndex(index)
  }

  return {
    getRows: () => rows,
    subscribe: changes.subscribe,
    resolveRow,
    findRowIndex,
    getSystem: cacheRecentResults(
      (range: MeasureRange) => engraveSystem(score, range, width, pathScale),
      (range) => range.firstMeasureIndex
    ),
  }
}
