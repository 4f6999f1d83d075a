import type { TaskOptions } from "@/music/musicxml/checkpoint"
import type { Clock } from "@/services/clock"

type TaskControls = Omit<TaskOptions, "yieldToEventLoop">

export function createTaskOptions(clock: Clock, controls?: TaskControls): TaskOptions {
  return {
    ...controls,
    yieldToEventLoop: () => new Promise((resolve) => clock.setTimeout(resolve, 0)),
  }
}

/** Returns options for a subtask whose progress spans [`start`, `end`] of the whole task. */
export function scaleProgress(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    ...options,
    onProgress: (progress) => options.onProgress?.(start + progress * (end - start)),
  }
}
