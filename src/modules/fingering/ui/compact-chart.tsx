import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/text"

import { describeBriefly } from "../description"
import type { PartFingering } from "../part-fingering"
import type { Fingering } from "../types"
import { NeckDiagram } from "./diagram/neck-diagram"
import { NoteNames } from "./note-names"

interface CompactChartProps extends Pick<PartFingering, "chartInstrument" | "instrument"> {
  fingering: Fingering
}

/** A card of constant height, so that nothing around it moves from note to note. */
export function CompactChart({
  chartInstrument,
  instrument,
  fingering,
}: CompactChartProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      role="group"
      aria-label={t("fingering.chart")}
      className="h-[140px] w-full max-w-[480px] flex-row gap-2 self-center overflow-hidden rounded-2xl border border-foreground/10 bg-foreground/5 px-3"
    >
      <NeckDiagram
        chartInstrument={chartInstrument}
        instrument={instrument}
        fingering={fingering}
        isHorizontal
        className="mt-2 mb-0.5 flex-1"
      />
      <View className="w-[96px] justify-center">
        <NoteNames fingering={fingering} isCompact />
        {describeBriefly(instrument, fingering, t).map((line) => (
          <Text
            key={line}
            variant="detail"
            maxFontSizeMultiplier={1.2}
            className="text-foreground/75"
          >
            {line}
          </Text>
        ))}
      </View>
    </View>
  )
}
