import type { Chord, Note } from "@/music/notation/chord"
import { convertPitchToMidi } from "@/music/notation/pitch"

import { STAFF_SPACE } from "../units"
import type { DrawnChord, SystemFrame } from "./types"

const HEAD_GAP = 3
/** Tilts the line between heads on one staff line, or between frets on one string. */
const MIN_HALF_RISE = 3

/** Reads the score rather than the frame, as the next chord can be in the next system. */
function findNextChord({ plan, measure }: DrawnChord): Chord | undefined {
  const chords = [measure.firstMeasureIndex, measure.firstMeasureIndex + 1].flatMap((index) => {
    const voices = plan.staff.part.measures.at(index)?.voices
    return voices?.find((voice) => voice.id === plan.voiceId)?.chords ?? []
  })
  return chords.at(chords.indexOf((plan.stemOwner ?? plan).chord) + 1)
}

function findDrawnHead(
  frame: SystemFrame,
  note: Note
): { chord: DrawnChord; y: number } | undefined {
  for (const chord of frame.chords.values()) {
    const head = chord.plan.heads.find((candidate) => candidate.note === note)
    if (head) return { chord, y: head.y }
  }
  return undefined
}

/** Draws the glissandos and slides that start on `chord`. Needs the staves stacked. */
export function drawGlissandos(frame: SystemFrame, chord: DrawnChord): void {
  const { plan, canvas, measure } = chord
  const startHeads = plan.heads.filter(({ note }) => note.hasGlissandoStart)
  if (startHeads.length === 0) return
  const endNotes = (findNextChord(chord)?.notes ?? [])
    .filter((note) => note.hasGlissandoStop)
    .sort((first, second) => convertPitchToMidi(second.pitch) - convertPitchToMidi(first.pitch))

  startHeads.slice(0, endNotes.length).forEach(({ note, y }, index) => {
    const endNote = endNotes[index]
    const slopeSign = Math.sign(convertPitchToMidi(note.pitch) - convertPitchToMidi(endNote.pitch))
    const end = findDrawnHead(frame, endNote)
    const endX = end ? end.chord.left : measure.contentRight
    const endY = end ? end.y + end.chord.canvas.top - canvas.top : y + slopeSign * STAFF_SPACE
    const tiltY = endY === y ? slopeSign * MIN_HALF_RISE : 0
    canvas.drawLine(
      { x: chord.right + HEAD_GAP, y: y - tiltY },
      { x: endX - HEAD_GAP, y: endY + tiltY }
    )
  })
}
