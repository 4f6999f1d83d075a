import type { Direction } from "@/music/notation/direction"

import type { PartSource } from "../types"
import { ABOVE, BELOW, convertPlacementToSide, type Side } from "../units"
import type { ChordPlan } from "./types"

export function isVocalStaff(part: PartSource, chords: readonly ChordPlan[]): boolean {
  return part.instrument === "voice" || chords.some(({ chord }) => chord.lyrics)
}

/** On a vocal staff, expression marks go above, as the lyrics are below. */
export function getDirectionSide(direction: Direction, isVocal = false): Side {
  const writtenSide = isVocal ? ABOVE : convertPlacementToSide(direction.placement)
  switch (direction.kind) {
    case "chord-symbol":
      return ABOVE
    case "pedal":
      return BELOW
    case "octave-shift":
      return direction.octaveCount > 0 ? ABOVE : BELOW
    case "dynamic":
    case "hairpin":
      return writtenSide ?? BELOW
    default:
      return writtenSide ?? ABOVE
  }
}
