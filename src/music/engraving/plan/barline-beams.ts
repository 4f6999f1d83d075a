import { getFlagCount } from "./chords"
import { assignGroupStemSides } from "./stems"
import type { ChordPlan, MeasurePlan } from "./types"

function hasWrittenBeam({ chord, hasStem }: ChordPlan): boolean {
  return (
    chord.beams !== undefined &&
    hasStem &&
    !chord.isHidden &&
    !chord.grace &&
    getFlagCount(chord) > 0
  )
}

/** Whether the file continues the beam of `last` to `next`, which opens the following measure. */
function isBeamContinued(last: ChordPlan, next: ChordPlan): boolean {
  return (
    last.staff.indexInSystem === next.staff.indexInSystem &&
    last.voiceId === next.voiceId &&
    next.offsetBeats === 0 &&
    hasWrittenBeam(next) &&
    next.chord.beams?.[0] !== "begin"
  )
}

function joinBeams(previous: MeasurePlan, following: MeasurePlan): void {
  for (const voice of previous.voices) {
    const last = voice[voice.length - 1]
    if (!hasWrittenBeam(last) || last.chord.beams?.[0] === "end") continue
    const next = following.voices.find(([first]) => isBeamContinued(last, first))?.[0]
    if (next === undefined) continue
    const beam = [...(last.beam ?? [last]), ...(next.beam ?? [next])]
    previous.beams = previous.beams.filter((group) => group !== last.beam)
    following.beams = [beam, ...following.beams.filter((group) => group !== next.beam)]
    for (const plan of beam) plan.beam = beam
    assignGroupStemSides(beam)
  }
}

/** Joins the beams that cross a barline between `plans`, the measures of one system or tile. */
export function joinBeamsAcrossBarlines(plans: readonly MeasurePlan[]): void {
  for (let index = 1; index < plans.length; index++) joinBeams(plans[index - 1], plans[index])
}
