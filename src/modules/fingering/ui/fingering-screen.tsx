import MusicNote01Icon from "@hugeicons/core-free-icons/MusicNote01Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { StackHeader } from "@/components/ui/header"
import { Screen } from "@/components/ui/screen"
import { useGoBack } from "@/components/ui/use-go-back"
import { type OpenedScore, ScoreGate } from "@/modules/scores/ui/score-gate"

import { FingeringView } from "./fingering-view"

function ScoreFingering(openedScore: OpenedScore): ReactNode {
  const { score, activePart, music } = openedScore
  const { t } = useTranslation()
  const goBack = useGoBack(`/score/${score.id}`)
  const hasPitches = music.getNoteEvents(activePart.id).some(({ pitches }) => pitches.length > 0)
  return (
    <Screen>
      <StackHeader title={t("fingering.title")} onExit={goBack} />
      {hasPitches ? (
        <FingeringView key={activePart.id} {...openedScore} />
      ) : (
        <EmptyState
          icon={MusicNote01Icon}
          title={t("fingering.noNotes.title")}
          message={t("fingering.noNotes.message")}
        >
          <Button label={t("common.back")} onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  )
}

export function FingeringScreen(): ReactNode {
  return <ScoreGate>{(openedScore) => <ScoreFingering {...openedScore} />}</ScoreGate>
}
