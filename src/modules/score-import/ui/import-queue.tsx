import { router } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import type { FoundScore } from "@/music/musicxml/find-scores"

import { ImportHeader } from "./import-header"
import { ImportStep } from "./import-step"

/** A single saved score opens; any other outcome leads to the library. */
function finishImport(savedScoreIds: readonly string[]): void {
  if (savedScoreIds.length === 1) router.replace(`/score/${savedScoreIds[0]}`)
  else router.dismissTo("/scores")
}

/** Takes the user through `foundScores`, one at a time. */
export function ImportQueue({ foundScores }: { foundScores: readonly FoundScore[] }): ReactNode {
  const { t } = useTranslation()
  const [stepIndex, setStepIndex] = useState(0)
  const [savedScoreIds, setSavedScoreIds] = useState<readonly string[]>([])
  const isBatch = foundScores.length > 1
  const position = t("common.position", { position: stepIndex + 1, total: foundScores.length })

  function completeStep(scoreIds: readonly string[]): void {
    setSavedScoreIds(scoreIds)
    if (stepIndex === foundScores.length - 1) finishImport(scoreIds)
    else setStepIndex(stepIndex + 1)
  }

  return (
    <>
      <ImportHeader subtitle={isBatch ? position : undefined} />
      <ImportStep
        key={stepIndex}
        foundScore={foundScores[stepIndex]}
        onSaved={(score) => completeStep([...savedScoreIds, score.id])}
        onSkip={isBatch ? () => completeStep(savedScoreIds) : undefined}
      />
    </>
  )
}
