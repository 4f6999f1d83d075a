import type { ReactNode } from "react"
import { Pressable, type PressableProps } from "react-native"
import { cn } from "tailwind-variants"

import { useHapticPress } from "./use-haptic-press"

interface TouchableProps extends Omit<PressableProps, "onPress" | "disabled"> {
  onPress: () => void
  isDisabled?: boolean
}

/** A pressable area with the app's pressed state and haptic, for rows, cards and custom controls. */
export function Touchable({ onPress, isDisabled, className, ...props }: TouchableProps): ReactNode {
  const handlePress = useHapticPress(onPress)
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      className={cn(isDisabled ? "opacity-40" : "active:opacity-60", className)}
      {...props}
    />
  )
}
