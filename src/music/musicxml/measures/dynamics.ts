import type { DirectionPosition } from "../../notation/direction"
import { collapseWhitespace, type XmlElement } from "../xml"
import type { MeasureState } from "./reader-state"

const DYNAMIC_PATTERN = /^[pmfrszn]{1,6}$/

export function readDynamics(
  dynamics: XmlElement,
  position: DirectionPosition,
  state: MeasureState
): void {
  for (const child of dynamics.children) {
    const text = child.name === "other-dynamics" ? collapseWhitespace(child.text) : child.name
    if (DYNAMIC_PATTERN.test(text)) state.directions.push({ ...position, kind: "dynamic", text })
    else if (text !== "")
      state.directions.push({ ...position, kind: "words", text, isItalic: true })
  }
}
