import type { Unsubscribe } from "@/lib/emitter"

import type { AssetModule } from "./asset-module"
import type { AudioGraphContext, PcmBuffer } from "./audio-graph"

export interface BackgroundPlaybackOptions {
  /** Title of the system notification that Android requires for background audio. */
  title: string
  /** Called when the user stops playback from that notification. */
  onStopRequest: () => void
}

export interface AudioOutput {
  /** Resolves with the app's one audio context once it is rendering. */
  resumeContext: () => Promise<AudioGraphContext>
  /** Stops rendering and releases the audio session. `currentTime` stalls until the next resume. */
  suspendContext: () => Promise<void>
  /** Decodes a bundled audio file at the context's sample rate. */
  decodeAsset: (asset: AssetModule) => Promise<PcmBuffer>
  /** Keeps the context rendering on a locked phone until the returned function is called. */
  enableBackgroundPlayback: (options: BackgroundPlaybackOptions) => Promise<Unsubscribe>
  /** Reports that a call or another app has taken the audio session. */
  subscribeToInterruptions: (listener: () => void) => Unsubscribe
}
