import type { SimulatedInput } from "./services/synthetic-capture"
import { createSimulatedClaps } from "./simulated-claps"
import { createSimulatedPlayer } from "./simulated-player/simulated-player"
import { createSimulatedTuning } from "./simulated-tuning"

/** The signals that are mixed into the microphone while `input` is "simulated" or "accurate". */
export const SIMULATED_INPUTS: SimulatedInput[] = [
  createSimulatedPlayer,
  createSimulatedTuning,
  createSimulatedClaps,
]
