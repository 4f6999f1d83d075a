import { useServices } from "@/services/context"

/** Returns a handler that gives a light haptic tap and then calls `onPress`. */
export function useHapticPress(onPress: () => void): () => void {
  const { device } = useServices()
  return () => {
    device.triggerHaptic("tap")
    onPress()
  }
}
