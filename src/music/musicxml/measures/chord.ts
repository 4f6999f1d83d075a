import type { Chord, Note } from "../../notation/chord"
import { addFractions, compareFractions, subtractFractions, ZERO } from "../../notation/fraction"
import type { Voice } from "../../notation/notation"
import { getFullMeasureBeats } from "../../notation/time-signature"
import { ImportError } from "../import-error"
import { findChild, findChildren, getChildText, type XmlElement } from "../xml"
import { readChordChild, readChordNotation } from "./chord-marks"
import { isPrinted, readStaffIndex } from "./common-attributes"
import { advanceCursor, moveCursor } from "./cursor"
import { readNoteDuration } from "./duration"
import { readNote, readPitch } from "./note"
import type { MeasureState } from "./reader-state"

const MAX_VOICE_COUNT = 128

/** Reads a <note>, which starts a chord or rest, or joins the previous chord. */
export function readNoteElement(element: XmlElement, state: MeasureState): void {
  const notations = findChildren(element, "notations").flatMap(({ children }) => children)
  const note = readNote(element, notations, state.partState)
  const staffIndex = readStaffIndex(element, state.partState)
  const chord =
    (findChild(element, "chord") && state.lastChord) ?? startChord(element, staffIndex, state)
  if (note === undefined) readRest(element, chord)
  else addNote(chord, note, element, staffIndex, state)
  for (const child of element.children) readChordChild(child, chord)
  for (const notation of notations) readChordNotation(notation, chord, state)
}

function startChord(element: XmlElement, staffIndex: number, state: MeasureState): Chord {
  const voiceId = getChildText(element, "voice") || "1"
  if (isBackupMissing(voiceId, state))
    moveCursor(state.cursor, subtractFractions(ZERO, state.cursor.exactBeats))
  const grace = findChild(element, "grace")
  const duration = readNoteDuration(element, state.partState.divisions, grace !== undefined)
  const chord: Chord = {
    offsetBeats: state.cursor.exactBeats,
    durationBeats: duration.exactBeats,
    staffIndex,
    value: duration.value,
    dotCount: duration.dotCount,
    notes: [],
  }
  if (duration.exactBeats.num === 0)
    chord.grace = grace?.attributes.slash === "yes" ? "acciaccatura" : "appoggiatura"
  if (duration.tupletRatio) chord.tupletRatio = duration.tupletRatio
  if (!isPrinted(element)) chord.isHidden = true
  if (findChild(element, "cue")) chord.isCue = true

  const isEmptyRest = chord.grace !== undefined && findChild(element, "rest") !== undefined
  if (!isEmptyRest) appendToVoice(state.voices, voiceId, chord)
  advanceCursor(state.cursor, duration.exactBeats, duration.statedBeats)
  state.lastChord = chord
  return chord
}

/** Whether a new voice directly follows a note that has filled the measure. */
function isBackupMissing(
  voiceId: string,
  { voices, lastChord, cursor, partState }: MeasureState
): boolean {
  if (lastChord === undefined || voices.some(({ id }) => id === voiceId)) return false
  const lastEndBeats = addFractions(lastChord.offsetBeats, lastChord.durationBeats)
  return (
    partState.timeSignature.symbol !== "hidden" &&
    compareFractions(lastEndBeats, cursor.exactBeats) === 0 &&
    compareFractions(lastEndBeats, getFullMeasureBeats(partState.timeSignature)) === 0
  )
}

/** Files that omit or reuse <voice> overlap their chords; those move to a voice of their own. */
function appendToVoice(voices: Voice[], voiceId: string, chord: Chord): void {
  const voice = voices.find(({ id }) => id === voiceId)
  if (voice === undefined) {
    if (voices.length === MAX_VOICE_COUNT)
      throw new ImportError("invalid_musicxml", `a measure has over ${MAX_VOICE_COUNT} voices`)
    voices.push({ id: voiceId, chords: [chord] })
    return
  }
  const previous = voice.chords[voice.chords.length - 1]
  const previousEndBeats = addFractions(previous.offsetBeats, previous.durationBeats)
  if (compareFractions(previousEndBeats, chord.offsetBeats) <= 0) voice.chords.push(chord)
  else appendToVoice(voices, `${voiceId}+`, chord)
}

function readRest(element: XmlElement, chord: Chord): void {
  const rest = findChild(element, "rest")
  if (rest === undefined || chord.notes.length > 0) return
  if (rest.attributes.measure === "yes") chord.isMeasureRest = true
  if (rest.children.length > 0) chord.restPosition = readPitch(rest, "display-")
}

function addNote(
  chord: Chord,
  note: Note,
  element: XmlElement,
  staffIndex: number,
  state: MeasureState
): void {
  if (staffIndex !== chord.staffIndex) note.staffIndex = staffIndex
  const { transposeSemitones } = state.partState.staves[staffIndex]
  if (transposeSemitones !== state.startStaves[staffIndex].transposeSemitones)
    note.transposeSemitones = transposeSemitones

  // A chord is hidden, or a cue, only while all of its notes are.
  if (chord.isCue && !note.isCue) chord.isCue = undefined
  if (!isPrinted(element)) note.notehead = "none"
  else if (chord.isHidden) chord.isHidden = undefined
  chord.notes.push(note)
}
