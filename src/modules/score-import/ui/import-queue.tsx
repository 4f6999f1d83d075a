import { router, useNavigation } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { DoubleTapGuard } from "@/components/ui/double-tap-guard"
import type { FoundScore } from "@/music/musicxml/find-scores"

import { ImportHeader } from "./import-header"
import { ImportStep } from "./import-step"

/** A share can arrive on these screens, whose run or room would end if they were dismissed. */
const LIVE_ROUTE_NAMES = new Set(["score/[scoreId]/game", "score/[scoreId]/ensemble"])

/** A single saved score opens. Any other outcome leads to a live screen, or else to the library. */
function finishImport(savedScoreIds: readonly string[], routes: readonly { name: string }[]): void {
  if (savedScoreIds.length === 1) router.replace(`/score/${savedScoreIds[0]}`)
  else if (routes.some(({ name }) => LIVE_ROUTE_NAMES.has(name))) router.back()
  else router.dismissTo("/scores")
}

/** Takes the user through `foundScores`, one at a time. */
export function ImportQueue({ foundScores }: { foundScores: readonly FoundScore[] }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [stepIndex, setStepIndex] = useState(0)
  const [savedScoreIds, setSavedScoreIds] = useState<readonly string[]>([])
  const isBatch = foundScores.length > 1
  const position = t("common.position", { position: stepIndex + 1, total: foundScores.length })

  function completeStep(scoreIds: readonly string[]): void {
    setSavedScoreIds(scoreIds)
    if (stepIndex < foundScores.length - 1) setStepIndex(stepIndex + 1)
    else finishImport(scoreIds, navigation.getState()?.routes ?? [])
  }

  return (
    <DoubleTapGuard contentKey={stepIndex} className="flex-1">
      <ImportHeader subtitle={isBatch ? position : undefined} />
      <ImportStep
        key={stepIndex}
        foundScore={foundScores[stepIndex]}
        onSaved={(score) => completeStep([...savedScoreIds, score.id])}
        onSkip={isBatch ? () => completeStep(savedScoreIds) : undefined}
      />
    </DoubleTapGuard>
  )
}
