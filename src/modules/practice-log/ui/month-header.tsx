import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon"
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"

interface MonthHeaderProps {
  selectedDay: Date
  /** The date that each arrow selects. An arrow without one is disabled. */
  previousDate: string | undefined
  nextDate: string | undefined
  onSelect: (localDate: string | undefined) => void
}

export function MonthHeader({
  selectedDay,
  previousDate,
  nextDate,
  onSelect,
}: MonthHeaderProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  return (
    <View className="flex-row items-center gap-2">
      <Text role="heading" aria-live="polite" variant="title" className="flex-1">
        {formatDate(selectedDay, "monthAndYear")}
      </Text>
      <IconButton
        icon={ArrowLeft01Icon}
        label={t("log.previousMonth")}
        variant="secondary"
        isDirectional
        isDisabled={previousDate === undefined}
        onPress={() => onSelect(previousDate)}
      />
      <IconButton
        icon={ArrowRight01Icon}
        label={t("log.nextMonth")}
        variant="secondary"
        isDirectional
        isDisabled={nextDate === undefined}
        onPress={() => onSelect(nextDate)}
      />
    </View>
  )
}
