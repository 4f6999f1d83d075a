import type { ReactNode } from "react"

import { addScore, listDefaultChoices } from "@/modules/scores/save-score"
import type { PartChoice, Score } from "@/modules/scores/score"
import { PartsForm } from "@/modules/scores/ui/parts/parts-form"
import { ScoreOverview } from "@/modules/scores/ui/parts/score-overview"
import { useLongTask } from "@/modules/scores/use-long-task"
import type { FoundScore } from "@/music/musicxml/find-scores"
import { ImportError } from "@/music/musicxml/import-error"
import { useServices } from "@/services/context"

import { FailureState } from "./failure-state"

interface ImportStepProps {
  foundScore: FoundScore
  onSaved: (score: Score) => void
  onSkip?: () => void
}

/** Chooses the parts of one score and saves it. */
export function ImportStep({ foundScore, onSaved, onSkip }: ImportStepProps): ReactNode {
  const services = useServices()
  const saveTask = useLongTask<Score>()
  const { header, fileName } = foundScore

  function saveScore(choices: readonly PartChoice[]): void {
    // The button is still on screen during the transition that follows a save.
    if (saveTask.result !== undefined) return
    saveTask.start((options) => addScore(services, foundScore, choices, options), {
      onSuccess: onSaved,
    })
  }

  if (saveTask.error instanceof ImportError) {
    return <FailureState failure={{ fileName, code: saveTask.error.code }} onSkip={onSkip} />
  }

  return (
    <PartsForm
      overview={<ScoreOverview {...header} fileName={fileName} />}
      initialChoices={listDefaultChoices(foundScore)}
      saveTask={saveTask}
      onSave={saveScore}
      onSkip={onSkip}
    />
  )
}
