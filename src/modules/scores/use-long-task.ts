import { type MutateOptions, useMutation } from "@tanstack/react-query"
import { round } from "es-toolkit/math"
import { useEffect, useRef, useState } from "react"

import type { TaskOptions } from "@/music/musicxml/checkpoint"
import { ImportCancelledError } from "@/music/musicxml/import-error"
import { useServices } from "@/services/context"

import { createTaskOptions } from "./task-options"

type Task<Result> = (options: TaskOptions) => Promise<Result>

export interface LongTask<Result> {
  /** Does nothing while a task runs. `callbacks` are not called once the component has unmounted. */
  start: (task: Task<Result>, callbacks?: MutateOptions<Result, Error, Task<Result>>) => void
  cancel: () => void
  isRunning: boolean
  /** In [0, 1], in steps of 0.01. */
  progress: number
  result: Result | undefined
  /** A cancellation is not an error. */
  error: Error | null
}

/** Runs one cancellable task at a time, and cancels it on unmount. */
export function useLongTask<Result>(): LongTask<Result> {
  const { clock } = useServices()
  const [progress, setProgress] = useState(0)
  const controllerRef = useRef<AbortController>(undefined)

  const { mutate, isPending, data, error } = useMutation({
    mutationFn: (task: Task<Result>) =>
      task(
        createTaskOptions(clock, {
          signal: controllerRef.current?.signal,
          onProgress: (value) => setProgress(round(value, 2)),
        })
      ),
    onSettled: () => {
      controllerRef.current = undefined
    },
    // A task and its result can hold whole files.
    gcTime: 0,
  })

  useEffect(() => () => controllerRef.current?.abort(), [])

  return {
    start: (task, callbacks) => {
      if (controllerRef.current !== undefined) return
      controllerRef.current = new AbortController()
      setProgress(0)
      mutate(task, callbacks)
    },
    cancel: () => controllerRef.current?.abort(),
    isRunning: isPending,
    progress,
    result: data,
    error: error instanceof ImportCancelledError ? null : error,
  }
}
