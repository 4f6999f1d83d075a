import { clamp, range } from "es-toolkit/math"

import type { ExpectedNote } from "@/music/judging/expected-note"
import { type Fraction, toNumber } from "@/music/notation/fraction"
import { findIntervalIndex } from "@/music/timeline/interval-search"
import { findPlayedSpan } from "@/music/timeline/played-span"
import { listCountInPulses, listPulses } from "@/music/timeline/pulses"
import { convertBeatsToMs } from "@/music/timeline/tempo-map"
import type { PlayedSpan, Pulse } from "@/music/timeline/types"

import type { RunSetup } from "./run-setup"

const MAX_LOOP_DURATION_MS = 30 * 60_000
const MAX_LOOP_PASS_COUNT = 100
const TOLERANCE_BEATS = 1e-6

export interface RunNote extends ExpectedNote {
  /** Index into `RunSetup.events`. */
  eventIndex: number
  startBeats: number
  endBeats: number
}

export interface RunMeasure {
  /** Index of the written measure. */
  measureIndex: number
  startBeats: number
  startMs: number
  timelineStartBeats: Fraction
}

export interface RunPulse extends Pick<Pulse, "indexInMeasure" | "countInMeasure"> {
  startBeats: number
}

/**
 * What a run plays, with a loop written out pass after pass. Positions are timeline beats plus
 * `passBeats` for each earlier pass, so they never decrease. Times count from the run's start.
 */
export interface RunPlan {
  setup: RunSetup
  span: PlayedSpan
  isLooping: boolean
  passBeats: number
  durationMs: number
  notes: RunNote[]
  /** Never empty. */
  measures: RunMeasure[]
  pulses: RunPulse[]
}

function createRunPulse(pulse: Pulse, offsetBeats: number): RunPulse {
  const { onsetBeats, indexInMeasure, countInMeasure } = pulse
  return { startBeats: toNumber(onsetBeats) + offsetBeats, indexInMeasure, countInMeasure }
}

function buildSinglePass(setup: RunSetup): RunPlan {
  const { timeline, events, bpm, selection } = setup
  const span = findPlayedSpan(timeline, selection.startMeasureIndex ?? 0, selection.endMeasureIndex)
  const spanStartBeats = toNumber(span.startBeats)
  const spanEndBeats = toNumber(span.endBeats)
  const originMs = convertBeatsToMs(timeline.tempoMap, spanStartBeats, bpm)
  const getTimeMs = (beats: number): number =>
    convertBeatsToMs(timeline.tempoMap, beats, bpm) - originMs
  const isInSpan = ({ startBeats }: { startBeats: number }): boolean =>
    startBeats >= spanStartBeats && startBeats < spanEndBeats

  const notes = events.map(({ onsetBeats, durationBeats, pitches, isTrill }, eventIndex) => {
    const startBeats = toNumber(onsetBeats)
    const endBeats = Math.min(startBeats + toNumber(durationBeats), spanEndBeats)
    const onsetMs = getTimeMs(startBeats)
    const durationMs = getTimeMs(endBeats) - onsetMs
    return { eventIndex, startBeats, endBeats, onsetMs, durationMs, pitches, isTrill }
  })
  const measures = timeline.measures.map(({ measureIndex, startBeats }) => ({
    measureIndex,
    startBeats: toNumber(startBeats),
    startMs: getTimeMs(toNumber(startBeats)),
    timelineStartBeats: startBeats,
  }))
  return {
    setup,
    span,
    isLooping: false,
    passBeats: spanEndBeats - spanStartBeats,
    durationMs: getTimeMs(spanEndBeats),
    notes: notes.filter(isInSpan),
    measures: measures.filter(isInSpan),
    pulses: listPulses(timeline)
      .map((pulse) => createRunPulse(pulse, 0))
      .filter(isInSpan),
  }
}

function repeatPass(pass: RunPlan): RunPlan {
  const passCount = clamp(
    Math.floor(MAX_LOOP_DURATION_MS / pass.durationMs),
    2,
    MAX_LOOP_PASS_COUNT
  )
  const offsets = range(passCount).map((passIndex) => ({
    offsetBeats: passIndex * pass.passBeats,
    offsetMs: passIndex * pass.durationMs,
  }))
  return {
    ...pass,
    isLooping: true,
    durationMs: passCount * pass.durationMs,
    notes: offsets.flatMap(({ offsetBeats, offsetMs }) =>
      pass.notes.map((note) => ({
        ...note,
        startBeats: note.startBeats + offsetBeats,
        endBeats: note.endBeats + offsetBeats,
        onsetMs: note.onsetMs + offsetMs,
      }))
    ),
    measures: offsets.flatMap(({ offsetBeats, offsetMs }) =>
      pass.measures.map((measure) => ({
        ...measure,
        startBeats: measure.startBeats + offsetBeats,
        startMs: measure.startMs + offsetMs,
      }))
    ),
    pulses: offsets.flatMap(({ offsetBeats }) =>
      pass.pulses.map((pulse) => ({ ...pulse, startBeats: pulse.startBeats + offsetBeats }))
    ),
  }
}

export function buildRunPlan(setup: RunSetup): RunPlan {
  const pass = buildSinglePass(setup)
  return setup.selection.endMeasureIndex === undefined ? pass : repeatPass(pass)
}

/** Returns the index of the last of `items` that has started at `beats`, or 0. */
export function findIndexAtBeats(items: readonly { startBeats: number }[], beats: number): number {
  return findIntervalIndex(items, (item) => item.startBeats, beats)
}

/** Returns the run position of `measure` minus its timeline position. */
export function getPassOffsetBeats(measure: RunMeasure): number {
  return measure.startBeats - toNumber(measure.timelineStartBeats)
}

export function listRunCountIn({ setup }: RunPlan, measure: RunMeasure): RunPulse[] {
  return listCountInPulses(setup.timeline, measure.timelineStartBeats).map((pulse) =>
    createRunPulse(pulse, getPassOffsetBeats(measure))
  )
}

export function countNotesBefore({ notes }: RunPlan, { startBeats }: RunMeasure): number {
  const limitBeats = startBeats - TOLERANCE_BEATS
  const hasEarlierNote = notes.length > 0 && notes[0].startBeats <= limitBeats
  return hasEarlierNote ? findIndexAtBeats(notes, limitBeats) + 1 : 0
}

/** Counts the consecutive measures, from `plan.measures[runMeasureIndex]`, in which the part rests. */
export function countRestMeasures(plan: RunPlan, runMeasureIndex: number): number {
  const { notes, measures } = plan
  const measure = measures[runMeasureIndex]
  const nextNoteIndex = countNotesBefore(plan, measure)
  const isNoteHeld =
    nextNoteIndex > 0 && notes[nextNoteIndex - 1].endBeats > measure.startBeats + TOLERANCE_BEATS
  if (isNoteHeld) return 0
  const nextNote = notes.at(nextNoteIndex)
  const entryIndex = nextNote ? findIndexAtBeats(measures, nextNote.startBeats) : measures.length
  return entryIndex - runMeasureIndex
}

/** Returns the note that plays an event in the loop pass of `currentNoteIndex`, if the run has it. */
export function findEventNoteIndex(
  { notes }: RunPlan,
  eventIndex: number,
  currentNoteIndex: number
): number | undefined {
  const noteIndex = currentNoteIndex + eventIndex - notes[currentNoteIndex].eventIndex
  return noteIndex >= 0 && notes.at(noteIndex)?.eventIndex === eventIndex ? noteIndex : undefined
}
