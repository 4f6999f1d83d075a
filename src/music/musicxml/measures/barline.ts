import { BARLINE_STYLES } from "../../notation/notation"
import { collapseWhitespace, parseEnum, parseInteger, type XmlElement } from "../xml"
import { readNavigationMarks } from "./navigation-marks"
import type { MeasureMarks, MeasureState } from "./reader-state"

const MAX_PLAY_COUNT = 100

export function readBarline(barline: XmlElement, state: MeasureState): void {
  const { marks } = state
  const isClosing = (barline.attributes.location ?? "right") === "right"
  for (const element of barline.children) {
    if (element.name === "bar-style" && isClosing)
      marks.barline = parseEnum(element.text, BARLINE_STYLES)
    if (element.name === "fermata" && isClosing) marks.hasBarlineFermata = true
    if (element.name === "repeat") readRepeat(element, barline, state)
    if (element.name === "ending") readEnding(element, marks)
  }
  // <barline> has the same segno and coda attributes as <sound>.
  marks.navigationMarks.push(...readNavigationMarks(barline.children, barline, "", isClosing))
}

function readRepeat({ attributes }: XmlElement, barline: XmlElement, state: MeasureState): void {
  if (attributes.direction === "backward") {
    state.marks.repeatPlayCount = parseInteger(attributes.times, 1, MAX_PLAY_COUNT) ?? 2
  } else if (barline.attributes.location === "right" && state.cursor.endBeats.num > 0) {
    state.partState.repeatStartMeasureIndex = state.measureIndex + 1
  } else {
    state.marks.hasRepeatStart = true
  }
}

function readEnding({ attributes, text }: XmlElement, marks: MeasureMarks): void {
  if (attributes.type !== "start") {
    marks.endingStop = { hasEndHook: attributes.type === "stop" }
    return
  }
  marks.endingStart = { numberText: attributes.number || text, text: collapseWhitespace(text) }
}
