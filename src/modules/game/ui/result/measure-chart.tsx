import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon"
import RepeatIcon from "@hugeicons/core-free-icons/RepeatIcon"
import type { TFunction } from "i18next"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Card } from "@/components/ui/card"
import { DirectionalView } from "@/components/ui/directional-view"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import type { GameResult } from "@/modules/results/game-result"

import { listMeasureColumns } from "../../measure-columns"

const CHART_HEIGHT = 56
const MIN_COLUMN_HEIGHT = 6
const MAX_SPACED_COLUMN_COUNT = 36
const STRONG_ACCURACY = 85
const FAIR_ACCURACY = 50
/** A smaller mean error is within the precision of onset detection. */
const MIN_TENDENCY_MS = 15

function getColumnClassName(accuracy: number | null): string {
  if (accuracy === null) return "bg-track"
  if (accuracy >= STRONG_ACCURACY) return "bg-success"
  return accuracy >= FAIR_ACCURACY ? "bg-warning" : "bg-danger"
}

function formatTendency(meanTimingErrorMs: number, t: TFunction): string {
  const milliseconds = Math.abs(meanTimingErrorMs)
  if (milliseconds < MIN_TENDENCY_MS) return t("result.tendency.onTime")
  return t(meanTimingErrorMs < 0 ? "result.tendency.early" : "result.tendency.late", {
    milliseconds,
  })
}

interface PassageLinkProps {
  passage: NonNullable<GameResult["weakestPassage"]>
  onPress: () => void
}

function PassageLink({ passage, onPress }: PassageLinkProps): ReactNode {
  const { t } = useTranslation()
  const { startMeasureNumber: first, endMeasureNumber: last } = passage
  return (
    <Touchable onPress={onPress} className="-my-3 min-h-12 flex-row items-center gap-2">
      <Icon icon={RepeatIcon} size={18} color="link" />
      <Text variant="label" className="flex-1 text-[15px] text-link">
        {first === last
          ? t("scoreDetail.practiseBar", { first })
          : t("scoreDetail.practiseBars", { first, last })}
      </Text>
      <Icon icon={ArrowRight01Icon} size={18} color="link" isDirectional />
    </Touchable>
  )
}

interface MeasureChartProps {
  result: GameResult
  /** Opens the weakest passage. Absent when its part is no longer in the library. */
  onPractise?: () => void
}

export function MeasureChart({ result, onPractise }: MeasureChartProps): ReactNode {
  const { t } = useTranslation()
  const { measureAccuracies, meanTimingErrorMs, weakestPassage } = result
  const columns = listMeasureColumns(measureAccuracies)
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="strong">
          {t("result.barByBar")}
        </Text>
        {meanTimingErrorMs !== undefined && (
          <Text variant="detail">{formatTendency(meanTimingErrorMs, t)}</Text>
        )}
      </View>
      <DirectionalView
        direction="ltr"
        aria-hidden
        className={cn(
          "flex-row items-end justify-center",
          columns.length > MAX_SPACED_COLUMN_COUNT ? "gap-px" : "gap-[3px]"
        )}
        style={{ height: CHART_HEIGHT }}
      >
        {columns.map((accuracy, columnIndex) => (
          <View
            key={columnIndex}
            className={cn("max-w-10 flex-1 rounded-[5px]", getColumnClassName(accuracy))}
            style={{
              height: Math.max(MIN_COLUMN_HEIGHT, (CHART_HEIGHT * (accuracy ?? 0)) / 100),
            }}
          />
        ))}
      </DirectionalView>
      {weakestPassage && onPractise && (
        <PassageLink passage={weakestPassage} onPress={onPractise} />
      )}
    </Card>
  )
}
