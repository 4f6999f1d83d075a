import { router } from "expo-router"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { useFormatters } from "@/localization/formatters"

import { type GameResult, truncateAccuracy } from "../game-result"
import { StarRating } from "./star-rating"

interface ResultRowProps {
  result: GameResult
  /** "title" suits a day's results, and "date" the results of one score. */
  heading?: "title" | "date"
}

/** A row without horizontal padding that opens the Result screen. */
export function ResultRow({ result, heading = "title" }: ResultRowProps): ReactNode {
  const { formatDate, formatPercent, formatTempo, joinDetails } = useFormatters()
  const playedAt = new Date(result.playedAt)
  const details = [formatDate(playedAt, "time"), result.partName, formatTempo(result.tempoBpm)]
  return (
    <Touchable
      onPress={() => router.navigate(`/result/${result.id}`)}
      className="min-h-[58px] flex-row items-center gap-3 py-1.5"
    >
      <View className="size-11 items-center justify-center rounded-xl bg-default">
        <Text variant="label" maxFontSizeMultiplier={1} className="text-[13px] tracking-[-0.3px]">
          {formatPercent(truncateAccuracy(result.accuracy))}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {heading === "title" ? result.title : formatDate(playedAt, "date")}
        </Text>
        <Text variant="detail" numberOfLines={2}>
          {joinDetails(details)}
        </Text>
      </View>
      <StarRating stars={result.stars} />
    </Touchable>
  )
}
