import type { Services } from "../services"
import { createNativeAudioOutput } from "./audio-output"
import { createNativeAudioRoute } from "./audio-route"
import { createAudioSession } from "./audio-session"
import { createNativeMicrophone } from "./microphone"

type AudioServices = Pick<Services, "audioOutput" | "audioRoute" | "microphone">

export function createNativeAudioServices(): AudioServices {
  const session = createAudioSession()
  return {
    audioOutput: createNativeAudioOutput(session),
    audioRoute: createNativeAudioRoute(),
    microphone: createNativeMicrophone(session),
  }
}
