import type { ComponentProps, ReactNode } from "react"
import { cn } from "tailwind-variants"

import { Icon, type IconData } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"

interface ChipProps extends Pick<ComponentProps<typeof Touchable>, "onPress" | "aria-label"> {
  role: "switch" | "radio"
  label: string
  icon?: IconData
  isChecked: boolean
}

export function Chip({ label, icon, isChecked, ...touchableProps }: ChipProps): ReactNode {
  return (
    <Touchable
      {...touchableProps}
      aria-checked={isChecked}
      className={cn(
        "min-h-11 min-w-11 max-w-full flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-full border px-2 min-[380px]:gap-x-1.5 min-[380px]:px-3.5",
        isChecked ? "border-link" : "border-default bg-default"
      )}
    >
      {icon && <Icon icon={icon} size={18} color={isChecked ? "link" : "foreground"} />}
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className={cn(
          "shrink text-[13px] leading-[20px] min-[360px]:text-[14px]",
          isChecked && "text-link"
        )}
      >
        {label}
      </Text>
    </Touchable>
  )
}
