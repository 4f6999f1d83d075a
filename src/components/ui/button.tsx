import { Button as HeroButton } from "heroui-native/button"
import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { cn } from "tailwind-variants"

import { Icon, type IconData } from "./icon"
import { Text } from "./text"
import { useColor } from "./use-color"
import { useHapticPress } from "./use-haptic-press"

const VARIANTS = {
  primary: { heroVariant: "primary", contentColor: "accent-foreground" },
  secondary: { heroVariant: "tertiary", contentColor: "foreground" },
  danger: { heroVariant: "danger", contentColor: "danger-foreground" },
  link: { heroVariant: "ghost", contentColor: "link" },
} as const

interface ButtonProps {
  label: string
  onPress: () => void
  onPressIn?: () => void
  variant?: keyof typeof VARIANTS
  icon?: IconData
  isIconFilled?: boolean
  isDisabled?: boolean
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  onPressIn,
  variant = "primary",
  icon,
  isIconFilled = false,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactNode {
  const { heroVariant, contentColor } = VARIANTS[variant]
  const color = useColor(contentColor)
  const handlePress = useHapticPress(onPress)
  return (
    <HeroButton
      variant={heroVariant}
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={handlePress}
      onPressIn={onPressIn}
      className={cn("h-auto min-h-[54px] gap-2 rounded-full px-4 py-1.5", className)}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && (
        <Icon icon={icon} size={20} color={contentColor} fillOpacity={isIconFilled ? 1 : 0} />
      )}
      <Text variant="strong" className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </HeroButton>
  )
}
