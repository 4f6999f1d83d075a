import { createFakeClock } from "@dev/fakes/clock"
import { createFakeServices } from "@dev/fakes/services"
import { createRunSetupFixture, type RunSetupSpec } from "@dev/fixtures/run-setup"
import { createSimulatedPlayer } from "@dev/preview/simulated-player/simulated-player"

import { getOutcomeStore } from "../outcome-store"
import { buildRunPlan } from "../run-plan"
import { getGameStore } from "../store"

const SAMPLE_RATE_HZ = 16_000
const BUFFER_DURATION_MS = 40

export async function buildPlan(spec?: RunSetupSpec) {
  return buildRunPlan(await createRunSetupFixture(spec))
}

/** Opens a ready run on fake services with wired headphones. */
export async function openGame(spec?: RunSetupSpec) {
  const clock = createFakeClock()
  const services = createFakeServices({ clock })
  const store = getGameStore(services)
  const game = store.getState()
  const addPlaying = createSimulatedPlayer(services, true)
  const abandonRun = game.openRun(await buildPlan(spec))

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
