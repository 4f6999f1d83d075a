import type { ReactNode } from "react"
import { cn } from "tailwind-variants"

import { Icon, type IconData } from "./icon"
import { Touchable } from "./touchable"

const VARIANTS = {
  plain: { backgroundClassName: "", iconColor: "foreground" },
  secondary: { backgroundClassName: "bg-default", iconColor: "foreground" },
  primary: { backgroundClassName: "bg-accent", iconColor: "accent-foreground" },
  inverse: { backgroundClassName: "bg-foreground", iconColor: "background" },
} as const

interface IconButtonProps {
  icon: IconData
  /** Read by screen readers. */
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  /** Diameter in points. */
  size?: number
  isIconFilled?: boolean
  isDirectional?: boolean
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  size = 44,
  isIconFilled = false,
  isDirectional,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { backgroundClassName, iconColor } = VARIANTS[variant]
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      className={cn("items-center justify-center rounded-full", backgroundClassName)}
      style={{ width: size, height: size }}
    >
      <Icon
        icon={icon}
        size={variant === "plain" ? 24 : Math.round(size * 0.45)}
        color={iconColor}
        fillOpacity={isIconFilled ? 1 : 0}
        isDirectional={isDirectional}
      />
    </Touchable>
  )
}
