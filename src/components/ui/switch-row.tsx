import { Switch } from "heroui-native/switch"
import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Text } from "./text"
import { useColor } from "./use-color"
import { useHapticPress } from "./use-haptic-press"

interface ToggleSwitchProps {
  label: string
  isOn: boolean
  onChange: (isOn: boolean) => void
  isDisabled?: boolean
}

/** The bare switch; `label` is read by screen readers. */
export function ToggleSwitch({ label, isOn, onChange, isDisabled }: ToggleSwitchProps): ReactNode {
  const offColor = useColor("track")
  const onColor = useColor("accent")
  const handleChange = useHapticPress(() => onChange(!isOn))
  return (
    <Switch
      aria-label={label}
      // HeroUI's default is "on" or "off" in English.
      aria-valuetext=""
      isSelected={isOn}
      isDisabled={isDisabled}
      onSelectedChange={handleChange}
      hitSlop={10}
      animation={{ backgroundColor: { value: [offColor, onColor] } }}
      className="h-7 w-12"
    >
      <Switch.Thumb className="h-6 w-6" />
    </Switch>
  )
}

interface SwitchRowProps extends ToggleSwitchProps {
  description?: string
  className?: string
}

export function SwitchRow({ description, className, ...switchProps }: SwitchRowProps): ReactNode {
  return (
    <View className={cn("min-h-[53px] flex-row items-center gap-3 px-4 py-2", className)}>
      <View className="flex-1">
        <Text variant="strong">{switchProps.label}</Text>
        {description !== undefined && <Text variant="detail">{description}</Text>}
      </View>
      <ToggleSwitch {...switchProps} />
    </View>
  )
}
