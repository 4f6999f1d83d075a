import type { Unsubscribe } from "@/lib/emitter"

import type { PermissionService } from "./permission"

/** Mono samples that follow the previous buffer's. The length can differ between buffers. */
export interface MicrophoneBuffer {
  samples: Float32Array
  sampleRateHz: number
}

export interface Microphone extends PermissionService {
  /**
   * Delivers buffers, in memory only, until the returned function is called. Rejects when no input
   * can be opened. Start capture before scheduling sound: iOS restarts its audio engine here.
   */
  startCapture: (onBuffer: (buffer: MicrophoneBuffer) => void) => Promise<Unsubscribe>
}
