import { useWindowDimensions } from "react-native"

const MAX_PHONE_LANDSCAPE_HEIGHT = 500

export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions()
  return width > height && height <= MAX_PHONE_LANDSCAPE_HEIGHT
}
