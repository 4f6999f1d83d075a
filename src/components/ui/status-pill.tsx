import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Icon, type IconData } from "./icon"
import { Text } from "./text"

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
  danger: { background: "bg-danger/12", text: "text-danger-soft-foreground", iconColor: "danger" },
} as const

interface StatusPillProps {
  icon: IconData
  label: string
  tone?: keyof typeof TONES
  isIconFilled?: boolean
}

export function StatusPill({
  icon,
  label,
  tone = "neutral",
  isIconFilled = false,
}: StatusPillProps): ReactNode {
  const { background, text, iconColor } = TONES[tone]
  return (
    <View
      className={cn(
        "min-h-9 max-w-full flex-row items-center gap-1.5 self-center rounded-[18px] px-3.5 py-1",
        background
      )}
    >
      <Icon icon={icon} size={16} color={iconColor} fillOpacity={isIconFilled ? 1 : 0} />
      <Text variant="label" className={cn("shrink", text)}>
        {label}
      </Text>
    </View>
  )
}
