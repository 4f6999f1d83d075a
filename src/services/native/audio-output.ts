import { once } from "es-toolkit/function"
import { AudioContext, AudioManager, PlaybackNotificationManager } from "react-native-audio-api"

import { getBundledManifests, getSampleAsset } from "@/assets/samples/bundled-samples"
import type { Unsubscribe } from "@/lib/emitter"

import type { AudioOutput, BackgroundPlaybackOptions } from "../audio-output"
import type { AudioSession } from "./audio-session"

const STOP_EVENTS = [
  "playbackNotificationPause",
  "playbackNotificationStop",
  "playbackNotificationDismissed",
] as const

/** The library runs Android's foreground service only while its notification is shown. */
async function enableBackgroundPlayback({
  title,
  onStopRequest,
}: BackgroundPlaybackOptions): Promise<Unsubscribe> {
  await PlaybackNotificationManager.show({ title, state: "playing" })
  await PlaybackNotificationManager.enableControl("pause", true)
  const subscriptions = STOP_EVENTS.map((eventName) =>
    PlaybackNotificationManager.addEventListener(eventName, onStopRequest)
  )
  return () => {
    subscriptions.forEach((subscription) => subscription.remove())
    void PlaybackNotificationManager.hide()
  }
}

export function createNativeAudioOutput(session: AudioSession): AudioOutput {
  // Creating the context opens an output stream on Android, so it waits for the first sound.
  const getContext = once(() => new AudioContext())

  return {
    resumeContext: async () => {
      await session.open("playback", async () => {
        await getContext().resume()
        // On Android this also requests audio focus.
        AudioManager.observeAudioInterruptions(true)
      })
      return getContext()
    },
    suspendContext: () =>
      session.close("playback", async () => {
        AudioManager.observeAudioInterruptions(false)
        await getContext().suspend()
      }),
    getSampleManifests: getBundledManifests,
    decodeSample: async (sample) => getContext().decodeAudioData(getSampleAsset(sample.path)),
    enableBackgroundPlayback,
    subscribeToInterruptions: (listener) => {
      const subscription = AudioManager.addSystemEventListener("interruption", ({ type }) => {
        if (type === "began") listener()
      })
      return () => subscription.remove()
    },
  }
}
