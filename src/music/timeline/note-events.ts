import type { Chord } from "../notation/chord"
import { getMaxFraction, subtractFractions } from "../notation/fraction"
import type { Part } from "../notation/notation"
import { listOnsets, type Onset } from "./attacks"
import type { NoteEvent, Timeline } from "./types"

/** Returns the judged attacks of `part` in playback order. Grace and cue notes are not judged. */
export function deriveNoteEvents(timeline: Timeline, part: Part): NoteEvent[] {
  return listOnsets(timeline, part)
    .filter((onset) => onset.attacks.length > 0)
    .map((onset) => createNoteEvent(part.id, onset))
}

function createNoteEvent(partId: string, { onsetBeats, measureIndex, attacks }: Onset): NoteEvent {
  const { chord } = attacks[0].source
  const endBeats = attacks.reduce(
    (latest, attack) => getMaxFraction(latest, attack.endBeats),
    onsetBeats
  )
  const pitchedNotes = attacks
    .map((attack) => attack.source)
    .filter(({ note }) => note.percussionKey === undefined)
    .sort((left, right) => left.midiPitch - right.midiPitch)
  return {
    partId,
    measureIndex,
    offsetBeats: chord.offsetBeats,
    onsetBeats,
    durationBeats: subtractFractions(endBeats, onsetBeats),
    pitches: pitchedNotes.map(({ midiPitch }) => midiPitch),
    writtenNotes: pitchedNotes.map(({ note }) => ({
      pitch: note.pitch,
      stringNumber: note.stringNumber,
      fret: note.fret,
      fingering: note.fingering,
    })),
    tupletRatio: chord.tupletRatio,
    isTrill: attacks.some(({ source }) => hasTrill(source.chord)) || undefined,
  }
}

function hasTrill({ tremolo, marks = [] }: Chord): boolean {
  return tremolo !== undefined || marks.some(({ kind }) => kind === "trill-mark")
}
