import { useFocusEffect } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { cn } from "tailwind-variants"

import { ContinuousStaff } from "@/components/staff/continuous-staff"
import { Card } from "@/components/ui/card"
import { ScreenFooter } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { useColor } from "@/components/ui/use-color"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { useServices } from "@/services/context"

import { CHART_INSTRUMENTS, type ChartInstrument, findChartInstrument } from "../instruments"
import { useNoteCursor } from "../use-note-cursor"
import { usePartFingering } from "../use-part-fingering"
import { FingeringChart } from "./fingering-chart"
import { NoteTransport } from "./note-transport"

const STAFF_SCALE = 1.5

/** The active part must have a pitched note. */
export function FingeringView(openedScore: OpenedScore): ReactNode {
  const { activePart, music } = openedScore
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const currentNoteColor = useColor("link")
  const [instrument, setInstrument] = useState(
    findChartInstrument(activePart.instrument) ?? "violin"
  )
  const partFingering = usePartFingering(music, activePart.id, instrument)
  const cursor = useNoteCursor(openedScore, partFingering)
  const isLandscape = width > height

  // Both hands are on the instrument.
  useFocusEffect(useServices().device.keepScreenAwake)

  function selectInstrument(nextInstrument: ChartInstrument): void {
    cursor.selectEvent(cursor.eventIndex)
    setInstrument(nextInstrument)
  }

  const instrumentTabs = (
    <SegmentedControl
      label={t("fingering.instrument")}
      options={CHART_INSTRUMENTS.map((value) => ({ value, label: t(`instruments.${value}`) }))}
      value={instrument}
      onChange={selectInstrument}
    />
  )
  const staff = (
    <Card
      className={cn(
        "overflow-hidden px-2 py-0",
        isLandscape ? "max-h-[280px] flex-1" : "h-[22%] min-h-[88px]"
      )}
    >
      <ContinuousStaff
        score={music.notation}
        partId={activePart.id}
        timeline={music.timeline}
        events={partFingering.events}
        position={cursor.position}
        scale={STAFF_SCALE}
        isScrollEnabled={!cursor.isPlaying}
        getEventColor={(eventIndex) =>
          eventIndex === cursor.eventIndex ? currentNoteColor : undefined
        }
        onEventPress={cursor.selectEvent}
        className="flex-1"
      />
    </Card>
  )
  const transport = <NoteTransport cursor={cursor} eventCount={partFingering.events.length} />

  if (isLandscape) {
    return (
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <View className="flex-1 justify-center gap-3 px-4">
            {instrumentTabs}
            {staff}
          </View>
          <ScreenFooter className="border-t-0">{transport}</ScreenFooter>
        </View>
        <View className="w-[46%] pe-4 pb-4">
          <FingeringChart partFingering={partFingering} cursor={cursor} />
        </View>
      </View>
    )
  }
  return (
    <>
      <View className="w-full max-w-[720px] flex-1 gap-3 self-center px-4 py-2">
        {instrumentTabs}
        {staff}
        <FingeringChart partFingering={partFingering} cursor={cursor} className="self-center" />
      </View>
      <ScreenFooter>{transport}</ScreenFooter>
    </>
  )
}
