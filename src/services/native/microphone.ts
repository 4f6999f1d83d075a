import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio"
import { AudioManager, AudioRecorder } from "react-native-audio-api"

import type { Microphone, MicrophoneBuffer } from "../microphone"
import type { AudioSession } from "./audio-session"

type BufferListener = (buffer: MicrophoneBuffer) => void

interface Capture {
  onBuffer: BufferListener
}

/** 21 ms at 48 kHz. */
const BUFFER_FRAME_COUNT = 1024

/** File output is never enabled, so the recorder writes nothing to disk. */
async function startRecorder(onBuffer: BufferListener): Promise<AudioRecorder> {
  const recorder = new AudioRecorder()
  const format = {
    sampleRate: AudioManager.getDevicePreferredSampleRate(),
    bufferLength: BUFFER_FRAME_COUNT,
    channelCount: 1,
  }
  const registration = recorder.onAudioReady(format, ({ buffer, numFrames }) =>
    onBuffer({
      samples: buffer.getChannelData(0).subarray(0, numFrames),
      sampleRateHz: buffer.sampleRate,
    })
  )
  const result = registration.status === "error" ? registration : await recorder.start()
  if (result.status === "error") {
    recorder.clearOnAudioReady()
    throw new Error(`AudioRecorder failed to start: ${result.message}`)
  }
  return recorder
}

export function createNativeMicrophone(session: AudioSession): Microphone {
  // iOS has one input node, so overlapping captures share one recorder.
  const captures = new Set<Capture>()
  let recorder: AudioRecorder | undefined

  async function startDriver(): Promise<void> {
    recorder ??= await startRecorder((buffer) =>
      captures.forEach((capture) => capture.onBuffer(buffer))
    )
  }

  async function stopDriver(): Promise<void> {
    recorder?.clearOnAudioReady()
    await recorder?.stop()
    recorder = undefined
  }

  function removeCapture(capture: Capture): void {
    const wasLastCapture = captures.delete(capture) && captures.size === 0
    if (wasLastCapture && recorder !== undefined) void session.close("capture", stopDriver)
  }

  return {
    getPermission: async () => (await getRecordingPermissionsAsync()).status,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
    startCapture: async (onBuffer) => {
      const capture = { onBuffer }
      captures.add(capture)
      try {
        await session.open("capture", startDriver)
      } catch (error) {
        removeCapture(capture)
        throw error
      }
      return () => removeCapture(capture)
    },
  }
}
