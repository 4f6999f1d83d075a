import { useIsFocused } from "expo-router"
import { useEffect, useEffectEvent, useState } from "react"
import { useStore } from "zustand"

import { useServices } from "@/services/context"
import type { MicrophoneBuffer } from "@/services/microphone"

import { createCaptureStore, type MicrophoneCapture } from "./capture-store"

/**
 * Calls `onBuffer` with microphone input while `isEnabled`, the screen is focused and the app is in
 * the foreground. Show `MicrophoneState` unless the status is "capturing".
 */
export function useMicrophone(
  onBuffer: (buffer: MicrophoneBuffer) => void,
  isEnabled = true
): MicrophoneCapture {
  const services = useServices()
  const [store] = useState(() => createCaptureStore(services))
  const isOpen = useIsFocused() && isEnabled
  const handleBuffer = useEffectEvent(onBuffer)

  useEffect(() => store.getState().subscribeToBuffers((buffer) => handleBuffer(buffer)), [store])
  useEffect(() => (isOpen ? store.getState().open() : undefined), [store, isOpen])

  return useStore(store)
}
