import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import RepeatIcon from "@hugeicons/core-free-icons/RepeatIcon"
import type { TFunction } from "i18next"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import type { ScoreMeasure } from "@/music/notation/notation"

import {
  beginLoop,
  getPlayedMeasureNumbers,
  isSelectionActive,
  type MeasureSelection,
} from "../selection"
import { Chip } from "./chip"

interface SelectionBarProps {
  selection: MeasureSelection
  measures: readonly ScoreMeasure[]
  onChange: (selection: MeasureSelection) => void
}

function describeSelection(
  selection: MeasureSelection,
  measures: readonly ScoreMeasure[],
  t: TFunction
): string {
  if (selection.pendingBound === "start") return t("scoreDetail.selection.pickFirst")
  if (selection.pendingBound === "end") return t("scoreDetail.selection.pickLast")
  const numbers = getPlayedMeasureNumbers(selection, measures)
  if (numbers === undefined) return t("scoreDetail.selection.hint")
  if (selection.endMeasureIndex === undefined) return t("scoreDetail.selection.start", numbers)
  const isSingleMeasure = selection.startMeasureIndex === selection.endMeasureIndex
  return t(`scoreDetail.selection.${isSingleMeasure ? "loopBar" : "loopBars"}`, numbers)
}

/** Says what a tap on the staff does or has selected, with the buttons that loop and clear it. */
export function SelectionBar({ selection, measures, onChange }: SelectionBarProps): ReactNode {
  const { t } = useTranslation()
  const isActive = isSelectionActive(selection)
  return (
    <View className="min-h-11 flex-1 flex-row items-center gap-1">
      <Text
        aria-live="polite"
        variant={isActive ? "label" : "detail"}
        maxFontSizeMultiplier={1.4}
        className={cn("flex-1", isActive && "text-link")}
      >
        {describeSelection(selection, measures, t)}
      </Text>
      {selection.endMeasureIndex === undefined && selection.pendingBound === undefined && (
        <Chip
          label={t("scoreDetail.selection.loop")}
          startIcon={RepeatIcon}
          onPress={() => onChange(beginLoop(selection))}
        />
      )}
      {isActive && (
        <IconButton
          icon={Cancel01Icon}
          label={t("scoreDetail.selection.clear")}
          onPress={() => onChange({})}
        />
      )}
    </View>
  )
}
