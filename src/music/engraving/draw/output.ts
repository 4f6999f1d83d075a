import { createDrawing, mergeBoxes, transformBox } from "../canvas/box"
import { roundCoordinate, type Shape } from "../canvas/outline"
import type { StaffCanvas } from "../canvas/staff-canvas"
import { getHeadWidth, getOuterHeadY, isRest } from "../plan/chords"
import { scaleMeasureSpan } from "../spacing/position-measures"
import type { Box, Drawing, EngravedNote, EngravedSystem, MeasureRange } from "../types"
import { ABOVE, BELOW, STAFF_SPACE } from "../units"
import type { DrawnChord, SystemFrame } from "./types"

/** A drawing takes the staves that start within this distance of its first. */
const DRAWING_HEIGHT_PX = 600

function formatShapes(shapes: readonly Shape[], offsetY: number): string {
  let path = ""
  for (const { x, y, outline } of shapes) {
    path += `M${roundCoordinate(x)} ${roundCoordinate(y + offsetY)}${outline.path}`
  }
  return path
}

/** Without shapes, returns an empty box at the staff's origin. */
function getShapeBounds(shapes: readonly Shape[], offsetY: number): Box {
  let left = shapes.at(0)?.x ?? 0
  let top = shapes.at(0)?.y ?? 0
  let right = left
  let bottom = top
  for (const { x, y, outline } of shapes) {
    if (x + outline.left < left) left = x + outline.left
    if (y + outline.top < top) top = y + outline.top
    if (x + outline.right > right) right = x + outline.right
    if (y + outline.bottom > bottom) bottom = y + outline.bottom
  }
  return { x: left, y: top + offsetY, width: right - left, height: bottom - top }
}

function createDrawings({ staves }: SystemFrame, pathScale: number): Drawing[] {
  const groups: StaffCanvas[][] = []
  for (const { canvas } of staves) {
    const group = groups.at(-1)
    if (group && (canvas.top - group[0].top) * pathScale < DRAWING_HEIGHT_PX) group.push(canvas)
    else groups.push([canvas])
  }
  return groups.map((canvases) => {
    const bounds = canvases.map(({ staffLines, symbols, top }) =>
      getShapeBounds(staffLines.concat(symbols), top)
    )
    const staffLines = canvases
      .map((canvas) => formatShapes(canvas.staffLines, canvas.top))
      .join("")
    const symbols = canvases.map((canvas) => formatShapes(canvas.symbols, canvas.top)).join("")
    return createDrawing(mergeBoxes(bounds), { staffLines, symbols }, pathScale)
  })
}

function createEngravedNote(chord: DrawnChord, pathScale: number): EngravedNote {
  const { plan, canvas, shapes } = chord
  const width = getHeadWidth(plan)
  const top = getOuterHeadY(plan, ABOVE) - STAFF_SPACE / 2
  const bottom = getOuterHeadY(plan, BELOW) + STAFF_SPACE / 2
  return {
    partId: plan.staff.part.id,
    staffIndex: plan.staff.indexInPart,
    measureIndex: chord.measure.firstMeasureIndex,
    offsetBeats: plan.offsetBeats,
    x: (chord.centreX - width / 2) * pathScale,
    y: (canvas.top + top) * pathScale,
    width: width * pathScale,
    height: (bottom - top) * pathScale,
    outline: { ...getShapeBounds(shapes, canvas.top), path: formatShapes(shapes, canvas.top) },
  }
}

/** Converts a drawn `frame`, whose size is in path units, to plain data in pixels. */
export function createEngravedSystem(
  frame: SystemFrame,
  range: MeasureRange,
  size: { width: number; height: number; pathScale: number }
): EngravedSystem {
  const { pathScale } = size
  const staves = frame.staves.map(({ plan, canvas }) => {
    const box = { x: frame.left, y: 0, width: frame.right - frame.left, height: canvas.staffHeight }
    return {
      ...transformBox(box, canvas.top, pathScale),
      partId: plan.part.id,
      staffIndex: plan.indexInPart,
    }
  })
  const { y, height } = mergeBoxes(staves)
  return {
    firstMeasureIndex: range.firstMeasureIndex,
    lastMeasureIndex: range.lastMeasureIndex,
    width: size.width * pathScale,
    height: Math.ceil(size.height * pathScale),
    pathScale,
    drawings: createDrawings(frame, pathScale),
    texts: frame.staves.flatMap(({ canvas }) =>
      canvas.texts.map((text) => ({
        ...text,
        ...transformBox(text, canvas.top, pathScale),
        fontSize: text.fontSize * pathScale,
      }))
    ),
    staves,
    measures: frame.measures.map((measure) => ({
      ...scaleMeasureSpan(measure, pathScale),
      y,
      height,
    })),
    notes: [...frame.chords.values()]
      .filter(({ plan, measure }) => {
        const isPlayed = !isRest(plan) && !plan.chord.grace && !plan.chord.isCue
        return isPlayed && frame.measures.includes(measure)
      })
      .map((chord) => createEngravedNote(chord, pathScale)),
  }
}
