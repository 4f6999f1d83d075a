import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { SharedValue } from "react-native-reanimated"

import { SwitchRow } from "@/components/ui/switch-row"
import { CompactChart } from "@/modules/fingering/ui/compact-chart"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { useSetting } from "@/modules/settings/store"
import type { Instrument } from "@/music/notation/instrument"

import type { RunPlan } from "../run-plan"
import { useChartInstrument } from "../use-chart-instrument"
import { useCurrentIndex } from "../use-run-position"

interface RunFingeringProps {
  openedScore: OpenedScore
  plan: RunPlan
  position: SharedValue<number>
}

/** The fingering of the current note, or of the first during the count-in. */
export function RunFingering({ openedScore, plan, position }: RunFingeringProps): ReactNode {
  const [isShown] = useSetting("isGameFingeringShown")
  const chartInstrument = useChartInstrument(openedScore.activePart.instrument)
  const noteIndex = Math.max(0, useCurrentIndex(position, plan.notes))
  if (!isShown || chartInstrument === undefined) return null
  const event = plan.setup.events[plan.notes[noteIndex].eventIndex]
  return (
    <View className="px-4">
      <CompactChart music={openedScore.music} chartInstrument={chartInstrument} event={event} />
    </View>
  )
}

export function FingeringSwitch({ instrument }: { instrument: Instrument }): ReactNode {
  const { t } = useTranslation()
  const [isShown, setIsShown] = useSetting("isGameFingeringShown")
  const chartInstrument = useChartInstrument(instrument)
  if (chartInstrument === undefined) return null
  return (
    <SwitchRow
      label={t("fingering.chart")}
      isOn={isShown}
      onChange={setIsShown}
      className="-mb-2 px-1"
    />
  )
}
