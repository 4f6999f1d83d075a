import ChampionIcon from "@hugeicons/core-free-icons/ChampionIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { StatusPill } from "@/components/ui/status-pill"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"
import { findPersonalBest, type GameResult, truncateAccuracy } from "@/modules/results/game-result"
import { useScoreResults } from "@/modules/results/queries"
import { StarRating } from "@/modules/results/ui/star-rating"

import type { UnscoredReason } from "../../run-state"
import { PracticeOnlyPill } from "../practice-only-pill"

interface ResultProps {
  result: GameResult
}

function RunDetails({ result }: ResultProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate, formatTempo, joinDetails } = useFormatters()
  const details = [
    result.partName,
    formatTempo(result.tempoBpm),
    ...(result.rhythmOnly ? [t("result.rhythmOnly")] : []),
    formatDate(new Date(result.playedAt), "date"),
  ]
  return (
    <Text variant="detail" numberOfLines={3} className="text-center text-[14px] text-foreground/75">
      {joinDetails(details)}
    </Text>
  )
}

function PersonalBest({ result }: ResultProps): ReactNode {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  const { data: results } = useScoreResults(result.scoreId)
  if (results === undefined) return null
  // A result that has just been played is not stored yet.
  const best = findPersonalBest([result, ...results], result)
  if (best.accuracy === 0) return null
  const label =
    best.id === result.id
      ? t("result.newBest")
      : t("result.best", { accuracy: formatPercent(truncateAccuracy(best.accuracy)) })
  return <StatusPill icon={ChampionIcon} label={label} />
}

export function ScoredSummary({ result }: ResultProps): ReactNode {
  const { formatPercent } = useFormatters()
  return (
    <View className="items-center">
      <StarRating stars={result.stars} size={42} isAnimated />
      <Text variant="numeral" className="text-[88px] leading-[104px] tracking-[-3px]">
        {formatPercent(truncateAccuracy(result.accuracy))}
      </Text>
      <Text variant="strong" numberOfLines={3} className="mb-0.5 text-center">
        {result.title}
      </Text>
      <RunDetails result={result} />
      <View className="mt-3 min-h-9 max-w-full">
        <PersonalBest result={result} />
      </View>
    </View>
  )
}

export function UnscoredSummary({
  result,
  reason,
}: ResultProps & { reason: UnscoredReason }): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="items-center py-4">
      <Text variant="headline" numberOfLines={3} className="mb-1 text-center">
        {result.title}
      </Text>
      <RunDetails result={result} />
      <View className="mt-6 max-w-full">
        <PracticeOnlyPill reason={reason} />
      </View>
      <Text className="mt-3 max-w-[300px] text-center text-foreground/75">
        {t(`result.unscoredReasons.${reason}`)}
      </Text>
    </View>
  )
}
