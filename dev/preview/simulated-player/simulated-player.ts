import { createInputClock } from "@/components/microphone/input-clock"
import type { RunNote } from "@/modules/game/run-plan"
import type { Run } from "@/modules/game/run-state"
import { getGameStore } from "@/modules/game/store"
import { getSettingsStore } from "@/modules/settings/store"
import { getTunerSettingsStore } from "@/modules/settings/tuner-settings"
import { getBufferDurationMs, type InputBuffer } from "@/music/detection/audio-input"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"
import { type PlayedNote, synthesizeBuffer } from "@dev/fixtures/synthesis"

import { applyMistakes } from "./mistakes"

type PerformanceRenderer = (buffer: InputBuffer, isAccurate: boolean) => void

/** Plays `run` from its first unjudged note until the next pause. */
function createPerformance(services: Services, run: Run): PerformanceRenderer {
  const gameStore = getGameStore(services)
  const { audioLatencyMs } = getSettingsStore(services).getState()
  const { a4Hz } = getTunerSettingsStore(services).getState()
  const { notes } = run.plan
  const timbre = notes.filter(isChord).length > notes.length / 10 ? "plucked" : "bowed"
  // It dates each buffer as the game does, so a stall of the page moves no note.
  const inputClock = createInputClock()
  let noteIndex = run.judgments.length
  let sampleTimeMs = 0
  /** In sample time, so that a correction of the input clock cannot break a tone's phase. */
  let soundingNotes: PlayedNote[] = []

  return (buffer, isAccurate) => {
    const game = gameStore.getState()
    const durationMs = getBufferDurationMs(buffer)
    const latencyMs = audioLatencyMs[game.run?.outputType ?? "speaker"] ?? 0
    const playbackTimeMs = inputClock.timestampBuffer(buffer, game.getTimeMs() ?? 0) - latencyMs

    while (noteIndex < notes.length && notes[noteIndex].onsetMs < playbackTimeMs + durationMs) {
      const onsetMs = sampleTimeMs + Math.max(0, notes[noteIndex].onsetMs - playbackTimeMs)
      const note = { ...notes[noteIndex], onsetMs }
      soundingNotes.push(isAccurate ? note : applyMistakes(note, noteIndex))
      noteIndex += 1
    }

    const range = { startTimeMs: sampleTimeMs, durationMs }
    const { sampleRateHz } = buffer
    const { samples } = synthesizeBuffer(soundingNotes, range, { sampleRateHz, a4Hz, timbre })
    for (let index = 0; index < samples.length; index++) buffer.samples[index] += samples[index]
    soundingNotes = soundingNotes.filter((note) => note.onsetMs + note.durationMs > sampleTimeMs)
    sampleTimeMs += durationMs
  }
}

function isChord({ pitches }: RunNote): boolean {
  return pitches.length > 1
}

/** Holds a performance for as long as the game is playing. */
const getPlayer = defineSingleton((services) => {
  const gameStore = getGameStore(services)
  const player: { render?: PerformanceRenderer } = {}
  function syncWithGame(): void {
    const { run } = gameStore.getState()
    if (run?.phase === "playing") player.render ??= createPerformance(services, run)
    else player.render = undefined
  }
  syncWithGame()
  gameStore.subscribe(syncWithGame)
  return player
})

/** Returns a function that adds the game's current part to each consecutive microphone buffer. */
export function createSimulatedPlayer(
  services: Services,
  isAccurate: boolean
): (buffer: InputBuffer) => void {
  const player = getPlayer(services)
  return (buffer) => player.render?.(buffer, isAccurate)
}
