import { ImportCancelledError } from "./import-error"

/** Leaves room for one more unit of work, and a garbage collection, within a 50 ms task. */
const TIME_SLICE_MS = 16

export interface TaskOptions {
  /** Resolves in a later task, after pending input and rendering. */
  yieldToEventLoop: () => Promise<void>
  /** Once it is aborted, the work rejects with ImportCancelledError. */
  signal?: { readonly aborted: boolean }
  /** Receives a non-decreasing value in [0, 1], once per time slice. */
  onProgress?: (progress: number) => void
}

/** Awaited between small units of work. It yields only when the time slice has elapsed. */
export type Checkpoint = (progress?: number) => Promise<void>

export function createCheckpoint({
  yieldToEventLoop,
  signal,
  onProgress,
}: TaskOptions): Checkpoint {
  let sliceStartMs = performance.now()
  let latestProgress = 0
  return async (progress = latestProgress) => {
    latestProgress = progress
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(progress)
      await yieldToEventLoop()
      sliceStartMs = performance.now()
    }
    if (signal?.aborted) throw new ImportCancelledError("signal was aborted")
  }
}
