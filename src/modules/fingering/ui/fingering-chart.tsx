import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { cn } from "tailwind-variants"

import { ChangeAnnouncement } from "@/components/ui/announcement"

import { describeFingering } from "../description"
import type { PartFingering } from "../part-fingering"
import type { NoteCursor } from "../use-note-cursor"
import { NeckDiagram } from "./diagram/neck-diagram"
import { FingeringSummary } from "./fingering-summary"

/** From this system text size on, the words get more of the width than the diagram. */
const LARGE_FONT_SCALE = 1.3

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
  const { fontScale } = useWindowDimensions()
  const { chartInstrument, instrument, fingerings } = partFingering
  const fingering = fingerings[cursor.eventIndex]
  return (
    <View className={cn("w-full max-w-[520px] flex-1 flex-row gap-4", className)}>
      <NeckDiagram
        chartInstrument={chartInstrument}
        instrument={instrument}
        fingering={fingering}
        isHorizontal={false}
        className={fontScale < LARGE_FONT_SCALE ? "w-[58%]" : "w-[42%]"}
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
          {!cursor.isPlaying && (
            <ChangeAnnouncement
              message={describeFingering(instrument, fingering, t).join(t("scores.listSeparator"))}
            />
          )}
        </View>
      </ScrollView>
    </View>
  )
}
