import UserGroupIcon from "@hugeicons/core-free-icons/UserGroupIcon"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/empty-state"
import { StackHeader } from "@/components/ui/header"
import { Screen } from "@/components/ui/screen"
import { type OpenedScore, ScoreGate } from "@/modules/scores/ui/score-gate"
import { useServices } from "@/services/context"

import { useEnsemble } from "../store"
import { useEntryForm } from "../use-entry-form"
import { EntryView } from "./entry-view"
import { FailureView } from "./failure-view"
import { RoomView } from "./room-view"

function UnavailableScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <StackHeader title={t("scoreDetail.ensemble")} />
      <EmptyState
        icon={UserGroupIcon}
        title={t("ensemble.unavailable.title")}
        message={t("ensemble.unavailable.message")}
      />
    </Screen>
  )
}

function Ensemble({ openedScore }: { openedScore: OpenedScore }): ReactNode {
  const room = useEnsemble((ensemble) => ensemble.room)
  const failure = useEnsemble((ensemble) => ensemble.failure)
  const leaveRoom = useEnsemble((ensemble) => ensemble.leaveRoom)
  const form = useEntryForm(openedScore)

  useEffect(() => () => leaveRoom(), [leaveRoom])

  if (room !== undefined) return <RoomView openedScore={openedScore} room={room} />
  if (failure !== undefined && failure !== "unknownCode") {
    return (
      <FailureView failure={failure} onRetry={() => form.submitValues()} onDismiss={leaveRoom} />
    )
  }
  return <EntryView openedScore={openedScore} form={form} />
}

export function EnsembleScreen(): ReactNode {
  const { ensembleSocket } = useServices()
  if (!ensembleSocket.isConfigured) return <UnavailableScreen />
  return (
    <ScoreGate>
      {(openedScore) => (
        <Screen>
          <Ensemble openedScore={openedScore} />
        </Screen>
      )}
    </ScoreGate>
  )
}
