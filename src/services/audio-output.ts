import type { Unsubscribe } from "@/lib/emitter"

import type { AudioGraphContext, PcmBuffer } from "./audio-graph"
import type { Sample, SampleManifests } from "./sample-manifest"

export interface BackgroundPlaybackOptions {
  /** Title of the system notification that Android requires for background audio. */
  title: string
  /** Called when the user stops playback from that notification. */
  onStopRequest: () => void
}

/** Features obtain the context from the audio arbiter, which alone resumes and suspends it. */
export interface AudioOutput {
  /** Resolves with the app's one audio context once it is rendering. */
  resumeContext: () => Promise<AudioGraphContext>
  /** Stops rendering and releases the audio session. `currentTime` stalls until the next resume. */
  suspendContext: () => Promise<void>
  /** Lists the instrument samples in this build. */
  getSampleManifests: () => SampleManifests
  /** Decodes `sample` at the context's sample rate. */
  decodeSample: (sample: Sample) => Promise<PcmBuffer>
  /** Keeps the context rendering on a locked phone until the returned function is called. */
  enableBackgroundPlayback: (options: BackgroundPlaybackOptions) => Promise<Unsubscribe>
  /** Reports that a call or another app has taken the audio session. */
  subscribeToInterruptions: (listener: () => void) => Unsubscribe
}
