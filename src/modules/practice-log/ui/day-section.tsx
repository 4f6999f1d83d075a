import { parseISO } from "date-fns/parseISO"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { useFormatters } from "@/localization/formatters"
import type { GameResult } from "@/modules/results/game-result"

import { useDaySessions } from "../queries"
import { EntryList } from "./entry-list"

interface DaySectionProps {
  localDate: string
  isToday: boolean
  durationSec: number
  results: readonly GameResult[]
}

export function DaySection({
  localDate,
  isToday,
  durationSec,
  results,
}: DaySectionProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate, formatDuration } = useFormatters()
  const sessionsQuery = useDaySessions(localDate)
  const [isEditing, setIsEditing] = useState(false)
  const hasEntries = durationSec > 0 || results.length > 0

  return (
    <View>
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2.5">
          <Text role="heading" variant="title" className="shrink">
            {isToday ? t("log.today") : formatDate(parseISO(localDate), "dayAndMonth")}
          </Text>
          {durationSec > 0 && <Text className="text-muted">{formatDuration(durationSec)}</Text>}
        </View>
        {hasEntries && (
          <Touchable
            onPress={() => setIsEditing(!isEditing)}
            className="min-h-11 min-w-11 items-end justify-center"
          >
            <Text variant="label" className="text-[15px] text-link">
              {t(isEditing ? "common.done" : "log.edit")}
            </Text>
          </Touchable>
        )}
      </View>
      <EntryList sessions={sessionsQuery.data ?? []} results={results} isEditing={isEditing} />
      {sessionsQuery.isError && (
        <Button
          label={t("common.retry")}
          variant="secondary"
          onPress={() => void sessionsQuery.refetch()}
        />
      )}
      {!hasEntries && (
        <View className="mt-1 rounded-2xl border border-dashed border-track p-6">
          <Text className="text-center text-muted">{t("log.noEntries")}</Text>
        </View>
      )}
    </View>
  )
}
