import FilterHorizontalIcon from "@hugeicons/core-free-icons/FilterHorizontalIcon"
import PlayIcon from "@hugeicons/core-free-icons/PlayIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { ScreenFooter } from "@/components/ui/screen"
import { Stepper } from "@/components/ui/stepper"
import { Text } from "@/components/ui/text"
import { ControlPanel } from "@/modules/score-detail/ui/control-panel"
import { TempoField } from "@/modules/score-detail/ui/tempo-field"
import type { ScoreMeasure } from "@/music/notation/notation"

import { useEnsemble } from "../store"
import type { RunDraft } from "../use-run-draft"

function StartButton({ draft: { bpm, startMeasureIndex } }: { draft: RunDraft }): ReactNode {
  const { t } = useTranslation()
  const isConnected = useEnsemble((ensemble) => ensemble.isConnected)
  const startRun = useEnsemble((ensemble) => ensemble.startRun)
  return (
    <Button
      label={
        isConnected ? t("ensemble.startAt", { bpm: Math.round(bpm) }) : t("ensemble.reconnecting")
      }
      icon={PlayIcon}
      isIconFilled
      isLoading={!isConnected}
      onPress={() => startRun({ bpm, startMeasureIndex })}
      className="flex-1"
    />
  )
}

interface StartFooterProps {
  draft: RunDraft
  onShowOptions: () => void
}

/** The leader's controls below the lobby. */
export function StartFooter({ draft, onShowOptions }: StartFooterProps): ReactNode {
  const { t } = useTranslation()
  return (
    <ScreenFooter>
      <StartButton draft={draft} />
      <IconButton
        icon={FilterHorizontalIcon}
        label={t("ensemble.startOptions")}
        variant="secondary"
        size={54}
        onPress={onShowOptions}
      />
    </ScreenFooter>
  )
}

interface StartPanelProps {
  draft: RunDraft
  measures: readonly Pick<ScoreMeasure, "number">[]
}

/** The leader's controls below the score. */
export function StartPanel({ draft, measures }: StartPanelProps): ReactNode {
  const { t } = useTranslation()
  return (
    <ControlPanel
      footer={
        <View className="flex-row">
          <StartButton draft={draft} />
        </View>
      }
    >
      <View className="flex-row flex-wrap gap-x-8 gap-y-2 py-2">
        <View className="max-w-full grow">
          <TempoField
            originalBpm={draft.originalBpm}
            overrideBpm={draft.overrideBpm}
            onChange={draft.setOverrideBpm}
          />
        </View>
        <View className="max-w-full grow flex-row flex-wrap items-center justify-between gap-x-2">
          <Stepper
            label={t("ensemble.startBar")}
            value={draft.startMeasureIndex}
            min={0}
            max={measures.length - 1}
            onChange={draft.setStartMeasureIndex}
            className="max-w-full gap-2"
          >
            <Text variant="strong" aria-live="polite" className="min-w-[94px] shrink text-center">
              {t("staff.bar", { number: measures[draft.startMeasureIndex].number })}
            </Text>
          </Stepper>
          <Text variant="detail" className="shrink">
            {t("scoreDetail.selection.hint")}
          </Text>
        </View>
      </View>
    </ControlPanel>
  )
}
