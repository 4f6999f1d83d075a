import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CheckboxRow } from "@/components/ui/checkbox-row"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"

import { getPartName } from "../../part-name"
import type { PartChoice } from "../../score"

interface PartRowProps {
  choice: PartChoice
  onSelectedChange: (selected: boolean) => void
  onInstrumentPress: () => void
}

export function PartRow({ choice, onSelectedChange, onInstrumentPress }: PartRowProps): ReactNode {
  const { t } = useTranslation()
  const partName = getPartName(choice, t)
  const instrumentName = t(`instruments.${choice.instrument}`)
  return (
    <View className="flex-row items-center pe-4">
      <CheckboxRow isChecked={choice.selected} onChange={onSelectedChange} className="flex-1 pe-2">
        <Text variant="strong" numberOfLines={3} className="flex-1">
          {partName}
        </Text>
      </CheckboxRow>
      <Touchable
        aria-label={t("import.instrumentOfPart", { partName, instrumentName })}
        onPress={onInstrumentPress}
        className="min-h-11 max-w-[48%] justify-center py-1"
      >
        <View className="min-h-8 flex-row items-center gap-1 rounded-2xl bg-default py-1 ps-3 pe-2">
          <Text
            variant="label"
            maxFontSizeMultiplier={1.4}
            className="shrink text-[13px] leading-[18px]"
          >
            {instrumentName}
          </Text>
          <Icon icon={ArrowDown01Icon} size={16} />
        </View>
      </Touchable>
    </View>
  )
}
