import { deriveNoteEvents } from "@/music/timeline/note-events"
import { deriveSoundingNotes } from "@/music/timeline/sounding-notes"
import { buildTimeline } from "@/music/timeline/timeline"
import { createFakeClock } from "@dev/fakes/clock"
import { createFakeServices } from "@dev/fakes/services"
import { buildNotation } from "@dev/fixtures/musicxml"
import { createSimulatedPlayer } from "@dev/preview/simulated-player/simulated-player"

import { getOutcomeStore } from "../outcome-store"
import { buildRunChart } from "../run-chart"
import type { RunSetup } from "../run-setup"
import { getGameStore } from "../store"

const SAMPLE_RATE_HZ = 16_000
const BUFFER_DURATION_MS = 40

/** At 120 BPM the count-in and each measure last 2 s. */
const DEFAULT_MEASURES = ["G4:1 A4:1 B4:1 C5:1", "D5:2 G4:2"]

interface ChartOptions extends Partial<RunSetup> {
  measures?: string[]
  time?: string
}

/** Builds the chart of a violin part over a cello that holds one note a measure. */
export async function buildChart({
  measures = DEFAULT_MEASURES,
  time,
  ...overrides
}: ChartOptions = {}) {
  const cello = { name: "Cello", measures: measures.map(() => "G2:1") }
  const notation = await buildNotation({ tempoBpm: 120, time, parts: [{ measures }, cello] })
  const timeline = buildTimeline(notation)
  return buildRunChart({
    scoreId: "score-1",
    title: "Study",
    partId: "P1",
    partName: "Violin",
    measureNumbers: notation.measures.map(({ number }) => number),
    timeline,
    events: deriveNoteEvents(timeline, notation.parts[0]),
    accompaniment: [
      { instrument: "cello", notes: deriveSoundingNotes(timeline, notation.parts[1]) },
    ],
    bpm: 120,
    isRhythmOnly: false,
    selection: {},
    ...overrides,
  })
}

/** Opens a ready run on fake services with wired headphones. */
export async function openGame(options?: ChartOptions) {
  const clock = createFakeClock()
  const services = createFakeServices({ clock })
  const store = getGameStore(services)
  const game = store.getState()
  const addPlaying = createSimulatedPlayer(services, true)
  const abandonRun = game.openRun(await buildChart(options))

  async function streamInput(durationMs: number, addSignal?: typeof addPlaying) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BUFFER_DURATION_MS) {
      await clock.advanceTime(BUFFER_DURATION_MS)
      const samples = new Float32Array((SAMPLE_RATE_HZ * BUFFER_DURATION_MS) / 1000)
      const buffer = { samples, sampleRateHz: SAMPLE_RATE_HZ }
      addSignal?.(buffer)
      game.processBuffer(buffer)
    }
  }

  return {
    services,
    clock,
    game,
    abandonRun,
    streamInput,
    streamPlaying: (durationMs: number) => streamInput(durationMs, addPlaying),
    streamSilence: (durationMs: number) => streamInput(durationMs),
    getRun: () => store.getState().run,
    getOutcome: () => Object.values(getOutcomeStore(services).getState().outcomes).at(0),
  }
}
