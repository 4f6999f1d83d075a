import type { GlyphRun } from "../fonts/glyphs"
import {
  INK_ASCENT_EM,
  INK_DESCENT_EM,
  LINE_ASCENT_EM,
  LINE_HEIGHT_EM,
  measureText,
  type TextStyle,
} from "../fonts/text-metrics"
import type { TextItem } from "../types"
import { ABOVE, getOuterY, THIN_LINE_WIDTH, type Side } from "../units"
import { createLine, createRectangle, type Outline, type Point, type Shape } from "./outline"
import { Skyline } from "./skyline"

/** The largest vertical step with which a sloping shape enters the skyline. */
const SLOPE_STEP = 1.5

/** Collects what is drawn on one staff of a system, and tracks the space that it occupies. */
export class StaffCanvas {
  readonly staffLines: Shape[] = []
  readonly symbols: Shape[] = []
  readonly texts: TextItem[] = []
  readonly skyline: Skyline
  readonly width: number
  readonly staffHeight: number
  /** The y of the top line in the system. Zero until the staves are stacked. */
  top = 0

  constructor(width: number, staffHeight: number) {
    this.width = width
    this.staffHeight = staffHeight
    this.skyline = new Skyline(width)
  }

  /** Returns the outermost y on `side` of the ink and the staff itself. */
  getOuterEdge(side: Side, left = 0, right = this.width): number {
    const staffEdge = side === ABOVE ? 0 : this.staffHeight
    return getOuterY(side, staffEdge, this.skyline.getEdge(side, left, right))
  }

  drawShape(shape: Shape): void {
    const { x, y, outline } = shape
    this.symbols.push(shape)
    this.skyline.addBounds(x + outline.left, y + outline.top, x + outline.right, y + outline.bottom)
  }

  /** Draws a band of `thickness` whose centre runs from `start` to `end`. */
  drawSlopedShape(shape: Shape, start: Point, end: Point, thickness: number): void {
    this.symbols.push(shape)
    const stepCount = Math.ceil(Math.abs(end.y - start.y) / SLOPE_STEP) || 1
    const stepX = (end.x - start.x) / stepCount
    const stepY = (end.y - start.y) / stepCount
    const halfWidth = Math.abs(stepX) / 2
    const halfHeight = (Math.abs(stepY) + thickness) / 2
    for (let step = 0.5; step < stepCount; step++) {
      const x = start.x + step * stepX
      const y = start.y + step * stepY
      this.skyline.addBounds(x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight)
    }
  }

  drawOutline(outline: Outline, x: number, y: number): void {
    this.drawShape({ x, y, outline })
  }

  drawGlyphRun(run: GlyphRun, x: number, y: number): void {
    for (const item of run.glyphs) this.drawOutline(item.glyph, x + item.x, y + item.y)
  }

  drawRectangle(x: number, y: number, width: number, height: number): void {
    this.drawShape(createRectangle(x, y, width, height))
  }

  drawLine(start: Point, end: Point, lineWidth = THIN_LINE_WIDTH): void {
    const shape = createLine(start, end, lineWidth)
    if (start.x === end.x || start.y === end.y) this.drawShape(shape)
    else this.drawSlopedShape(shape, start, end, lineWidth)
  }

  drawText(
    text: string,
    style: TextStyle,
    left: number,
    baselineY: number,
    align: TextItem["align"] = "left"
  ): void {
    const { face, fontSize } = style
    const width = measureText(text, style)
    const y = baselineY - LINE_ASCENT_EM * fontSize
    const height = LINE_HEIGHT_EM * fontSize
    this.texts.push({ text, face, fontSize, align, x: left, y, width, height })
    this.skyline.addBounds(
      left,
      baselineY - INK_ASCENT_EM * fontSize,
      left + width,
      baselineY + INK_DESCENT_EM * fontSize
    )
  }

  /** Removes what has been drawn, while its space stays occupied. */
  discardOutput(): void {
    this.symbols.length = 0
    this.texts.length = 0
  }
}
