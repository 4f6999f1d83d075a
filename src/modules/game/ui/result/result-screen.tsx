import FileNotFoundIcon from "@hugeicons/core-free-icons/FileNotFoundIcon"
import { useLocalSearchParams } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { StackHeader } from "@/components/ui/header"
import { LoadingState } from "@/components/ui/loading-state"
import { Screen } from "@/components/ui/screen"
import { useGoBack } from "@/components/ui/use-go-back"
import { useResult } from "@/modules/results/queries"
import { useServices } from "@/services/context"

import { useGameActivity } from "../../game-activity"
import { getOutcomeStore } from "../../outcome-store"
import { ResultView } from "./result-view"

export function ResultScreen(): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack()
  const { resultId } = useLocalSearchParams<{ resultId: string }>()
  const outcome = useStore(getOutcomeStore(useServices()), ({ outcomes }) => outcomes[resultId])
  const { data: storedResult, isPending } = useResult(resultId)
  useGameActivity()

  if (outcome) return <ResultView {...outcome} />
  if (storedResult) return <ResultView result={storedResult} />
  return (
    <Screen>
      <StackHeader exitType="close" title={t("result.title")} />
      {isPending ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={FileNotFoundIcon}
          title={t("result.missing.title")}
          message={t("result.missing.message")}
        >
          <Button label={t("common.back")} onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  )
}
