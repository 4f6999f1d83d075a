import { Mutex } from "es-toolkit/promise"

type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs tasks one at a time, in call order, whether or not they reject. */
export function createSerialQueue(): EnqueueTask {
  const mutex = new Mutex()
  return async (task) => {
    await mutex.acquire()
    try {
      return await task()
    } finally {
      mutex.release()
    }
  }
}
