import type { InputBuffer } from "./audio-input"
import { createInputAnalyzer } from "./input-analyzer"

/** An onset this soon after an attack is its echo. */
const MIN_ATTACK_INTERVAL_MS = 100

interface OnsetDetector {
  /**
   * Returns the times of the attacks, such as claps, that `buffer` confirms. `startTimeMs` is the
   * time of its first sample on any clock, and the results are on that clock, about 140 ms old.
   */
  processBuffer: (buffer: InputBuffer, startTimeMs: number) => number[]
}

/** Creates a detector that times attacks exactly as the judge does, and needs no score. */
export function createOnsetDetector(): OnsetDetector {
  const analyzer = createInputAnalyzer()
  let previousTimeMs = -Infinity

  return {
    processBuffer(buffer, startTimeMs) {
      const onsetTimesMs: number[] = []
      analyzer.appendBuffer(buffer, startTimeMs, (onset) => {
        if (onset?.confidence !== "certain") return
        if (onset.timeMs - previousTimeMs < MIN_ATTACK_INTERVAL_MS) return
        previousTimeMs = onset.timeMs
        onsetTimesMs.push(onset.timeMs)
      })
      return onsetTimesMs
    },
  }
}
