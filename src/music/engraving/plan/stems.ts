import { groupBy } from "es-toolkit/array"
import { mean, sumBy } from "es-toolkit/math"

import { ABOVE, BELOW, MIDDLE_LINE_Y, type Side } from "../units"
import { isCrossStaff } from "./beams"
import { getOuterHeadY, isRest } from "./chords"
import { STEP_HEIGHT } from "./staff-geometry"
import type { ChordPlan, StaffPlan } from "./types"

function getWrittenStemSide({ chord, hasStem }: ChordPlan): Side | undefined {
  if (!hasStem || chord.stem === undefined) return undefined
  return chord.stem === "up" ? ABOVE : BELOW
}

/** Returns the side that most written stems of `voice` point to. */
function findPrevailingSide(voice: readonly ChordPlan[]): Side | undefined {
  const balance = sumBy(voice, (plan) => getWrittenStemSide(plan) ?? 0)
  if (balance === 0) return undefined
  return balance < 0 ? ABOVE : BELOW
}

/** Returns NaN for a voice of rests. */
function getMeanHeadY(voice: readonly ChordPlan[]): number {
  return mean(voice.flatMap((plan) => plan.heads.map((head) => head.y)))
}

/** Decides by opposed stems, then by pitch, then by the stems of either voice, then by order. */
function chooseVoiceSide(voice: ChordPlan[], other: ChordPlan[], isFirst: boolean): Side {
  const ownSide = findPrevailingSide(voice)
  const otherSide = findPrevailingSide(other)
  if (ownSide !== undefined && otherSide === -ownSide) return ownSide
  const distance = getMeanHeadY(voice) - getMeanHeadY(other)
  if (Math.abs(distance) >= STEP_HEIGHT) return distance < 0 ? ABOVE : BELOW
  if (ownSide !== otherSide) return ownSide ?? (otherSide === ABOVE ? BELOW : ABOVE)
  return isFirst ? ABOVE : BELOW
}

/** Sets `voiceSide` on the chords during which another voice is present on the staff. */
export function assignVoiceSides({ chords }: StaffPlan): void {
  if (chords.every((plan) => plan.voiceId === chords[0].voiceId)) return
  const voices = Object.values(groupBy(chords, (plan) => `voice ${plan.voiceId}`))
  voices.forEach((voice, voiceIndex) => {
    voices.forEach((other, otherIndex) => {
      if (other === voice) return
      const side = chooseVoiceSide(voice, other, voiceIndex < otherIndex)
      // Beside whole notes, a written stem follows the pitch and says nothing about the voice.
      const hasVoiceStems = other.some((plan) => plan.hasStem)
      const startBeats = other[0].offsetBeats
      const { endBeats } = other[other.length - 1]
      for (const plan of voice) {
        if (plan.offsetBeats < endBeats && plan.endBeats > startBeats) {
          plan.voiceSide ??= hasVoiceStems ? (getWrittenStemSide(plan) ?? side) : side
        }
      }
    })
  })
}

/** The head furthest from the middle line decides, and the stem points towards that line. */
function chooseStemSide(group: readonly ChordPlan[]): Side {
  if (group[0].staff.isTab) return group.find((plan) => plan.voiceSide)?.voiceSide ?? BELOW
  let voiceSide: Side | undefined
  let topY = Infinity
  let bottomY = -Infinity
  for (const plan of group) {
    if (isRest(plan)) continue
    const writtenSide = getWrittenStemSide(plan)
    if (writtenSide !== undefined) return writtenSide
    voiceSide ??= plan.voiceSide
    topY = Math.min(topY, getOuterHeadY(plan, ABOVE))
    bottomY = Math.max(bottomY, getOuterHeadY(plan, BELOW))
  }
  if (voiceSide !== undefined) return voiceSide
  if (group[0].chord.grace || group[0].staff.staff.lineCount === 1) return ABOVE
  return (topY + bottomY) / 2 > MIDDLE_LINE_Y ? ABOVE : BELOW
}

export function assignGroupStemSides(group: readonly ChordPlan[]): void {
  if (!isCrossStaff(group)) {
    const side = chooseStemSide(group)
    for (const plan of group) plan.stemSide = side
    return
  }
  const topStaffIndex = Math.min(...group.map((plan) => plan.staff.indexInPart))
  const firstSide = getWrittenStemSide(group[0])
  const isUniform = group.every((plan) => isRest(plan) || getWrittenStemSide(plan) === firstSide)
  for (const plan of group) {
    const inwardSide = plan.staff.indexInPart === topStaffIndex ? BELOW : ABOVE
    plan.stemSide = isUniform && firstSide !== undefined ? firstSide : inwardSide
  }
}

export function assignStemSides(voice: readonly ChordPlan[]): void {
  voice.forEach((plan, index) => {
    if (plan.beam?.[0] === plan) assignGroupStemSides(plan.beam)
    if (plan.beam !== undefined || isRest(plan)) return
    const isTremoloPair = plan.chord.tremolo?.type === "stop" && index > 0 && !voice[index - 1].beam
    if (isTremoloPair) assignGroupStemSides([voice[index - 1], plan])
    else plan.stemSide = chooseStemSide([plan])
  })
}
