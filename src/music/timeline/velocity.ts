import { clamp } from "es-toolkit/math"

import type { Direction } from "../notation/direction"
import { toNumber } from "../notation/fraction"
import { findIntervalIndex } from "./interval-search"
import type { PlayedDirection } from "./played-directions"

export const MEZZO_FORTE_VELOCITY = 80
const MIN_VELOCITY = 20
const MAX_VELOCITY = 127
/** The distance between neighbouring dynamics, and the range of a hairpin that leads to none. */
const DYNAMIC_STEP = 16
const SFORZANDO_BOOST = 24
/** A dynamic this soon after a hairpin is its target level. */
const MAX_TARGET_GAP_BEATS = 2
/** "cresc." and "dim." last until the next dynamic, or this long. */
const MAX_WORDS_RAMP_BEATS = 16

interface Ramp {
  startBeats: number
  endBeats: number
  startVelocity: number
  endVelocity: number
}

/** A part's loudness over time. */
export interface VelocityCurve {
  /** Sorted. A ramp's `endVelocity` holds until the next ramp starts. */
  ramps: Ramp[]
  /** The velocity of single onsets under sf, fp and the like, by their position in beats. */
  accents: Map<number, number>
}

export function buildVelocityCurve(directions: readonly PlayedDirection[]): VelocityCurve {
  const curve: VelocityCurve = { ramps: [createLevel(0, MEZZO_FORTE_VELOCITY)], accents: new Map() }
  const levels = directions.flatMap(({ direction, startBeats }) => {
    const velocity = getLevelVelocity(direction)
    return velocity === undefined ? [] : [createLevel(toNumber(startBeats), velocity)]
  })
  for (const played of directions) {
    const beats = toNumber(played.startBeats)
    const currentVelocity = getRampVelocity(curve.ramps, beats)
    const levelVelocity = getLevelVelocity(played.direction)
    if (isSforzando(played.direction)) {
      curve.accents.set(
        beats,
        Math.max(currentVelocity + SFORZANDO_BOOST, MEZZO_FORTE_VELOCITY + DYNAMIC_STEP)
      )
    }
    if (levelVelocity !== undefined) curve.ramps.push(createLevel(beats, levelVelocity))
    else if (getSlope(played.direction) !== 0)
      curve.ramps.push(createRamp(played, currentVelocity, levels))
  }
  return curve
}

/** Returns the MIDI velocity of a note at `beats` whose articulation adds `boost`. */
export function getVelocity(
  { ramps, accents }: VelocityCurve,
  beats: number,
  boost: number
): number {
  return clamp(
    Math.round((accents.get(beats) ?? getRampVelocity(ramps, beats)) + boost),
    1,
    MAX_VELOCITY
  )
}

function getRampVelocity(ramps: readonly Ramp[], beats: number): number {
  const ramp = ramps[findIntervalIndex(ramps, ({ startBeats }) => startBeats, beats)]
  if (beats >= ramp.endBeats) return ramp.endVelocity
  const progress = (beats - ramp.startBeats) / (ramp.endBeats - ramp.startBeats)
  return ramp.startVelocity + progress * (ramp.endVelocity - ramp.startVelocity)
}

function createLevel(beats: number, velocity: number): Ramp {
  return { startBeats: beats, endBeats: beats, startVelocity: velocity, endVelocity: velocity }
}

function createRamp(played: PlayedDirection, startVelocity: number, levels: readonly Ramp[]): Ramp {
  const slope = getSlope(played.direction)
  const startBeats = toNumber(played.startBeats)
  const levelIndex = findIntervalIndex(levels, (level) => level.startBeats, startBeats)
  const nextLevel = levels
    .slice(levelIndex, levelIndex + 2)
    .find((level) => level.startBeats > startBeats)
  const writtenEndBeats =
    played.direction.kind === "hairpin"
      ? toNumber(played.endBeats)
      : startBeats + MAX_WORDS_RAMP_BEATS
  const hasTargetLevel =
    nextLevel !== undefined &&
    nextLevel.startBeats <= writtenEndBeats + MAX_TARGET_GAP_BEATS &&
    Math.sign(nextLevel.endVelocity - startVelocity) === slope
  return {
    startBeats,
    endBeats: Math.min(writtenEndBeats, nextLevel?.startBeats ?? Infinity),
    startVelocity,
    endVelocity: hasTargetLevel
      ? nextLevel.endVelocity
      : clamp(startVelocity + slope * DYNAMIC_STEP, MIN_VELOCITY, MAX_VELOCITY),
  }
}

/** Returns the level that a dynamic leaves in force: piano for "fp", and none for "sfz". */
function getLevelVelocity(direction: Direction): number | undefined {
  if (direction.kind !== "dynamic") return undefined
  const { text } = direction
  if (text === "mf") return MEZZO_FORTE_VELOCITY
  if (text === "mp") return MEZZO_FORTE_VELOCITY - DYNAMIC_STEP
  if (/^f+$/.test(text))
    return Math.min(MEZZO_FORTE_VELOCITY + DYNAMIC_STEP * text.length, MAX_VELOCITY)
  const pianoCount = /p+$/.exec(text)?.[0].length
  return pianoCount === undefined
    ? undefined
    : Math.max(MEZZO_FORTE_VELOCITY - DYNAMIC_STEP * (pianoCount + 1), MIN_VELOCITY)
}

function isSforzando(direction: Direction): boolean {
  return direction.kind === "dynamic" && /^([sr]f|f+[pz])/.test(direction.text)
}

function getSlope(direction: Direction): -1 | 0 | 1 {
  if (direction.kind === "hairpin") return direction.type === "crescendo" ? 1 : -1
  if (direction.kind !== "words") return 0
  if (/\b(dim\b|dimin|decresc)/i.test(direction.text)) return -1
  return /\bcresc/i.test(direction.text) ? 1 : 0
}
