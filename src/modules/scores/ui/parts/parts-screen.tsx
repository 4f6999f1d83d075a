import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { StackHeader } from "@/components/ui/header"
import { Screen } from "@/components/ui/screen"
import { useGoBack } from "@/components/ui/use-go-back"
import { useServices } from "@/services/context"

import { changeParts } from "../../save-score"
import type { PartChoice, Score } from "../../score"
import { useLongTask } from "../../use-long-task"
import { ScoreRecordGate } from "../score-record-gate"
import { PartsForm } from "./parts-form"
import { ScoreOverview } from "./score-overview"

function PartsEditor({ score }: { score: Score }): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const goBack = useGoBack("/scores")
  const saveTask = useLongTask<void>()

  function saveParts(choices: readonly PartChoice[]): void {
    saveTask.start((options) => changeParts(services, score, choices, options), {
      onSuccess: goBack,
    })
  }

  return (
    <Screen>
      <StackHeader title={t("scores.editParts")} exitType="close" />
      <PartsForm
        overview={
          <ScoreOverview
            title={score.title}
            composer={score.composer}
            measureCount={score.measureCount}
            tempoBpm={score.originalTempo}
            fileName={score.originalFileName}
          />
        }
        initialChoices={score.parts}
        saveTask={saveTask}
        onSave={saveParts}
      />
    </Screen>
  )
}

export function PartsScreen(): ReactNode {
  return (
    <ScoreRecordGate>{(score) => <PartsEditor key={score.id} score={score} />}</ScoreRecordGate>
  )
}
