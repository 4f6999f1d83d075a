import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Announcement } from "@/components/ui/announcement"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"
import { truncateAccuracy } from "@/modules/results/game-result"
import { calculateAccuracy } from "@/music/judging/scoring"

import { countStreak, type Run } from "../run-state"
import { countNoteJudgments } from "../run-summary"
import { PracticeOnlyPill } from "./practice-only-pill"

interface StatisticProps {
  label: string
  value: string
  className: string
}

function Statistic({ label, value, className }: StatisticProps): ReactNode {
  return (
    <View accessible className={className}>
      <Text
        variant="detail"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="text-foreground/75"
      >
        {label}
      </Text>
      <Text
        variant="numeral"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-[38px] leading-[44px] tracking-[-1px]"
      >
        {value}
      </Text>
    </View>
  )
}

/** The accuracy so far and the streak, or the label of a run that has no score. */
export function RunStatistics({
  judgments,
  unscoredReason,
}: Pick<Run, "judgments" | "unscoredReason">): ReactNode {
  const { t } = useTranslation()
  const { formatNumber, formatPercent } = useFormatters()

  if (unscoredReason !== undefined) {
    return (
      <View className="min-h-[62px] justify-center">
        <Announcement message={t("game.practiceOnly")} />
        <PracticeOnlyPill reason={unscoredReason} />
      </View>
    )
  }
  const accuracy = truncateAccuracy(calculateAccuracy(countNoteJudgments(judgments)))
  return (
    <View className="flex-row justify-between gap-2">
      <Statistic
        label={t("game.accuracy")}
        value={judgments.length === 0 ? "–" : formatPercent(accuracy)}
        className="shrink items-start"
      />
      <Statistic
        label={t("game.streak")}
        value={formatNumber(countStreak(judgments))}
        className="shrink items-end"
      />
    </View>
  )
}
