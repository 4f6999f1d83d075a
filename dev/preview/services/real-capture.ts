import type { Unsubscribe } from "@/lib/emitter"
import type { MicrophoneBuffer } from "@/services/microphone"

import { CAPTURE_FRAME_COUNT, CAPTURE_SAMPLE_RATE_HZ } from "./capture-format"

/** Served from dev/preview/public, because an audio worklet cannot be part of the bundle. */
const PROCESSOR_URL = "/capture-processor.js"

/** Captures the computer's microphone with the browser's voice processing turned off. */
export async function startRealCapture(
  onBuffer: (buffer: MicrophoneBuffer) => void
): Promise<Unsubscribe> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  })
  const context = new AudioContext({ sampleRate: CAPTURE_SAMPLE_RATE_HZ })
  await context.audioWorklet.addModule(PROCESSOR_URL)

  const processor = new AudioWorkletNode(context, "capture-processor", {
    channelCount: 1,
    channelCountMode: "explicit",
    numberOfOutputs: 0,
    processorOptions: { frameCount: CAPTURE_FRAME_COUNT },
  })
  processor.port.onmessage = (event: MessageEvent<Float32Array>) =>
    onBuffer({ samples: event.data, sampleRateHz: context.sampleRate })
  context.createMediaStreamSource(stream).connect(processor)

  return () => {
    processor.port.onmessage = null
    stream.getTracks().forEach((track) => track.stop())
    void context.close()
  }
}
