import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon, type IconData } from "./icon"
import { Text } from "./text"
import { Touchable } from "./touchable"

interface ListRowProps {
  title: string
  onPress: () => void
  icon?: IconData
  /** The current value. It moves below the title when both do not fit on one line. */
  value?: string
}

/** A row that opens a screen or a sheet. */
export function ListRow({ title, onPress, icon, value }: ListRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} className="min-h-[53px] flex-row items-center gap-3 px-4 py-2">
      {icon && <Icon icon={icon} color="muted" />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="shrink font-medium">{title}</Text>
        {value !== undefined && (
          <Text maxFontSizeMultiplier={1.7} className="shrink text-[15px] text-muted">
            {value}
          </Text>
        )}
      </View>
      <Icon icon={ArrowRight01Icon} size={18} color="muted" isDirectional />
    </Touchable>
  )
}
