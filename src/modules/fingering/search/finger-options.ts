import { clamp } from "es-toolkit/math"

import { SEMITONES_PER_STEP } from "../hand-frames"
import { getStopDistance } from "../instruments"
import { getStepIndex } from "../spelling"
import type { Finger, HandFrame, Stop, StringInstrument } from "../types"

/** Makes an open string the first choice. */
const STOPPED_NOTE_COST = 0.1
const OVERREACH_COST = 2
/** For each semitone above LOW_REGISTER_SEMITONES and each string below the first. */
const HIGH_ON_LOW_STRING_COST = 0.04
const LOW_REGISTER_SEMITONES = 7

export interface FingerOption {
  finger: Finger
  cost: number
}

/** The fingers that can press one stop, for each frame that reaches it. */
type FrameOptions = Map<HandFrame, FingerOption[]>
export type FingerOptionLookup = (stop: Stop) => FrameOptions

function getHandOffset({ handUnit, strings }: StringInstrument, stop: Stop): number {
  if (handUnit === "semitone") return stop.semitones
  const writtenSteps = getStepIndex(stop.note.pitch) - getStepIndex(strings[stop.stringIndex])
  // However remote the spelling, the finger is a neighbour of the one that lies nearest.
  const nearestSteps = Math.round(stop.semitones / SEMITONES_PER_STEP)
  return clamp(writtenSteps, nearestSteps - 1, nearestSteps + 1)
}

function listFrameOptions(instrument: StringInstrument, stop: Stop, offset: number): FrameOptions {
  const higherStringCount = instrument.strings.length - 1 - stop.stringIndex
  const highSemitones = Math.max(0, stop.semitones - LOW_REGISTER_SEMITONES)
  const stopCost = STOPPED_NOTE_COST + HIGH_ON_LOW_STRING_COST * higherStringCount * highSemitones
  const options: FrameOptions = new Map()
  for (const frame of instrument.frames) {
    const reaches = frame.reaches.filter((reach) => frame.offset + reach.offset === offset)
    if (reaches.length === 0) continue
    const span = getStopDistance(stop.semitones) - getStopDistance(frame.semitones)
    const baseCost = span > instrument.span.relaxed ? stopCost + OVERREACH_COST : stopCost
    options.set(
      frame,
      reaches.map(({ finger, cost }) => ({ finger, cost: baseCost + cost }))
    )
  }
  return options
}

/** Returns a cached lookup for stops that are not open strings. */
export function createFingerOptionLookup(instrument: StringInstrument): FingerOptionLookup {
  const cache = new Map<string, FrameOptions>()
  return (stop) => {
    const offset = getHandOffset(instrument, stop)
    const key = `${stop.stringIndex},${stop.semitones},${offset}`
    const options = cache.get(key) ?? listFrameOptions(instrument, stop, offset)
    cache.set(key, options)
    return options
  }
}
