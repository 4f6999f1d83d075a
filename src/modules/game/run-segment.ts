import { getSettingsStore } from "@/modules/settings/store"
import { getTunerSettingsStore } from "@/modules/settings/tuner-settings"
import type { NoteJudgment } from "@/music/judging/judge"
import { toNumber } from "@/music/notation/fraction"
import { getPositionAt, type Playhead } from "@/playback/playhead"
import { createTransport } from "@/playback/transport"
import type { TransportStopReason } from "@/playback/transport-types"
import type { OutputType } from "@/services/audio-route"
import type { MicrophoneBuffer } from "@/services/microphone"
import type { Services } from "@/services/services"

import { createRunJudge } from "./run-judge"
import { getPassOffsetBeats, type RunPlan, type RunMeasure } from "./run-plan"
import type { Run } from "./run-state"

/** Input normally ends a run. The transport ends it this much later when input has stopped. */
const INPUT_TIMEOUT_MS = 2000

interface SegmentOptions {
  run: Run
  outputType: OutputType
  onJudgments: (judgments: NoteJudgment[]) => void
  /** Called when the segment stops by itself. After "ended", every note has been judged. */
  onStop: (reason: TransportStopReason) => void
}

/** The sound and the judging of a run from one count-in to the next pause. */
export interface RunSegment {
  /** Resolves with true once the count-in runs, or false when the segment stopped first. */
  start: () => Promise<boolean>
  stop: () => void
  /** Silences the segment, and judges the remaining notes with the speaker's latency. */
  switchToSpeaker: () => void
  processBuffer: (buffer: MicrophoneBuffer) => void
  /** Decides the notes before the run time `untilMs` from the input so far. */
  flushJudgments: (untilMs: number) => void
  getLivePitch: () => number | null
  /** The two clock readings require a completed start. */
  getTimeMs: () => number
  getPositionBeats: (delayMs: number) => number
}

/** The transport's own position forgets the loop pass when it pauses itself. */
function createPlayhead({ setup, span, isLooping }: RunPlan, entryMeasure: RunMeasure): Playhead {
  const loop = { startBeats: toNumber(span.startBeats), endBeats: toNumber(span.endBeats) }
  return {
    tempoMap: setup.timeline.tempoMap,
    bpm: setup.bpm,
    startBeats: toNumber(entryMeasure.timelineStartBeats),
    startTimeSec: 0,
    loop: isLooping ? loop : undefined,
  }
}

export function createRunSegment(services: Services, options: SegmentOptions): RunSegment {
  const { run, outputType, onJudgments, onStop } = options
  const { plan } = run
  const entryMeasure = plan.measures[run.entryMeasureIndex]
  const playhead = createPlayhead(plan, entryMeasure)
  const firstNoteIndex = run.judgments.length
  let judge = createRunJudge(services, { plan, firstNoteIndex, outputType, onJudgments })
  let inputTimeMs = -Infinity

  const transport = createTransport(services, {
    timeline: plan.setup.timeline,
    loadParts: plan.setup.loadAccompaniment,
    bpm: plan.setup.bpm,
    a4Hz: getTunerSettingsStore(services).getState().a4Hz,
    span: plan.span,
    isLooping: plan.isLooping,
    hasBeatClicks: getSettingsStore(services).getState().beatCue === "woodblock",
    isMuted: outputType === "speaker",
    tailSec: (judge.endTimeMs - plan.durationMs + INPUT_TIMEOUT_MS) / 1000,
    onStop: handleStop,
  })

  function handleStop(reason: TransportStopReason): void {
    if (reason === "ended") judge.flushJudgments(Infinity)
    onStop(reason)
  }

  /** Negative during the count-in. */
  function getElapsedSec(): number {
    return transport.getAudioTimeSec() - transport.getAudioTimeAt(playhead.startBeats)
  }

  const getTimeMs = (): number => entryMeasure.startMs + getElapsedSec() * 1000

  return {
    start: () => transport.play({ startBeats: entryMeasure.timelineStartBeats, hasCountIn: true }),
    stop: transport.pause,
    switchToSpeaker: () => {
      transport.mute()
      judge = createRunJudge(services, {
        plan,
        firstNoteIndex: judge.flushJudgments(inputTimeMs),
        outputType: "speaker",
        onJudgments,
      })
    },
    processBuffer: (buffer) => {
      inputTimeMs = judge.processBuffer(buffer, getTimeMs())
      if (inputTimeMs >= judge.endTimeMs) handleStop("ended")
    },
    flushJudgments: (untilMs) => judge.flushJudgments(untilMs),
    getLivePitch: () => judge.getLivePitch(),
    getTimeMs,
    getPositionBeats: (delayMs) => {
      const { beats, loopIndex } = getPositionAt(playhead, getElapsedSec() - delayMs / 1000)
      return beats + loopIndex * plan.passBeats + getPassOffsetBeats(entryMeasure)
    },
  }
}
