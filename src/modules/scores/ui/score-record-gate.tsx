import FileNotFoundIcon from "@hugeicons/core-free-icons/FileNotFoundIcon"
import { router, useLocalSearchParams } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { StackHeader } from "@/components/ui/header"
import { LoadingState } from "@/components/ui/loading-state"
import { ReadErrorState } from "@/components/ui/read-error-state"
import { Screen } from "@/components/ui/screen"

import { useScore } from "../queries"
import type { Score } from "../score"

interface ScoreRecordGateProps {
  children: (score: Score) => ReactNode
}

/** Renders `children` with the record that the `scoreId` route parameter names, or says why not. */
export function ScoreRecordGate({ children }: ScoreRecordGateProps): ReactNode {
  const { t } = useTranslation()
  const { scoreId } = useLocalSearchParams<{ scoreId: string }>()
  const { data: score, status, refetch } = useScore(scoreId)
  if (score) return children(score)

  return (
    <Screen>
      <StackHeader title={t("tabs.scores")} />
      {status === "pending" && <LoadingState />}
      {status === "error" && <ReadErrorState onRetry={() => void refetch()} />}
      {status === "success" && (
        <EmptyState
          icon={FileNotFoundIcon}
          title={t("scores.missing.title")}
          message={t("scores.missing.message")}
        >
          <Button label={t("scores.goToScores")} onPress={() => router.dismissTo("/scores")} />
        </EmptyState>
      )}
    </Screen>
  )
}
