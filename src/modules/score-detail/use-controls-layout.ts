import { useState } from "react"
import { useWindowDimensions } from "react-native"

import { useIsPhoneLandscape } from "@/components/ui/use-is-phone-landscape"

/** At the default text size. Below it, the expanded controls would take most of the screen. */
const MIN_EXPANDED_HEIGHT = 640

interface ControlsLayout {
  /** A phone in landscape, where the actions move into the header. */
  isCompact: boolean
  /** Whether the part selector, the tempo and Rhythm practice show. */
  isExpanded: boolean
  toggleExpanded: () => void
}

/** The user's choice is kept apart for each orientation. */
export function useControlsLayout(): ControlsLayout {
  const { height, fontScale } = useWindowDimensions()
  const [choices, setChoices] = useState<{ compact?: boolean; regular?: boolean }>({})
  const isCompact = useIsPhoneLandscape()
  const choiceKey = isCompact ? "compact" : "regular"
  const isExpanded = choices[choiceKey] ?? height >= MIN_EXPANDED_HEIGHT * fontScale
  return {
    isCompact,
    isExpanded,
    toggleExpanded: () => setChoices({ ...choices, [choiceKey]: !isExpanded }),
  }
}
