import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import { type ReactNode, use } from "react"
import { View } from "react-native"

import { Icon } from "./icon"
import { RevealRowContext } from "./sheet-scroll"
import { Text } from "./text"
import { Touchable } from "./touchable"

interface OptionRowProps {
  label: string
  description?: string
  isSelected: boolean
  onPress: () => void
}

export function OptionRow({ label, description, isSelected, onPress }: OptionRowProps): ReactNode {
  const revealRow = use(RevealRowContext)
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={(event) => {
        if (isSelected) revealRow?.(event)
      }}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2"
    >
      <View className="flex-1">
        <Text className={isSelected ? "font-semibold text-link" : "font-medium"}>{label}</Text>
        {description !== undefined && <Text variant="detail">{description}</Text>}
      </View>
      {isSelected && <Icon icon={Tick02Icon} color="link" />}
    </Touchable>
  )
}
