import MusicNote01Icon from "@hugeicons/core-free-icons/MusicNote01Icon"
import UserGroupIcon from "@hugeicons/core-free-icons/UserGroupIcon"
import { useFocusEffect } from "expo-router"
import { usePreventRemove } from "expo-router/react-navigation"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { KeyboardAvoidingView } from "react-native"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { DoubleTapGuard } from "@/components/ui/double-tap-guard"
import { StackHeader } from "@/components/ui/header"
import { IconButton } from "@/components/ui/icon-button"
import { ScreenContent } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useDeferredTriggers } from "@/modules/focus-mode/use-deferred-triggers"
import { getPartName } from "@/modules/scores/part-name"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { useServices } from "@/services/context"

import type { Room } from "../room-state"
import { useEnsemble } from "../store"
import { useRunDraft } from "../use-run-draft"
import { useRunStatus } from "../use-run-status"
import { ConnectionBanner } from "./connection-banner"
import { MemberList } from "./member-list"
import { RoomCodeCard } from "./room-code-card"
import { ScoreView } from "./score-view"
import { StartFooter, StartPanel } from "./start-controls"
import { RunFooter, WaitingFooter } from "./status-footer"

interface RoomViewProps {
  openedScore: OpenedScore
  room: Room
}

function Lobby({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation()
  return (
    <ScreenContent>
      <RoomCodeCard code={room.code} />
      <MemberList members={room.members} />
      <Text variant="detail">{t("ensemble.privacy")}</Text>
    </ScreenContent>
  )
}

/** The user switches between the lobby and the score, and each start switches to the score. */
function useScoreVisibility({ run }: Room): [boolean, (isScoreShown: boolean) => void] {
  const [isScoreShown, setIsScoreShown] = useState(false)
  const [lastStartAtEpochMs, setLastStartAtEpochMs] = useState<number>()
  if (run !== undefined && run.startAtEpochMs !== lastStartAtEpochMs) {
    setLastStartAtEpochMs(run.startAtEpochMs)
    setIsScoreShown(true)
  }
  return [isScoreShown, setIsScoreShown]
}

export function RoomView({ openedScore, room }: RoomViewProps): ReactNode {
  const { score, activePart, music } = openedScore
  const { measures } = music.notation
  const { role, run } = room
  const { t } = useTranslation()
  const leaveRoom = useEnsemble((ensemble) => ensemble.leaveRoom)
  const status = useRunStatus(room, music.timeline)
  const draft = useRunDraft(score)
  const [isScoreShown, setIsScoreShown] = useScoreVisibility(room)
  const [isExitRequested, setIsExitRequested] = useState(false)
  const isStartable = role === "leader" && run === undefined

  useFocusEffect(useServices().device.keepScreenAwake)
  useDeferredTriggers()
  usePreventRemove(true, () => setIsExitRequested(true))

  return (
    <>
      <StackHeader
        title={score.title}
        subtitle={isScoreShown ? getPartName(activePart, t) : undefined}
        exitType="close"
        onExit={() => setIsExitRequested(true)}
        actions={
          <IconButton
            icon={isScoreShown ? UserGroupIcon : MusicNote01Icon}
            label={t(isScoreShown ? "ensemble.members" : "ensemble.showScore")}
            onPress={() => setIsScoreShown(!isScoreShown)}
          />
        }
      />
      <ConnectionBanner />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {isScoreShown ? (
          <ScoreView
            openedScore={openedScore}
            room={room}
            status={status}
            draft={isStartable ? draft : undefined}
          />
        ) : (
          <Lobby room={room} />
        )}
        <DoubleTapGuard contentKey={run !== undefined} className="shrink">
          {run !== undefined && (
            <RunFooter run={run} role={role} status={status} measures={measures} />
          )}
          {run === undefined && role === "member" && <WaitingFooter />}
          {isStartable && isScoreShown && <StartPanel draft={draft} measures={measures} />}
          {isStartable && !isScoreShown && (
            <StartFooter draft={draft} onShowOptions={() => setIsScoreShown(true)} />
          )}
        </DoubleTapGuard>
      </KeyboardAvoidingView>
      <ConfirmDialog
        isOpen={isExitRequested}
        title={t(`ensemble.exit.${role}.title`)}
        message={t(`ensemble.exit.${role}.message`)}
        confirmLabel={t(`ensemble.exit.${role}.confirm`)}
        isDestructive
        onConfirm={leaveRoom}
        onCancel={() => setIsExitRequested(false)}
      />
    </>
  )
}
