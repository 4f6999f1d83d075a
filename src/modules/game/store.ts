import { createStore, type StoreApi } from "zustand/vanilla"

import { createEmitter, type Unsubscribe } from "@/lib/emitter"
import { getSettingsStore } from "@/modules/settings/store"
import type { PlaybackFailure, TransportStopReason } from "@/playback/transport-types"
import type { OutputType } from "@/services/audio-route"
import type { MicrophoneBuffer } from "@/services/microphone"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

import { getOutcomeStore } from "./outcome-store"
import type { RunPlan } from "./run-plan"
import { createRunSegment, type RunSegment } from "./run-segment"
import {
  applyOutput,
  createRun,
  finishRun,
  isRunActive,
  pauseRun,
  prepareEntry,
  type Run,
} from "./run-state"

export interface Game {
  run?: Run
  /**
   * Opens a ready run. The returned function abandons it, which stores nothing. A run that is still
   * open on a covered screen is paused until then.
   */
  openRun: (plan: RunPlan) => Unsubscribe
  /** Starts or resumes with a count-in. */
  play: () => void
  pause: () => void
  restart: () => void
  /** Counts in to `plan.measures[runMeasureIndex]`, or finishes when that is past the end. */
  skipToMeasure: (runMeasureIndex: number) => void
  /** Ends the run with the notes judged so far. */
  finish: () => void
  processBuffer: (buffer: MicrophoneBuffer) => void
  /** Reports the fractional MIDI pitch of each buffer while playing, or null when it has none. */
  subscribeToPitch: (listener: (pitch: number | null) => void) => Unsubscribe
  /** The run time that the audio clock has reached, or undefined unless playing. */
  getTimeMs: () => number | undefined
  /** The run position `delayMs` ago. It is not state: a cursor samples it. */
  getPositionBeats: (delayMs: number) => number
}

function createGameStore(services: Services): StoreApi<Game> {
  const pitches = createEmitter<number | null>()
  let segment: RunSegment | undefined
  let coveredRuns: Run[] = []

  const getRun = (): Run | undefined => store.getState().run
  const getPlayingSegment = (): RunSegment | undefined =>
    getRun()?.phase === "playing" ? segment : undefined

  function updateRun(update: (run: Run) => Run): void {
    store.setState(({ run }) => ({ run: run && update(run) }))
  }

  function stopSegment(): void {
    segment?.stop()
    segment = undefined
    pitches.emit(null)
  }

  function getPositionBeats(delayMs: number): number {
    const playingBeats = getPlayingSegment()?.getPositionBeats(delayMs) ?? -Infinity
    return Math.max(playingBeats, getRun()?.stoppedBeats ?? 0)
  }

  function applyOutputType(run: Run, outputType: OutputType): Run {
    const { audioLatencyMs } = getSettingsStore(services).getState()
    return applyOutput(run, outputType, audioLatencyMs[outputType] !== undefined)
  }

  async function startSegment(preparedRun: Run): Promise<void> {
    stopSegment()
    store.setState({ run: preparedRun })
    const outputType = await services.audioRoute.getOutputType()
    if (getRun() !== preparedRun) return
    const run = applyOutputType(preparedRun, outputType)
    store.setState({ run })
    if (run.phase === "calibrating") return
    segment = createRunSegment(services, {
      run,
      outputType,
      onJudgments: (newJudgments) =>
        updateRun((current) => ({ ...current, judgments: current.judgments.concat(newJudgments) })),
      onStop: handleSegmentStop,
    })
    if (await segment.start()) updateRun((current) => ({ ...current, phase: "playing" }))
  }

  function pauseGame(failure?: PlaybackFailure): void {
    updateRun((run) => (isRunActive(run) ? pauseRun(run, getPositionBeats(0), failure) : run))
    stopSegment()
  }

  function finishGame(): void {
    const run = getRun()
    if (run === undefined || run.phase === "finished") return
    const finishedRun = finishRun(run, getPositionBeats(0))
    stopSegment()
    const resultId = getOutcomeStore(services).getState().recordRun(finishedRun)
    store.setState({ run: { ...finishedRun, resultId } })
  }

  function handleSegmentStop(reason: TransportStopReason): void {
    if (reason === "ended") finishGame()
    else if (reason === "sample_unavailable" || reason === "output_unavailable") pauseGame(reason)
    else pauseGame()
  }

  /** Other headphones have another latency, which the count-in after a pause picks up. */
  function handleRouteChange(outputType: OutputType): void {
    if (segment === undefined) return
    if (outputType === "speaker") {
      segment.switchToSpeaker()
      updateRun((run) => applyOutputType(run, outputType))
    } else {
      pauseGame()
    }
  }

  function openRun(plan: RunPlan): Unsubscribe {
    pauseGame()
    coveredRuns = coveredRuns.concat(getRun() ?? [])
    store.setState({ run: createRun(plan) })
    const unsubscribe = services.audioRoute.subscribe((outputType) => handleRouteChange(outputType))
    return () => {
      unsubscribe()
      coveredRuns = coveredRuns.filter((run) => run.plan !== plan)
      if (getRun()?.plan !== plan) return
      stopSegment()
      store.setState({ run: coveredRuns.pop() })
    }
  }

  const store: StoreApi<Game> = createStore<Game>(() => ({
    openRun,
    play: () => {
      const run = getRun()
      if (run === undefined || isRunActive(run) || run.phase === "finished") return
      void startSegment(prepareEntry(run))
    },
    restart: () => {
      const run = getRun()
      if (run !== undefined) void startSegment(prepareEntry(createRun(run.plan)))
    },
    skipToMeasure: (runMeasureIndex) => {
      const measure = getRun()?.plan.measures.at(runMeasureIndex)
      getPlayingSegment()?.flushJudgments(measure?.startMs ?? Infinity)
      const run = getRun()
      if (run?.phase !== "playing") return
      if (measure === undefined) finishGame()
      else void startSegment(prepareEntry(run, runMeasureIndex))
    },
    pause: () => pauseGame(),
    finish: finishGame,
    processBuffer: (buffer) => {
      getPlayingSegment()?.processBuffer(buffer)
      pitches.emit(getPlayingSegment()?.getLivePitch() ?? null)
    },
    subscribeToPitch: pitches.subscribe,
    getTimeMs: () => getPlayingSegment()?.getTimeMs(),
    getPositionBeats,
  }))
  return store
}

export const getGameStore = defineSingleton(createGameStore)
