import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { cn } from "tailwind-variants"

import type { PartFingering } from "../part-fingering"
import type { NoteCursor } from "../use-note-cursor"
import { NeckDiagram } from "./diagram/neck-diagram"
import { FingeringSummary } from "./fingering-summary"

interface FingeringChartProps {
  partFingering: PartFingering
  cursor: NoteCursor
  className?: string
}

/** The diagram beside its words. Only the words scroll, so the diagram keeps its size. */
export function FingeringChart({
  partFingering,
  cursor,
  className,
}: FingeringChartProps): ReactNode {
  const { t } = useTranslation()
  const { chartInstrument, instrument, fingerings } = partFingering
  const fingering = fingerings[cursor.eventIndex]
  return (
    <View className={cn("w-full max-w-[520px] flex-1 flex-row gap-4", className)}>
      <NeckDiagram
        chartInstrument={chartInstrument}
        instrument={instrument}
        fingering={fingering}
        isHorizontal={false}
        className="w-[58%]"
      />
      <ScrollView
        className="flex-1"
        contentContainerClassName="grow justify-center"
        alwaysBounceVertical={false}
      >
        <View
          role="group"
          aria-label={t("fingering.chart")}
          aria-live={cursor.isPlaying ? "off" : "polite"}
          className="gap-1"
        >
          <FingeringSummary instrument={instrument} fingering={fingering} />
        </View>
      </ScrollView>
    </View>
  )
}
