import type { Placement } from "../../notation/chord"
import type { DirectionPosition, LineContent } from "../../notation/direction"
import {
  addFractions,
  type Fraction,
  getMaxFraction,
  toNumber,
  ZERO,
} from "../../notation/fraction"
import { collapseWhitespace, findChild, findChildren, parseNumber, type XmlElement } from "../xml"
import { isPrinted, readPlacement, readSpanNumber, readStaffIndex } from "./common-attributes"
import { readBeats } from "./duration"
import { readDynamics } from "./dynamics"
import { readNavigationMarks } from "./navigation-marks"
import type { MeasureState, SpanEndpoint } from "./reader-state"
import { readTempoMark } from "./tempo-mark"

/** Glyphs of the exporter's music font, which no text font has. */
const PRIVATE_USE_PATTERN = /[\ue000-\uf8ff]/g
const OCTAVE_COUNTS: Partial<Record<number, number>> = { 15: 2, 22: 3 }
/** `default-y` counts tenths of a staff space upwards from the top line. */
const MIDDLE_LINE_TENTHS = -20

export function readDirection(direction: XmlElement, state: MeasureState): void {
  const elements = findChildren(direction, "direction-type").flatMap(({ children }) => children)
  const position = readDirectionPosition(direction, state)
  position.placement ??= inferPlacement(elements)
  for (const element of elements) readDirectionType(element, position, state)

  const words = elements.filter((element) => element.name === "words" && isPrinted(element))
  const text = collapseWhitespace(
    words
      .map((element) => element.text)
      .join(" ")
      .replace(PRIVATE_USE_PATTERN, "")
  )
  const sound = findChild(direction, "sound")
  if (sound?.attributes["forward-repeat"] === "yes") state.marks.hasRepeatStart = true
  const navigationMarks = readNavigationMarks(elements, sound, text, position.offsetBeats.num > 0)
  state.marks.navigationMarks.push(...navigationMarks)

  const remainingText = navigationMarks.some((mark) => mark.text !== undefined) ? "" : text
  const isBold = words.at(0)?.attributes["font-weight"] === "bold"
  const isHeading = isBold && direction.attributes.directive === "yes"
  const tempoMark = readTempoMark(elements, sound, remainingText, isHeading)
  if (tempoMark !== undefined) {
    state.marks.tempoMarks.push({ offsetBeats: readSoundOffset(direction, state), ...tempoMark })
  } else if (remainingText !== "") {
    const isItalic = words[0].attributes["font-style"] === "italic"
    state.directions.push({ ...position, kind: "words", text, isItalic, isBold })
  }
}

/** Reads where a <direction> or <harmony> is drawn. */
export function readDirectionPosition(element: XmlElement, state: MeasureState): DirectionPosition {
  return {
    offsetBeats: readOffset(element, state),
    staffIndex: readStaffIndex(element, state.partState),
    placement: readPlacement(element),
  }
}

/** Sibelius writes no `placement`, so the vertical position of words gives their side. */
function inferPlacement(elements: readonly XmlElement[]): Placement | undefined {
  const element = elements.find(({ name }) => name === "words" || name === "dashes")
  const yTenths = parseNumber(element?.attributes["default-y"])
  if (yTenths === undefined) return undefined
  return yTenths > MIDDLE_LINE_TENTHS ? "above" : "below"
}

function readOffset(element: XmlElement, { cursor, partState }: MeasureState): Fraction {
  const shiftBeats = readBeats(element, "offset", partState.divisions) ?? ZERO
  return getMaxFraction(ZERO, addFractions(cursor.exactBeats, shiftBeats))
}

/** A direction's <offset> moves only the drawing, unless it says otherwise. */
function readSoundOffset(direction: XmlElement, state: MeasureState): Fraction {
  const sound = findChild(direction, "sound")
  if (sound !== undefined && findChild(sound, "offset")) return readOffset(sound, state)
  const isAudible = findChild(direction, "offset")?.attributes.sound === "yes"
  return isAudible ? readOffset(direction, state) : state.cursor.exactBeats
}

function readDirectionType(
  element: XmlElement,
  position: DirectionPosition,
  state: MeasureState
): void {
  switch (element.name) {
    case "dynamics":
      return readDynamics(element, position, state)
    case "rehearsal":
      state.marks.rehearsalMark ??= collapseWhitespace(element.text) || undefined
      return
    case "wedge":
    case "octave-shift":
    case "pedal":
    case "dashes":
      for (const type of getEndpointTypes(element.attributes.type)) {
        state.partState.lineEndpoints.push({
          type,
          key: `${element.name} ${readSpanNumber(element)}`,
          measureIndex: state.measureIndex,
          sortOffset: toNumber(position.offsetBeats),
          position,
          content: readLineContent(element),
        })
      }
  }
}

function getEndpointTypes(lineType: string | undefined): SpanEndpoint["type"][] {
  if (lineType === "continue") return []
  if (lineType === "change") return ["stop", "start"]
  return lineType === "stop" || lineType === "discontinue" ? ["stop"] : ["start"]
}

function readLineContent({ name, attributes }: XmlElement): LineContent {
  if (name === "pedal" || name === "dashes") return { kind: name }
  if (name === "wedge")
    return { kind: "hairpin", type: attributes.type === "diminuendo" ? "diminuendo" : "crescendo" }
  // MusicXML names the direction in which the noteheads move: "down" is 8va.
  const octaveCount = OCTAVE_COUNTS[Number(attributes.size)] ?? 1
  return {
    kind: "octave-shift",
    octaveCount: attributes.type === "up" ? -octaveCount : octaveCount,
  }
}
