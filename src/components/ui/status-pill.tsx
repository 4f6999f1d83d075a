import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Icon, type IconData } from "./icon"
import { MAX_FONT_SCALE, Text } from "./text"

const TONES = {
  neutral: { background: "bg-foreground/10", text: "text-foreground", iconColor: "foreground" },
  muted: {
    background: "bg-default dark:bg-surface",
    text: "font-medium text-muted",
    iconColor: "muted",
  },
  accent: { background: "bg-foreground/10", text: "text-foreground", iconColor: "link" },
  success: {
    background: "bg-success/12",
    text: "text-success-soft-foreground",
    iconColor: "success",
  },
  warning: {
    background: "bg-warning/15",
    text: "text-warning-soft-foreground",
    iconColor: "warning",
  },
} as const

interface StatusPillProps {
  icon: IconData
  label: string
  tone?: keyof typeof TONES
  isIconFilled?: boolean
  /** For a status that is read from a distance. */
  isLarge?: boolean
}

export function StatusPill({
  icon,
  label,
  tone = "neutral",
  isIconFilled = false,
  isLarge = false,
}: StatusPillProps): ReactNode {
  const { background, text, iconColor } = TONES[tone]
  return (
    <View
      className={cn(
        "min-h-9 max-w-full flex-row items-center gap-1.5 self-center rounded-[18px] px-3.5 py-1",
        isLarge && "min-h-10 min-w-56 justify-center rounded-[20px] px-4",
        background
      )}
    >
      <Icon
        icon={icon}
        size={isLarge ? 22 : 16}
        color={iconColor}
        fillOpacity={isIconFilled ? 1 : 0}
      />
      <Text
        variant="label"
        maxFontSizeMultiplier={isLarge ? 1.4 : MAX_FONT_SCALE}
        className={cn(
          "shrink",
          isLarge && "text-center text-[15px] leading-[24px] tabular-nums min-[360px]:text-[18px]",
          text
        )}
      >
        {label}
      </Text>
    </View>
  )
}
