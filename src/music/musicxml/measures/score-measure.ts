import { uniqBy } from "es-toolkit/array"

import { compareFractions, getMaxFraction, ZERO } from "../../notation/fraction"
import type { NavigationMark, ScoreMeasure, TempoMark } from "../../notation/notation"
import { getFullMeasureBeats } from "../../notation/time-signature"
import { DEFAULT_TIME_SIGNATURE, type MeasureMarks } from "./reader-state"

/** Combines what the parts say about one measure. Where they disagree, the upper part wins. */
export function mergeMeasureMarks(partMarks: readonly MeasureMarks[]): MeasureMarks {
  const findFirst = <Key extends keyof MeasureMarks>(key: Key): MeasureMarks[Key] | undefined =>
    partMarks.find((marks) => marks[key] !== undefined)?.[key]
  return {
    durationBeats: partMarks.map((marks) => marks.durationBeats).reduce(getMaxFraction, ZERO),
    timeSignature: findFirst("timeSignature"),
    barline: findFirst("barline"),
    hasBarlineFermata: findFirst("hasBarlineFermata"),
    hasRepeatStart: findFirst("hasRepeatStart"),
    repeatPlayCount: findFirst("repeatPlayCount"),
    endingStart: findFirst("endingStart"),
    endingStop: findFirst("endingStop"),
    rehearsalMark: findFirst("rehearsalMark"),
    tempoMarks: mergeTempoMarks(partMarks.flatMap((marks) => marks.tempoMarks)),
    navigationMarks: mergeNavigationMarks(partMarks.flatMap((marks) => marks.navigationMarks)),
  }
}

export function createScoreMeasure(
  number: string,
  marks: MeasureMarks,
  previous: ScoreMeasure | undefined
): ScoreMeasure {
  const timeSignature = marks.timeSignature ?? previous?.timeSignature ?? DEFAULT_TIME_SIGNATURE
  const tempoMarks: TempoMark[] = marks.tempoMarks.map(({ offsetBeats, bpm, text, metronome }) => ({
    offsetBeats,
    bpm,
    text,
    metronome,
  }))
  return {
    number,
    durationBeats:
      marks.durationBeats.num > 0 ? marks.durationBeats : getFullMeasureBeats(timeSignature),
    timeSignature,
    barline: marks.barline,
    hasBarlineFermata: marks.hasBarlineFermata,
    hasRepeatStart: marks.hasRepeatStart,
    repeatPlayCount: marks.repeatPlayCount,
    rehearsalMark: marks.rehearsalMark,
    tempoMarks: tempoMarks.length > 0 ? tempoMarks : undefined,
    navigationMarks: marks.navigationMarks.length > 0 ? marks.navigationMarks : undefined,
  }
}

/** Joins the marks that share an offset into one. */
function mergeTempoMarks(marks: MeasureMarks["tempoMarks"]): MeasureMarks["tempoMarks"] {
  const mergedMarks: MeasureMarks["tempoMarks"] = []
  for (const mark of marks.sort((left, right) =>
    compareFractions(left.offsetBeats, right.offsetBeats)
  )) {
    const merged = mergedMarks.at(-1)
    if (merged === undefined || compareFractions(merged.offsetBeats, mark.offsetBeats) !== 0) {
      mergedMarks.push({ ...mark })
      continue
    }
    if (merged.bpm === undefined || (mark.isFromSound && !merged.isFromSound)) {
      merged.bpm = mark.bpm
      merged.isFromSound = mark.isFromSound
    }
    merged.text = joinTempoWords(merged.text, mark.text)
    merged.metronome ??= mark.metronome
  }
  return mergedMarks
}

/** Every part repeats the same words, but "Menuetto" and "Allegro" can also share an offset. */
function joinTempoWords(first = "", second = ""): string | undefined {
  if (first.toLowerCase().includes(second.toLowerCase())) return first || undefined
  return second.toLowerCase().includes(first.toLowerCase()) ? second : `${first} ${second}`
}

/** Keeps one mark of each kind, because its words, its sign and its <sound> can come separately. */
function mergeNavigationMarks(marks: readonly NavigationMark[]): NavigationMark[] {
  const hasToCoda = marks.some(({ kind }) => kind === "to-coda")
  const isToCodaSign = ({ kind, label }: NavigationMark): boolean =>
    hasToCoda && kind === "coda" && label === undefined
  return uniqBy(
    marks.filter((mark) => !isToCodaSign(mark)),
    ({ kind }) => kind
  ).map(({ kind }) => ({
    kind,
    label: marks.find((mark) => mark.kind === kind && mark.label !== undefined)?.label,
    text: marks.find((mark) => mark.kind === kind && mark.text !== undefined)?.text,
  }))
}
