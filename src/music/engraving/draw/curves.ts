import { clamp } from "es-toolkit/math"

import { roundCoordinate, type Point } from "../canvas/outline"
import type { Skyline } from "../canvas/skyline"
import type { StaffCanvas } from "../canvas/staff-canvas"
import type { Side } from "../units"

/** A cubic arc that bulges towards `side`; its control points are `height` from the chord line. */
export interface Curve {
  start: Point
  end: Point
  side: Side
  height: number
}

const CONTROL_THICKNESS = 2.1
const END_THICKNESS = 0.6
const CLEARANCE = 3
const MAX_HEIGHT_RATIO = 1.6
const SAMPLE_SPACING = 4
/** Ink this close to an end belongs to the chord that the curve is attached to. */
const END_ZONE_WIDTH = 10

/** Control points nearer to the ends give a long curve its flat middle. */
function getShoulderRatio(width: number): number {
  return clamp(0.3 - width / 2500, 0.18, 0.3)
}

/** Returns the fraction of the width and of `height` that the curve reaches at each sample. */
function sampleCurve(width: number): { progress: number; bulge: number }[] {
  const shoulder = getShoulderRatio(width)
  const stepCount = Math.max(2, Math.ceil(width / SAMPLE_SPACING))
  const samples = []
  for (let step = 1; step <= stepCount; step++) {
    const t = step / stepCount
    const bulge = 3 * t * (1 - t)
    samples.push({ progress: bulge * (shoulder + t * (1 - 2 * shoulder)) + t * t * t, bulge })
  }
  return samples
}

export function getDefaultCurveHeight(width: number): number {
  return clamp(1.45 * Math.sqrt(Math.max(width, 0)), 4, 22)
}

/** Returns a curve that clears `skyline`, by a higher arc and then raised ends. */
export function fitCurve(start: Point, end: Point, side: Side, skyline: Skyline): Curve {
  const width = end.x - start.x
  const obstacles = sampleCurve(width).flatMap(({ progress, bulge }) => {
    if (Math.min(progress, 1 - progress) * width < END_ZONE_WIDTH) return []
    const x = start.x + progress * width
    const edgeY = skyline.getEdge(side, x - SAMPLE_SPACING / 2, x + SAMPLE_SPACING / 2)
    const distance = (edgeY - start.y - progress * (end.y - start.y)) * side + CLEARANCE
    return distance > 0 ? [{ progress, bulge, distance }] : []
  })
  const defaultHeight = getDefaultCurveHeight(width)
  const requiredHeight = Math.max(...obstacles.map(({ distance, bulge }) => distance / bulge))
  const height = clamp(requiredHeight, defaultHeight, defaultHeight * MAX_HEIGHT_RATIO)
  let startLift = 0
  let endLift = 0
  for (const { progress, bulge, distance } of obstacles) {
    const deficit = distance - height * bulge
    const weight = deficit / (progress ** 2 + (1 - progress) ** 2)
    startLift = Math.max(startLift, weight * (1 - progress))
    endLift = Math.max(endLift, weight * progress)
  }
  return {
    start: { x: start.x, y: start.y + side * startLift },
    end: { x: end.x, y: end.y + side * endLift },
    side,
    height,
  }
}

/** Returns points along `curve`, from just after its start to its end. */
export function listCurvePoints({ start, end, side, height }: Curve): Point[] {
  return sampleCurve(end.x - start.x).map(({ progress, bulge }) => ({
    x: start.x + progress * (end.x - start.x),
    y: start.y + progress * (end.y - start.y) + side * height * bulge,
  }))
}

export function drawCurve(canvas: StaffCanvas, curve: Curve): void {
  const { start, end, side, height } = curve
  const width = end.x - start.x
  const rise = end.y - start.y
  if (width <= 0) return
  const shoulder = getShoulderRatio(width)
  const formatEdge = (direction: number, bulge: number): string =>
    [shoulder, 1 - shoulder, 1]
      .flatMap((ratio) => [
        roundCoordinate(direction * ratio * width),
        roundCoordinate(direction * ratio * rise + (ratio === 1 ? 0 : bulge)),
      ])
      .join(" ")
  const lowerEdge = formatEdge(1, side * height + CONTROL_THICKNESS / 2)
  const upperEdge = formatEdge(-1, side * height - CONTROL_THICKNESS / 2)
  const path = `v${END_THICKNESS}c${lowerEdge}v${-END_THICKNESS}c${upperEdge}z`
  const outline = { left: 0, top: 0, right: width, bottom: 0, path }
  canvas.symbols.push({ ...start, outline })

  let previous = start
  for (const { x, y } of listCurvePoints(curve)) {
    const top = Math.min(previous.y, y) - CONTROL_THICKNESS / 2
    const bottom = Math.max(previous.y, y) + CONTROL_THICKNESS / 2 + END_THICKNESS
    canvas.skyline.addBounds(previous.x, top, x, bottom)
    outline.top = Math.min(outline.top, top - start.y)
    outline.bottom = Math.max(outline.bottom, bottom - start.y)
    previous = { x, y }
  }
}
