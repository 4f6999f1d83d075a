import MusicNote01Icon from "@hugeicons/core-free-icons/MusicNote01Icon"
import { Redirect, useLocalSearchParams } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { MicrophoneState } from "@/components/microphone/microphone-state"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { useGoBack } from "@/components/ui/use-go-back"
import { parseSelection } from "@/modules/score-detail/selection"
import { type OpenedScore, ScoreGate } from "@/modules/scores/ui/score-gate"
import { useOutputType } from "@/services/use-output-type"

import { buildRunPlan, type RunPlan } from "../run-plan"
import { createRunSetup } from "../run-setup"
import { useRun } from "../use-run"
import { GameHeader } from "./game-header"
import { GradientScreen } from "./gradient-screen"
import { PauseMenu } from "./pause-menu"
import { RunView } from "./run-view"

function NoNotesScreen({ plan: { setup } }: { plan: RunPlan }): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack()
  return (
    <GradientScreen title={setup.title}>
      <GameHeader setup={setup} />
      <EmptyState
        icon={MusicNote01Icon}
        title={t("game.noNotes.title")}
        message={t("game.noNotes.message")}
      >
        <Button label={t("common.back")} onPress={goBack} />
      </EmptyState>
    </GradientScreen>
  )
}

function RunScreen({ plan, openedScore }: { plan: RunPlan; openedScore: OpenedScore }): ReactNode {
  const { run, capture } = useRun(plan)
  const outputType = useOutputType()
  const isMicrophoneUsable = capture.status === "capturing" || capture.status === "idle"
  const isRunShown = run !== undefined && run.phase !== "ready" && isMicrophoneUsable
  return (
    <GradientScreen
      title={plan.setup.title}
      overlay={
        isRunShown &&
        run.phase === "paused" && (
          <PauseMenu run={run} instrument={openedScore.activePart.instrument} />
        )
      }
    >
      <GameHeader setup={plan.setup} outputType={isRunShown ? outputType : undefined} />
      {isRunShown ? (
        <RunView run={run} openedScore={openedScore} />
      ) : (
        <MicrophoneState capture={capture} />
      )}
      {run?.resultId !== undefined && <Redirect href={`/result/${run.resultId}`} />}
    </GradientScreen>
  )
}

function OpenedGameScreen({ openedScore }: { openedScore: OpenedScore }): ReactNode {
  const { t } = useTranslation()
  const parameters = useLocalSearchParams()
  // The score's record changes during the run, which must not restart it.
  const [plan] = useState(() => {
    const selection = parseSelection(parameters, openedScore.score.measureCount)
    return buildRunPlan(createRunSetup(openedScore, selection, t))
  })
  if (plan.notes.length === 0) return <NoNotesScreen plan={plan} />
  return <RunScreen plan={plan} openedScore={openedScore} />
}

export function GameScreen(): ReactNode {
  return <ScoreGate>{(openedScore) => <OpenedGameScreen openedScore={openedScore} />}</ScoreGate>
}
