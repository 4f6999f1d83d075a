import { compareFractions } from "../notation/fraction"
import type { Part } from "../notation/notation"
import { type Attack, generateOnsets } from "./attacks"
import type { Timeline } from "./types"

const MAX_MELODIC_POLYPHONY_RATIO = 0.1

interface PartStatistics {
  /** Over a tenth of the part's onsets are chords, or start while another voice sounds. */
  isChordal: boolean
  /** The number of NoteEvents. */
  noteCount: number
}

/** Awaits `runCheckpoint` after each onset, so that a long part does not block the JS thread. */
export async function calculatePartStatistics(
  timeline: Timeline,
  part: Part,
  runCheckpoint?: () => Promise<void>
): Promise<PartStatistics> {
  let noteCount = 0
  let polyphonicCount = 0
  let soundingAttacks: Attack[] = []
  for (const { onsetBeats, attacks } of generateOnsets(timeline, part)) {
    if (attacks.length === 0) continue
    const heldAttacks = soundingAttacks.filter(
      ({ endBeats }) => compareFractions(endBeats, onsetBeats) > 0
    )
    soundingAttacks = [...heldAttacks, ...attacks]
    noteCount++
    if (soundingAttacks.length > 1) polyphonicCount++
    await runCheckpoint?.()
  }
  return { isChordal: polyphonicCount > MAX_MELODIC_POLYPHONY_RATIO * noteCount, noteCount }
}
