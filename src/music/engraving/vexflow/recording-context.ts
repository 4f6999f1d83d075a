import { Font, RenderContext, type FontInfo, type TextMeasure } from "vexflow/core"

import { createPolygon, type Point } from "../canvas/outline"
import type { StaffCanvas } from "../canvas/staff-canvas"
import { createGlyphRun } from "../fonts/glyphs"
import { listTextGlyphs } from "./workarounds"

/**
 * Records VexFlow's notes and beams on a StaffCanvas. They consist of glyphs, straight strokes and
 * beam parallelograms only, so curves, colours and groups are ignored.
 */
export class RecordingContext extends RenderContext {
  fillStyle = ""
  strokeStyle = ""
  private readonly canvas: StaffCanvas
  private points: Point[] = []
  private lineWidth = 1
  private fontSizePt = 0

  constructor(canvas: StaffCanvas) {
    super()
    this.canvas = canvas
  }

  setFont(font?: string | FontInfo, size?: string | number): this {
    const fontSize = typeof font === "object" ? font.size : size
    if (fontSize !== undefined) this.fontSizePt = Font.convertSizeToPointValue(fontSize)
    return this
  }

  getFont(): string {
    return `${this.fontSizePt}pt Bravura`
  }

  measureText(text: string): TextMeasure {
    const { width } = createGlyphRun(listTextGlyphs(text, this.fontSizePt))
    return { x: 0, y: 0, width, height: this.fontSizePt }
  }

  fillText(text: string, x: number, y: number): this {
    this.canvas.drawGlyphRun(createGlyphRun(listTextGlyphs(text, this.fontSizePt)), x, y)
    return this
  }

  setLineWidth(lineWidth: number): this {
    this.lineWidth = lineWidth
    return this
  }

  beginPath(): this {
    this.points = []
    return this
  }

  moveTo(x: number, y: number): this {
    return this.lineTo(x, y)
  }

  lineTo(x: number, y: number): this {
    this.points.push({ x, y })
    return this
  }

  stroke(): this {
    this.canvas.drawLine(this.points[0], this.points[1], this.lineWidth)
    return this
  }

  fill(): this {
    const [startOuter, startInner, endInner, endOuter] = this.points
    this.canvas.drawSlopedShape(
      createPolygon(this.points),
      { x: startOuter.x, y: (startOuter.y + startInner.y) / 2 },
      { x: endOuter.x, y: (endOuter.y + endInner.y) / 2 },
      Math.abs(startOuter.y - startInner.y)
    )
    return this
  }

  private readonly ignoreCall = (): this => this
  add = this.ignoreCall
  arc = this.ignoreCall
  bezierCurveTo = this.ignoreCall
  clear = this.ignoreCall
  clearRect = this.ignoreCall
  closeGroup = this.ignoreCall
  closePath = this.ignoreCall
  closeRotation = this.ignoreCall
  fillRect = this.ignoreCall
  openGroup = this.ignoreCall
  openRotation = this.ignoreCall
  pointerRect = this.ignoreCall
  quadraticCurveTo = this.ignoreCall
  rect = this.ignoreCall
  resize = this.ignoreCall
  restore = this.ignoreCall
  save = this.ignoreCall
  scale = this.ignoreCall
  setBackgroundFillStyle = this.ignoreCall
  setFillStyle = this.ignoreCall
  setLineCap = this.ignoreCall
  setLineDash = this.ignoreCall
  setShadowBlur = this.ignoreCall
  setShadowColor = this.ignoreCall
  setStrokeStyle = this.ignoreCall
}
