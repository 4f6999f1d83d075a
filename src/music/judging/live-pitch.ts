import type { RecentInput } from "../detection/input-analyzer"
import { createPitchFollower } from "../detection/pitch-follower"
import { convertFrequencyToMidi } from "../notation/pitch"
import type { ExpectedNote } from "./expected-note"

const UPDATE_INTERVAL_MS = 60
/** C3. One frame is too short to separate the harmonics of a lower note. */
const MIN_FRAME_PITCH = 48
const LOW_PART_WINDOW_MS = 92

/** Returns the judge's getLivePitch, which does its work when called and at a bounded rate. */
export function createLivePitchReader(
  input: RecentInput,
  notes: readonly ExpectedNote[],
  a4Hz: number
): () => number | null {
  const followPitch = createPitchFollower()
  const isLowPart = notes.some((note) => note.pitches.some((pitch) => pitch < MIN_FRAME_PITCH))
  const intervalMs = isLowPart ? LOW_PART_WINDOW_MS : UPDATE_INTERVAL_MS
  let updateTimeMs = -Infinity
  let livePitch: number | null = null

  return () => {
    const timeMs = input.getEndTimeMs()
    if (timeMs <= updateTimeMs + intervalMs) return livePitch
    const frequencyHz = followPitch(
      isLowPart
        ? input.getSpectrum(timeMs - LOW_PART_WINDOW_MS, LOW_PART_WINDOW_MS)
        : input.getFrameSpectrum()
    )
    updateTimeMs = timeMs
    livePitch = frequencyHz === null ? null : convertFrequencyToMidi(frequencyHz, a4Hz)
    return livePitch
  }
}
