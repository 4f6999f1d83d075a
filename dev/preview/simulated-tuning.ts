import { getTunerSettingsStore } from "@/modules/settings/tuner-settings"
import { getTunerStore } from "@/modules/tuner/store"
import { getReferenceTarget, getStringTargets } from "@/modules/tuner/target"
import { getBufferDurationMs, type InputBuffer } from "@/music/detection/audio-input"
import { convertMidiToFrequency } from "@/music/notation/pitch"
import type { Services } from "@/services/services"

const NOTE_DURATION_MS = 5000
const NOTE_INTERVAL_MS = 6000
const INITIAL_ERRORS_CENTS = [-38, 27, -22, 34]
const SETTLING_TIME_CONSTANT_MS = 1200
const VIBRATO_CENTS = 1.5
const VIBRATO_PERIOD_MS = 900
const HARMONIC_AMPLITUDES = [0.2, 0.14, 0.1, 0.06, 0.04]

function calculateErrorCents(noteIndex: number, noteTimeMs: number): number {
  const initialCents = INITIAL_ERRORS_CENTS[noteIndex % INITIAL_ERRORS_CENTS.length]
  const vibratoCents = VIBRATO_CENTS * Math.sin((2 * Math.PI * noteTimeMs) / VIBRATO_PERIOD_MS)
  return initialCents * Math.exp(-noteTimeMs / SETTLING_TIME_CONSTANT_MS) + vibratoCents
}

/** While the tuner listens, tunes the locked string, or each string in turn, or else A4. */
export function createSimulatedTuning(
  services: Services,
  isAccurate: boolean
): (buffer: InputBuffer) => void {
  const tunerStore = getTunerStore(services)
  let elapsedMs = 0
  let phaseRadians = 0

  function getFrequencyHz(noteIndex: number, noteTimeMs: number): number {
    const settings = getTunerSettingsStore(services).getState()
    const strings = getStringTargets(settings)
    const stringIndex = tunerStore.getState().lockedStringIndex ?? noteIndex % strings.length
    const { midiPitch } = strings.length > 0 ? strings[stringIndex] : getReferenceTarget(settings)
    const errorCents = isAccurate ? 0 : calculateErrorCents(noteIndex, noteTimeMs)
    return convertMidiToFrequency(midiPitch + errorCents / 100, settings.a4Hz)
  }

  function mixTone({ samples, sampleRateHz }: InputBuffer, frequencyHz: number): void {
    for (let frameIndex = 0; frameIndex < samples.length; frameIndex++) {
      phaseRadians += (2 * Math.PI * frequencyHz) / sampleRateHz
      for (const [harmonicIndex, amplitude] of HARMONIC_AMPLITUDES.entries()) {
        samples[frameIndex] += amplitude * Math.sin((harmonicIndex + 1) * phaseRadians)
      }
    }
  }

  return (buffer) => {
    if (!tunerStore.getState().isListening) return
    const noteIndex = Math.floor(elapsedMs / NOTE_INTERVAL_MS)
    const noteTimeMs = elapsedMs % NOTE_INTERVAL_MS
    if (noteTimeMs < NOTE_DURATION_MS) mixTone(buffer, getFrequencyHz(noteIndex, noteTimeMs))
    elapsedMs += getBufferDurationMs(buffer)
  }
}
