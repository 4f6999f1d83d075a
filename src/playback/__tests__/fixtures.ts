import { minBy } from "es-toolkit/array"
import { range, round } from "es-toolkit/math"

import { createFraction } from "@/music/notation/fraction"
import { deriveSoundingNotes } from "@/music/timeline/sounding-notes"
import { buildTimeline } from "@/music/timeline/timeline"
import { createFakeClock } from "@dev/fakes/clock"
import { createOfflineAudio, OFFLINE_SAMPLE_RATE_HZ } from "@dev/fakes/offline-audio"
import { createFakeServices } from "@dev/fakes/services"
import { buildNotation, type ScoreSpec } from "@dev/fixtures/musicxml"

import { createTransport } from "../transport"
import type { PlaybackRequest, TransportOptions } from "../transport-types"

export function createClockedServices() {
  const clock = createFakeClock()
  return { ...createFakeServices({ clock }), clock }
}

export function createSolo(name: string, ...measures: string[]): ScoreSpec {
  return { parts: [{ name, measures }] }
}

export function createSpan(startBeats: number, endBeats: number) {
  return { startBeats: createFraction(startBeats), endBeats: createFraction(endBeats) }
}

/** Every part of `score` at 120 BPM. */
export async function buildRequest(score: ScoreSpec): Promise<PlaybackRequest> {
  const notation = await buildNotation(score)
  const timeline = buildTimeline(notation)
  const parts = await Promise.all(
    notation.parts.map(async (part) => ({
      instrument: part.instrument,
      notes: await deriveSoundingNotes(timeline, part),
    }))
  )
  return { timeline, loadParts: async () => parts, bpm: 120, a4Hz: 440 }
}

/** The first sound of a run starts 60 ms after `play`. */
export async function createFakeTransport(score: ScoreSpec, options?: Partial<TransportOptions>) {
  const services = createClockedServices()
  const onStop = jest.fn()
  const transport = createTransport(services, {
    ...(await buildRequest(score)),
    onStop,
    ...options,
  })
  const listSources = (name = "") =>
    services.audioOutput.getStartedSources().filter(({ samplePath }) => samplePath!.includes(name))
  const listOnsetsMs = (name?: string) =>
    listSources(name).map(({ startTimeSec }) => round(startTimeSec * 1000, 1))
  return { ...services, transport, onStop, listSources, listOnsetsMs }
}

export async function startOfflineTransport(
  score: ScoreSpec,
  durationSec: number,
  options?: Partial<TransportOptions>
) {
  const offlineAudio = createOfflineAudio(durationSec)
  const services = createFakeServices({
    clock: offlineAudio.clock,
    audioOutput: offlineAudio.audioOutput,
  })
  const request = await buildRequest(score)
  const transport = createTransport(services, { ...request, onStop: jest.fn(), ...options })
  await transport.play()
  return { ...offlineAudio, transport }
}

export async function renderScore(...parameters: Parameters<typeof startOfflineTransport>) {
  return (await startOfflineTransport(...parameters)).renderAudio()
}

export function sliceAudio(samples: Float32Array, startSec: number, endSec: number) {
  return samples.subarray(startSec * OFFLINE_SAMPLE_RATE_HZ, endSec * OFFLINE_SAMPLE_RATE_HZ)
}

/** Returns the largest difference between adjacent frames, which a click raises. */
export function measureLargestStep(samples: Float32Array) {
  return samples
    .subarray(1)
    .reduce((step, value, index) => Math.max(step, Math.abs(value - samples[index])), 0)
}

/** Finds the lag, near 16 periods of `approximateHz`, at which the waveform repeats. */
export function measureFrequencyHz(samples: Float32Array, approximateHz: number) {
  const approximateLag = (16 * OFFLINE_SAMPLE_RATE_HZ) / approximateHz
  const lags = range(Math.round(approximateLag * 0.975), Math.round(approximateLag * 1.025))
  const window = samples.subarray(0, -lags.at(-1)!)
  const bestLag = minBy(lags, (lag) =>
    window.reduce((error, value, index) => error + (value - samples[index + lag]) ** 2, 0)
  )
  return (16 * OFFLINE_SAMPLE_RATE_HZ) / bestLag!
}
