import { takeWhile } from "es-toolkit/array"

import { engraveHeader, engraveTile, type LineSettings } from "./engrave-tile"
import { fitLineHeight } from "./line-height"
import { joinBeamsAcrossBarlines } from "./plan/barline-beams"
import { hasSameStaves, planMeasure } from "./plan/measure-plan"
import { planSignatureChanges } from "./plan/signatures"
import { cacheRecentResults } from "./recent-cache"
import { selectParts } from "./select-parts"
import { computeGaps } from "./spacing/gaps"
import {
  positionMeasures,
  scaleMeasureSpan,
  type PositionedMeasure,
} from "./spacing/position-measures"
import { estimateVerticalLayout } from "./spacing/staff-distances"
import type {
  ContinuousLayout,
  ContinuousLayoutOptions,
  EngravedSystem,
  ScoreSource,
  Tile,
} from "./types"
import { PIXELS_PER_UNIT } from "./units"

const LINE_STRETCH = 1.2
const MEASURE_NUMBER_HEIGHT = 16
const MAX_FOLLOWING_MEASURE_COUNT = 8

function listTiles(
  measures: readonly PositionedMeasure[],
  tileWidth: number,
  pathScale: number
): Tile[] {
  const tiles: Tile[] = []
  measures.forEach((measure, measureIndex) => {
    const tile = tiles.at(-1)
    const width = measure.width * pathScale
    const canJoinTile =
      tile &&
      tile.width + width <= tileWidth &&
      hasSameStaves(measures[measureIndex - 1].plan, measure.plan)
    if (canJoinTile) {
      tile.lastMeasureIndex = measureIndex
      tile.width += width
    } else {
      const x = measure.x * pathScale
      tiles.push({ firstMeasureIndex: measureIndex, lastMeasureIndex: measureIndex, x, width })
    }
  })
  return tiles
}

/** Returns the last measure that a slur or tie from `measures` can reach. */
function findLastCurveMeasureIndex(measures: readonly PositionedMeasure[]): number {
  let lastIndex = 0
  for (const { plan, lastMeasureIndex } of measures) {
    for (const { chord } of plan.voices.flat()) {
      if (chord.notes.some((note) => note.hasTieStart)) {
        lastIndex = Math.max(lastIndex, lastMeasureIndex + 1)
      }
      for (const slur of chord.slurs ?? []) lastIndex = Math.max(lastIndex, slur.otherMeasureIndex)
    }
  }
  return lastIndex
}

/** Lays out one part on one line. Rests stay separate measures, so that it scrolls through them. */
export function createContinuousLayout(
  source: ScoreSource,
  { partId, tileWidth, scale }: ContinuousLayoutOptions
): ContinuousLayout {
  const score = selectParts(source, [partId])
  const pathScale = PIXELS_PER_UNIT * scale
  const plans = score.measures.map((_, index) =>
    planMeasure(score, { firstMeasureIndex: index, lastMeasureIndex: index })
  )
  const spacedMeasures = plans.map((plan) => ({
    plan,
    signatures: planSignatureChanges(score.parts, plan.firstMeasureIndex),
    gaps: computeGaps(plan),
  }))
  const measures = positionMeasures(spacedMeasures, 0, LINE_STRETCH)
  const tiles = listTiles(measures, tileWidth, pathScale)
  const lastTile = tiles[tiles.length - 1]
  const { staffTops, height } = estimateVerticalLayout(plans)
  const estimatedSettings: LineSettings = {
    score,
    stretch: LINE_STRETCH,
    pathScale,
    staffTops: staffTops.map((top) => top + MEASURE_NUMBER_HEIGHT),
    height: height + MEASURE_NUMBER_HEIGHT,
  }
  const tileMeasures = tiles.map((tile) =>
    measures.slice(tile.firstMeasureIndex, tile.lastMeasureIndex + 1)
  )
  for (const tile of tileMeasures) joinBeamsAcrossBarlines(tile.map(({ plan }) => plan))
  const settings = fitLineHeight(estimatedSettings, tileMeasures)

  function createTile(tileIndex: number): EngravedSystem {
    const endIndex = tiles[tileIndex].lastMeasureIndex + 1
    const ownMeasures = tileMeasures[tileIndex]
    const lastCurveIndex = findLastCurveMeasureIndex(ownMeasures)
    const followingMeasures = takeWhile(
      measures.slice(endIndex, endIndex + MAX_FOLLOWING_MEASURE_COUNT),
      ({ plan }) =>
        plan.firstMeasureIndex <= lastCurveIndex && hasSameStaves(plan, ownMeasures[0].plan)
    )
    return engraveTile(settings, ownMeasures, followingMeasures)
  }

  return {
    width: lastTile.x + lastTile.width,
    height: Math.ceil(settings.height * pathScale),
    tiles,
    measures: measures.map((measure) => scaleMeasureSpan(measure, pathScale)),
    getTile: cacheRecentResults(createTile, (tileIndex) => tileIndex),
    getHeader: cacheRecentResults(
      (measureIndex: number) => engraveHeader(settings, plans[measureIndex]),
      (measureIndex) => measureIndex
    ),
  }
}
