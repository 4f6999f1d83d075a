import { maxBy } from "es-toolkit/array"

import { buildNotation } from "@dev/fixtures/musicxml"
import { engraveAllSystems } from "@dev/tools/score-svg"

import { getGlyph, type GlyphName } from "../fonts/glyphs"
import type { EngravedSystem, ScoreSource } from "../types"
import { createWrappedLayout } from "../wrapped-layout"

export function repeatMeasure(measure: string, count: number) {
  return Array.from({ length: count }, () => measure)
}

export function buildScore(...partMeasures: string[][]) {
  return buildNotation({ parts: partMeasures.map((measures) => ({ measures })) })
}

export function createLayout(score: ScoreSource, width = 366) {
  return createWrappedLayout(score, { partIds: score.parts.map(({ id }) => id), width, scale: 1 })
}

export async function engraveParts(...partMeasures: string[][]) {
  return engraveAllSystems(createLayout(await buildScore(...partMeasures)))
}

export async function engraveMeasures(...measures: string[]) {
  const [system] = await engraveParts(measures)
  return system
}

/** Returns each shape with its origin in path units, y counting from the first staff's top line. */
export function listShapes({ drawings, staves, pathScale }: EngravedSystem) {
  const pathData = drawings.map(({ paths }) => paths.symbols).join("")
  return [...pathData.matchAll(/M(\S+) ([-\d.]+)([^M]*)/g)].map(([, x, y, path]) => ({
    x: Number(x),
    y: Math.round(Number(y) - staves[0].y / pathScale) || 0,
    path,
  }))
}

export function findGlyphs(system: EngravedSystem, name: GlyphName, scale = 1) {
  return listShapes(system).filter(({ path }) => path === getGlyph(name, scale).path)
}

export function listGlyphYs(system: EngravedSystem, name: GlyphName, scale = 1) {
  return findGlyphs(system, name, scale).map(({ y }) => y)
}

/** Returns the ties and slurs with their horizontal extent in pixels. */
export function findCurves(system: EngravedSystem) {
  return listShapes(system).flatMap(({ x, y, path }) => {
    const width = /^v[\d.]+c(?:\S+ ){4}(\S+)/.exec(path)?.[1]
    if (width === undefined) return []
    return { left: x * system.pathScale, right: (x + Number(width)) * system.pathScale, y }
  })
}

/** Returns each sloped straight line with its rise from left to right, in whole path units. */
export function findSlopedLines(system: EngravedSystem) {
  return listShapes(system).flatMap(({ path }) => {
    if (!/^(l[-\d.]+ [-\d.]+){3}z$/.test(path)) return []
    const edges = [...path.matchAll(/l([-\d.]+) ([-\d.]+)/g)].map((edge) => edge.map(Number))
    const [, width, height] = maxBy(edges, ([, x]) => Math.abs(x)) ?? []
    return { rise: Math.round(-height * Math.sign(width)) }
  })
}

export function listTexts(system: EngravedSystem) {
  return system.texts.map(({ text }) => text)
}
