import type { ComponentProps, ReactNode } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Icon, type IconData } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"

interface ChipProps extends Omit<ComponentProps<typeof Touchable>, "children"> {
  label: string
  isFilled?: boolean
  startIcon?: IconData
  endIcon?: IconData
}

/** A small pill inside a full-size touch target. */
export function Chip({ label, isFilled, startIcon, endIcon, ...props }: ChipProps): ReactNode {
  const iconColor = isFilled ? "background" : "foreground"
  return (
    <Touchable className="min-h-11 min-w-11 shrink justify-center" {...props}>
      <View
        className={cn(
          "min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5",
          isFilled ? "bg-foreground" : "bg-default"
        )}
      >
        {startIcon && <Icon icon={startIcon} size={16} color={iconColor} />}
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className={cn("shrink", isFilled && "text-background")}
        >
          {label}
        </Text>
        {endIcon && <Icon icon={endIcon} size={16} color={iconColor} />}
      </View>
    </Touchable>
  )
}
