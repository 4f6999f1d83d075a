import StarIcon from "@hugeicons/core-free-icons/StarIcon"
import { router } from "expo-router"
import type { ComponentProps, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Cover } from "@/components/cover/cover"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { useFormatters } from "@/localization/formatters"
import { MAX_STAR_COUNT } from "@/modules/results/game-result"
import { useBestStars } from "@/modules/results/queries"
import { useToday } from "@/services/use-today"

import { getEffectiveTempo, type Score } from "../score"
import { formatSelectedParts, formatLastPlayed } from "../score-summary"

function BestStars({ scoreId }: { scoreId: string }): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const stars = useBestStars().data?.[scoreId]
  if (stars === undefined) return null
  return (
    <View
      role="img"
      aria-label={t("result.stars", { stars, total: MAX_STAR_COUNT })}
      className="flex-row items-center gap-1"
    >
      <Icon icon={StarIcon} size={14} color="star" fillOpacity={1} />
      <Text variant="label" className="text-[13px] tabular-nums">
        {formatNumber(stars)}
      </Text>
    </View>
  )
}

interface ScoreRowProps extends Partial<ComponentProps<typeof Touchable>> {
  score: Score
}

/** A score's cover and summary. Pressing it opens the score, unless `onPress` is given. */
export function ScoreRow({ score, className, ...props }: ScoreRowProps): ReactNode {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const todayEpochMs = useToday()
  const details = [
    formatters.formatTempo(getEffectiveTempo(score)),
    formatLastPlayed(score.lastPlayedAt, todayEpochMs, t, formatters),
  ]
  return (
    <Touchable
      onPress={() => router.navigate(`/score/${score.id}`)}
      className={cn("flex-row items-center gap-3 px-4 py-2", className)}
      {...props}
    >
      <Cover title={score.title} />
      <View className="flex-1 gap-px">
        <Text variant="strong" numberOfLines={2}>
          {score.title}
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {formatSelectedParts(score.parts, t)}
        </Text>
        <Text variant="detail">{formatters.joinDetails(details)}</Text>
      </View>
      <BestStars scoreId={score.id} />
    </Touchable>
  )
}
