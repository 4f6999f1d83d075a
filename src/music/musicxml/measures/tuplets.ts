import type { Chord, Tuplet, TupletRatio } from "../../notation/chord"
import { addFractions, createFraction, toNumber, ZERO } from "../../notation/fraction"
import type { Voice } from "../../notation/notation"
import { getNoteValueBeats } from "../../notation/note-value"
import { findChild, getChildText, parseEnum, parseInteger, type XmlElement } from "../xml"
import { readPlacement, readSpanNumber } from "./common-attributes"
import { MAX_TUPLET_NUMBER } from "./duration"

/** Inclusive indexes into the chords of a voice, without its grace chords. */
interface TupletRange {
  firstIndex: number
  lastIndex: number
  /** Absent when the file gives only <time-modification>. */
  startElement?: XmlElement
}

const UNIT_RATIO: TupletRatio = { actual: 1, normal: 1 }
const TRIPLET_RATIO: TupletRatio = { actual: 3, normal: 2 }
const LABELS = ["actual", "both", "none"] as const

/** Sets `tuplets` on the first chord of each tuplet of `voice`, given each chord's <tuplet> elements. */
export function applyTuplets(voice: Voice, tupletElements: ReadonlyMap<Chord, XmlElement[]>): void {
  if (!voice.chords.some((chord) => chord.tupletRatio)) return
  const chords = voice.chords.filter((chord) => chord.grace === undefined)
  const markedRanges = findMarkedRanges(chords, tupletElements)
  const depths = chords.map(() => 0)
  for (const { firstIndex, lastIndex } of markedRanges) {
    for (let chordIndex = firstIndex; chordIndex <= lastIndex; chordIndex++) depths[chordIndex]++
  }

  // Ranges come outermost first, so each finds the product of its enclosing ratios here.
  const enclosures = chords.map(() => ({ ratio: UNIT_RATIO, depth: 0 }))
  for (const range of [...markedRanges, ...findUnmarkedRanges(chords, depths)]) {
    const { firstIndex, lastIndex } = range
    const outer = enclosures[firstIndex]
    const directChord = chords
      .slice(firstIndex, lastIndex + 1)
      .find((_, offset) => depths[firstIndex + offset] <= outer.depth + 1)
    const ratio = getLevelRatio(
      directChord?.tupletRatio,
      outer.ratio,
      readPrintedRatio(range.startElement)
    )
    const totalRatio = {
      actual: outer.ratio.actual * ratio.actual,
      normal: outer.ratio.normal * ratio.normal,
    }
    enclosures.fill({ ratio: totalRatio, depth: outer.depth + 1 }, firstIndex, lastIndex + 1)
    if (ratio.actual === ratio.normal) continue
    chords[firstIndex].tuplets = [...(chords[firstIndex].tuplets ?? []), createTuplet(range, ratio)]
  }
}

/** A tuplet without a stop ends before the next plain note, or at the barline. */
function findMarkedRanges(
  chords: readonly Chord[],
  tupletElements: ReadonlyMap<Chord, XmlElement[]>
): TupletRange[] {
  const ranges: TupletRange[] = []
  const openRanges = new Map<number, TupletRange>()
  chords.forEach((chord, chordIndex) => {
    if (chord.tupletRatio === undefined) return openRanges.clear()
    for (const element of tupletElements.get(chord) ?? []) {
      const tupletNumber = readSpanNumber(element)
      const openRange = openRanges.get(tupletNumber)
      if (element.attributes.type === "stop") {
        if (openRange !== undefined) openRange.lastIndex = chordIndex
        openRanges.delete(tupletNumber)
      } else if (openRange?.firstIndex !== chordIndex) {
        const range = { firstIndex: chordIndex, lastIndex: chordIndex, startElement: element }
        ranges.push(range)
        openRanges.set(tupletNumber, range)
      }
    }
    for (const range of openRanges.values()) range.lastIndex = chordIndex
  })
  return ranges.sort(
    (left, right) => left.firstIndex - right.firstIndex || right.lastIndex - left.lastIndex
  )
}

/** Groups the remaining tuplet notes: a group is complete once it fills `normal` plain note values. */
function findUnmarkedRanges(chords: readonly Chord[], depths: readonly number[]): TupletRange[] {
  const ranges: TupletRange[] = []
  for (let firstIndex = 0; firstIndex < chords.length; firstIndex++) {
    const ratio = chords[firstIndex].tupletRatio
    if (ratio === undefined || depths[firstIndex] > 0) continue
    let totalBeats = ZERO
    let shortestValueBeats = Infinity
    let nextIndex = firstIndex
    while (depths[nextIndex] === 0 && chords[nextIndex].tupletRatio?.actual === ratio.actual) {
      const chord = chords[nextIndex++]
      totalBeats = addFractions(totalBeats, chord.durationBeats)
      shortestValueBeats = Math.min(shortestValueBeats, toNumber(getNoteValueBeats(chord.value, 0)))
      const unitBeats = toNumber(totalBeats) / ratio.normal
      if (unitBeats >= shortestValueBeats && Number.isInteger(Math.log2(unitBeats))) break
    }
    ranges.push({ firstIndex, lastIndex: nextIndex - 1 })
    firstIndex = nextIndex - 1
  }
  return ranges
}

/** Returns one level's own ratio. `totalRatio` is that of a chord that no inner tuplet covers. */
function getLevelRatio(
  totalRatio: TupletRatio | undefined,
  outerRatio: TupletRatio,
  printedRatio: TupletRatio | undefined
): TupletRatio {
  if (totalRatio === undefined) return printedRatio ?? TRIPLET_RATIO
  const quotient = createFraction(
    totalRatio.actual * outerRatio.normal,
    totalRatio.normal * outerRatio.actual
  )
  if (printedRatio && printedRatio.actual * quotient.den === printedRatio.normal * quotient.num)
    return printedRatio
  // 6:4 stays 6:4 wherever the division is exact.
  const actual = totalRatio.actual / outerRatio.actual
  const normal = totalRatio.normal / outerRatio.normal
  return Number.isInteger(actual) && Number.isInteger(normal)
    ? { actual, normal }
    : { actual: quotient.num, normal: quotient.den }
}

function readPrintedRatio(element: XmlElement | undefined): TupletRatio | undefined {
  const [actual, normal] = ["tuplet-actual", "tuplet-normal"].map((name) =>
    parseInteger(getChildText(findChild(element, name), "tuplet-number"), 1, MAX_TUPLET_NUMBER)
  )
  return actual === undefined || normal === undefined ? undefined : { actual, normal }
}

function createTuplet(
  { firstIndex, lastIndex, startElement }: TupletRange,
  ratio: TupletRatio
): Tuplet {
  const bracket = startElement?.attributes.bracket
  return {
    ...ratio,
    chordCount: lastIndex - firstIndex + 1,
    label: parseEnum(startElement?.attributes["show-number"], LABELS) ?? "actual",
    hasBracket: bracket === undefined ? undefined : bracket === "yes",
    placement: startElement && readPlacement(startElement),
  }
}
