import { defineSingleton } from "./singleton"

interface AppReloader {
  /** Registers a task that saves live state. Every task completes before the app reloads. */
  addPreparation: (task: () => Promise<void>) => void
  reloadApp: () => Promise<void>
}

export const getAppReloader = defineSingleton(({ layoutDirection }): AppReloader => {
  const preparations: (() => Promise<void>)[] = []
  return {
    addPreparation: (task) => {
      preparations.push(task)
    },
    reloadApp: async () => {
      await Promise.all(preparations.map((task) => task()))
      await layoutDirection.reloadApp()
    },
  }
})
