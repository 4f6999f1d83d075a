import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SwitchRow } from "@/components/ui/switch-row"
import { updateScore } from "@/modules/scores/repository"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { useServices } from "@/services/context"

import { TempoField } from "./tempo-field"

interface PracticeSettingsProps extends Pick<OpenedScore, "score" | "activePart"> {
  /** Leaves out what has no effect on Listen Once. */
  isListening: boolean
}

/** The tempo and Rhythm practice, side by side where there is room. */
export function PracticeSettings({
  score,
  activePart,
  isListening,
}: PracticeSettingsProps): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const { isChordal } = activePart
  return (
    <View className="flex-row flex-wrap items-center gap-x-10 gap-y-2 pt-2 pb-0.5">
      <View className="grow basis-[288px]">
        <TempoField
          originalBpm={score.originalTempo}
          overrideBpm={score.tempoOverride}
          onChange={(tempoOverride) => void updateScore(services, score.id, { tempoOverride })}
        />
      </View>
      {!isListening && (
        <SwitchRow
          label={t("scoreDetail.rhythmPractice")}
          description={t(
            isChordal ? "scoreDetail.chordalPartHint" : "scoreDetail.rhythmPracticeHint"
          )}
          isOn={score.rhythmOnly || isChordal}
          isDisabled={isChordal}
          onChange={(rhythmOnly) => void updateScore(services, score.id, { rhythmOnly })}
          className="min-h-11 grow basis-[260px] p-0"
        />
      )}
    </View>
  )
}
