import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon"
import FilterHorizontalIcon from "@hugeicons/core-free-icons/FilterHorizontalIcon"
import { useFocusEffect } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { KeyboardAvoidingView, View } from "react-native"

import { WrappedStaff } from "@/components/staff/wrapped-staff"
import { DoubleTapGuard } from "@/components/ui/double-tap-guard"
import { StackHeader } from "@/components/ui/header"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { updateScore } from "@/modules/scores/repository"
import { type OpenedScore, ScoreGate } from "@/modules/scores/ui/score-gate"
import { useSetting } from "@/modules/settings/store"
import { useServices } from "@/services/context"

import { getSelectedRange, isSelectionActive, selectMeasures } from "../selection"
import { useControlsLayout } from "../use-controls-layout"
import { useListenOnce } from "../use-listen-once"
import { useSelection } from "../use-selection"
import { ControlPanel } from "./control-panel"
import { PartSelector } from "./part-selector"
import { PracticeSettings } from "./practice-settings"
import { ScoreActions } from "./score-actions"
import { ScoreDetailMenu } from "./score-detail-menu"
import { SelectionBar } from "./selection-bar"
import { TransportButtons } from "./transport-buttons"

function ScoreDetail(openedScore: OpenedScore): ReactNode {
  const { score, activePart, music } = openedScore
  const { measures, parts } = music.notation
  const { t } = useTranslation()
  const services = useServices()
  const [staffScale] = useSetting("staffScale")
  const [isFullScoreShown] = useSetting("isFullScoreShown")
  const [selection, setSelection] = useSelection(measures.length)
  const { isCompact, isExpanded, toggleExpanded } = useControlsLayout()
  const listenOnce = useListenOnce(openedScore, selection)
  const isListening = listenOnce.cursor !== undefined

  // A musician who plays from the page does not touch the screen.
  useFocusEffect(services.device.keepScreenAwake)

  const actions = (
    <DoubleTapGuard contentKey={isListening}>
      {isListening ? (
        <TransportButtons listenOnce={listenOnce} isCompact={isCompact} />
      ) : (
        <ScoreActions
          scoreId={score.id}
          measures={measures}
          selection={selection}
          isCompact={isCompact}
          onListen={listenOnce.play}
        />
      )}
    </DoubleTapGuard>
  )
  const controlsToggle = (
    <IconButton
      icon={isExpanded ? ArrowDown01Icon : FilterHorizontalIcon}
      label={t(isExpanded ? "scoreDetail.hideControls" : "scoreDetail.showControls")}
      onPress={toggleExpanded}
    />
  )

  return (
    <Screen>
      <StackHeader
        title={score.title}
        actions={
          <>
            {isCompact && <View className="pe-2">{actions}</View>}
            {isCompact && controlsToggle}
            <ScoreDetailMenu score={score} />
          </>
        }
      />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {/* In landscape the keyboard leaves room only for the tempo field, so all of this shrinks. */}
        <View className="flex-1 overflow-hidden">
          {isExpanded && parts.length > 1 && (
            <PartSelector
              parts={parts}
              activePartId={activePart.id}
              onChange={(activePartId) => void updateScore(services, score.id, { activePartId })}
            />
          )}
          <View className="h-px bg-border" />
          <WrappedStaff
            score={music.notation}
            partIds={isFullScoreShown ? parts.map((part) => part.id) : [activePart.id]}
            focusPartId={activePart.id}
            scale={staffScale}
            cursor={listenOnce.cursor}
            selection={getSelectedRange(selection)}
            onMeasurePress={(range) => setSelection(selectMeasures(selection, range))}
          />
        </View>
        {(!isCompact || isExpanded || isSelectionActive(selection)) && (
          <ControlPanel footer={isCompact ? undefined : actions}>
            {isExpanded && (
              <PracticeSettings score={score} activePart={activePart} isListening={isListening} />
            )}
            <View className="flex-row items-center">
              <SelectionBar selection={selection} measures={measures} onChange={setSelection} />
              {!isCompact && <View className="-me-2">{controlsToggle}</View>}
            </View>
          </ControlPanel>
        )}
      </KeyboardAvoidingView>
    </Screen>
  )
}

export function ScoreDetailScreen(): ReactNode {
  return <ScoreGate>{(openedScore) => <ScoreDetail {...openedScore} />}</ScoreGate>
}
