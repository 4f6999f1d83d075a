import { noop } from "es-toolkit/function"

import type { Unsubscribe } from "@/lib/emitter"
import type { Microphone, MicrophoneBuffer } from "@/services/microphone"
import type { Services } from "@/services/services"

import { SIMULATED_INPUTS } from "../simulated-inputs"
import { type PreviewStore, subscribeToSwitch } from "../store"
import { createPreviewPermission } from "./permission"
import { startRealCapture } from "./real-capture"
import { startSyntheticCapture } from "./synthetic-capture"

/** Captures the source that the `input` switch selects, and follows that switch while capturing. */
export function createPreviewMicrophone(
  store: PreviewStore,
  getServices: () => Services
): Microphone {
  async function openInput(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<Unsubscribe> {
    const { input } = store.getState().switches
    if (input === "real") return startRealCapture(onBuffer)

    const services = getServices()
    const inputs = input === "silence" ? [] : SIMULATED_INPUTS
    const renderers = inputs.map((createRenderer) => createRenderer(services, input === "accurate"))
    return startSyntheticCapture(services.clock, renderers, onBuffer)
  }

  return {
    ...createPreviewPermission(store, "microphone"),
    startCapture: async (onBuffer) => {
      const { microphone } = store.getState().switches
      if (microphone !== "granted") throw new Error(`The microphone switch is "${microphone}"`)

      let currentInput = Promise.resolve(await openInput(onBuffer))
      const closeInput = (): Promise<void> => currentInput.then((stopInput) => stopInput())
      const unsubscribe = subscribeToSwitch(store, "input", () => {
        currentInput = closeInput()
          .then(() => openInput(onBuffer))
          .catch((error: unknown) => {
            console.warn("The selected input could not be opened", error)
            return noop
          })
      })

      return () => {
        unsubscribe()
        void closeInput()
      }
    },
  }
}
