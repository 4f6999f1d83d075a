import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Icon } from "./icon"
import { Touchable } from "./touchable"

interface CheckboxRowProps {
  isChecked: boolean
  onChange: (isChecked: boolean) => void
  className?: string
  /** The label, which is part of the touch target. */
  children: ReactNode
}

export function CheckboxRow({
  isChecked,
  onChange,
  className,
  children,
}: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className={cn("min-h-[53px] flex-row items-center gap-3 px-4 py-2", className)}
    >
      <View
        className={cn(
          "size-6 items-center justify-center rounded-[7px]",
          isChecked ? "bg-accent" : "border-2 border-muted/70"
        )}
      >
        {isChecked && <Icon icon={Tick02Icon} size={18} color="accent-foreground" />}
      </View>
      {children}
    </Touchable>
  )
}
