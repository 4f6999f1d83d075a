import { deriveNoteEvents } from "@/music/timeline/note-events"
import { buildTimeline } from "@/music/timeline/timeline"
import { buildNotation } from "@dev/fixtures/musicxml"

import type { ChartInstrument } from "../instruments"
import { createPartFingering, type PartFingering } from "../part-fingering"

export const GUITAR_CLEF =
  "<attributes><clef><sign>G</sign><line>2</line><clef-octave-change>-1</clef-octave-change></clef></attributes>"

/** Fingers one fixture measure of a part named `partName`. */
export async function fingerMeasure(
  instrument: ChartInstrument,
  measure: string,
  partName: string = instrument
) {
  const notation = await buildNotation({ parts: [{ name: partName, measures: [measure] }] })
  const [part] = notation.parts
  return createPartFingering(part, deriveNoteEvents(buildTimeline(notation), part), instrument)
}

/** Fingers sounding pitches such as "G3 A3 C4+E4" as quarter notes. */
export function fingerNotes(instrument: ChartInstrument, names: string) {
  const clef = instrument === "guitar" ? GUITAR_CLEF : ""
  return fingerMeasure(instrument, clef + names.replace(/\S+/g, "$&:1"))
}

/** Returns fingers grouped by string, such as "G:0123 D:01". */
export function formatMelody({ instrument, fingerings }: PartFingering) {
  const stops = fingerings.flatMap((fingering) => fingering.stops)
  return stops
    .map(({ stringIndex, finger }, index) =>
      stringIndex === stops[index - 1]?.stringIndex
        ? finger
        : ` ${instrument.strings[stringIndex].step}:${finger}`
    )
    .join("")
    .trim()
}

/** Returns each chord as frets and fingers by string, such as "x32010/x32010". */
export function formatChords({ instrument, fingerings }: PartFingering) {
  return fingerings.map(({ stops }) => {
    const stopsByString = instrument.strings.map((_, index) =>
      stops.find((stop) => stop.stringIndex === index)
    )
    const frets = stopsByString.map((stop) => stop?.semitones ?? "x")
    const fingers = stopsByString.map((stop) => stop?.finger ?? "x")
    return `${frets.join("")}/${fingers.join("")}`
  })
}
