import Add01Icon from "@hugeicons/core-free-icons/Add01Icon"
import MinusSignIcon from "@hugeicons/core-free-icons/MinusSignIcon"
import { clamp } from "es-toolkit/math"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { IconButton } from "./icon-button"

interface StepperProps {
  /** The name of the value, for screen readers. */
  label: string
  value: number
  min: number
  max: number
  step?: number
  onChange: (value: number) => void
  className?: string
  /** Shown between the two buttons. */
  children?: ReactNode
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  className,
  children,
}: StepperProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className={cn("flex-row items-center justify-center gap-4", className)}>
      <IconButton
        icon={MinusSignIcon}
        label={t("common.decrease", { name: label })}
        variant="secondary"
        isDisabled={value <= min}
        onPress={() => onChange(clamp(value - step, min, max))}
      />
      {children}
      <IconButton
        icon={Add01Icon}
        label={t("common.increase", { name: label })}
        variant="secondary"
        isDisabled={value >= max}
        onPress={() => onChange(clamp(value + step, min, max))}
      />
    </View>
  )
}
