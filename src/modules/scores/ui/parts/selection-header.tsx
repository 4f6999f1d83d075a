import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"

interface SelectionHeaderProps {
  title: string
  isAllSelected: boolean
  onChangeAll: (isSelected: boolean) => void
}

/** The heading of a list of checkboxes, with a button that sets them all. */
export function SelectionHeader({
  title,
  isAllSelected,
  onChangeAll,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      <Touchable
        onPress={() => onChangeAll(!isAllSelected)}
        className="min-h-11 shrink justify-center"
      >
        <Text variant="label" className="text-link">
          {t(isAllSelected ? "import.deselectAll" : "import.selectAll")}
        </Text>
      </Touchable>
    </View>
  )
}
