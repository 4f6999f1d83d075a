import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import type { ScoreMusic } from "@/modules/scores/score-music"
import { toNumber } from "@/music/notation/fraction"
import { findIntervalIndex } from "@/music/timeline/interval-search"
import type { NoteEvent } from "@/music/timeline/types"

import { describeFingering } from "../description"
import type { ChartInstrument } from "../instruments"
import { usePartFingering } from "../use-part-fingering"
import { NeckDiagram } from "./diagram/neck-diagram"
import { NoteNames } from "./note-names"

function getOnsetBeats(event: NoteEvent): number {
  return toNumber(event.onsetBeats)
}

interface CompactChartProps {
  music: ScoreMusic
  chartInstrument: ChartInstrument
  /** One of `music.getNoteEvents`. An unpitched event shows the note before it. */
  event: NoteEvent
}

/** A card of constant height, so that nothing around it moves from note to note. */
export function CompactChart({ music, chartInstrument, event }: CompactChartProps): ReactNode {
  const { t } = useTranslation()
  const { instrument, events, fingerings } = usePartFingering(music, event.partId, chartInstrument)
  if (events.length === 0) return null
  const fingering = fingerings[findIntervalIndex(events, getOnsetBeats, getOnsetBeats(event))]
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
        {describeFingering(instrument, fingering, t).map((line) => (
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
