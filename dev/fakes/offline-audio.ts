import { readFileSync } from "node:fs"
import path from "node:path"

import { OfflineAudioContext } from "node-web-audio-api"

import type { AudioOutput } from "@/services/audio-output"

import { createFakeAudioOutput } from "./audio-output"
import { createFakeClock, type FakeClock } from "./clock"
import { createClockedContext } from "./offline-audio-context"

/** Pass `clock` and `audioOutput` to `createFakeServices`. */
interface OfflineAudio {
  clock: FakeClock
  audioOutput: AudioOutput
  /** Advances `clock`, letting sample decoding finish on the way. */
  advanceTime: (durationMs: number) => Promise<void>
  /** Advances to the end of the recording and returns it as mono PCM. It can be called once. */
  renderAudio: () => Promise<Float32Array>
}

export const OFFLINE_SAMPLE_RATE_HZ = 48_000

const SAMPLES_DIRECTORY = path.join(__dirname, "../../src/assets/samples")
const TIME_STEP_MS = 50
const ONSET_THRESHOLD = 0.005
const MIN_SILENCE_MS = 10

/** Records `durationSec` of real Web Audio output, with the committed samples, on a fake clock. */
export function createOfflineAudio(
  durationSec: number,
  sampleRateHz = OFFLINE_SAMPLE_RATE_HZ
): OfflineAudio {
  const clock = createFakeClock()
  const fakeOutput = createFakeAudioOutput(clock)
  const context = new OfflineAudioContext(1, Math.round(durationSec * sampleRateHz), sampleRateHz)
  const clockedContext = createClockedContext(context, fakeOutput.getTimeSec)
  const pendingDecodes: Promise<unknown>[] = []

  async function advanceTime(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
      await Promise.all(pendingDecodes.splice(0))
      await clock.advanceTime(Math.min(TIME_STEP_MS, durationMs - elapsedMs))
    }
  }

  return {
    clock,
    audioOutput: {
      ...fakeOutput,
      resumeContext: async () => {
        await fakeOutput.resumeContext()
        return clockedContext
      },
      decodeSample: (sample) => {
        const bytes = new Uint8Array(readFileSync(path.join(SAMPLES_DIRECTORY, sample.path)))
        const pendingDecode = context.decodeAudioData(bytes.buffer)
        pendingDecodes.push(pendingDecode)
        return pendingDecode
      },
    },
    advanceTime,
    renderAudio: async () => {
      await advanceTime((durationSec - fakeOutput.getTimeSec()) * 1000)
      clockedContext.flushDeferredCalls()
      // The copy outlives the native buffer that backs the channel data.
      return new Float32Array((await context.startRendering()).getChannelData(0))
    },
  }
}

/** Returns the time of the first frame of each sound that follows at least 10 ms of silence. */
export function findOnsetsMs(
  samples: Float32Array,
  sampleRateHz = OFFLINE_SAMPLE_RATE_HZ
): number[] {
  const onsetsMs: number[] = []
  let lastSoundMs = -Infinity
  samples.forEach((value, frameIndex) => {
    if (value < ONSET_THRESHOLD && value > -ONSET_THRESHOLD) return
    const timeMs = (frameIndex * 1000) / sampleRateHz
    if (timeMs - lastSoundMs >= MIN_SILENCE_MS) onsetsMs.push(timeMs)
    lastSoundMs = timeMs
  })
  return onsetsMs
}
