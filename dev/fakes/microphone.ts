import type { Microphone, MicrophoneBuffer } from "@/services/microphone"

import { createFakePermission, type FakePermission } from "./permission"

const BUFFER_FRAME_COUNT = 1024

export interface FakeMicrophone extends Microphone, FakePermission {
  isCapturing: () => boolean
  /** While `isAvailable` is false, `startCapture` rejects although permission is granted. */
  setAvailable: (isAvailable: boolean) => void
  /** Delivers `samples` to every open capture, in buffers of at most 1024 frames. */
  emitSamples: (samples: Float32Array, sampleRateHz: number) => void
}

export function createFakeMicrophone(): FakeMicrophone {
  const permission = createFakePermission()
  const listeners = new Set<(buffer: MicrophoneBuffer) => void>()
  let isInputAvailable = true

  return {
    ...permission,
    startCapture: async (onBuffer) => {
      const status = await permission.getPermission()
      if (status !== "granted") throw new Error(`Microphone permission is "${status}"`)
      if (!isInputAvailable) throw new Error("No audio input is available")
      listeners.add(onBuffer)
      return () => {
        listeners.delete(onBuffer)
      }
    },
    isCapturing: () => listeners.size > 0,
    setAvailable: (isAvailable) => {
      isInputAvailable = isAvailable
    },
    emitSamples: (samples, sampleRateHz) => {
      for (let offset = 0; offset < samples.length; offset += BUFFER_FRAME_COUNT) {
        const buffer = { samples: samples.slice(offset, offset + BUFFER_FRAME_COUNT), sampleRateHz }
        listeners.forEach((listener) => listener(buffer))
      }
    },
  }
}
