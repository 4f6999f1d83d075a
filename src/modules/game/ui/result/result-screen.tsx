import { useLocalSearchParams } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { StackHeader } from "@/components/ui/header"
import { Screen } from "@/components/ui/screen"
import { useResult } from "@/modules/results/queries"
import { ResultFallback } from "@/modules/results/ui/result-fallback"
import { useServices } from "@/services/context"

import { useGameActivity } from "../../game-activity"
import { getOutcomeStore } from "../../outcome-store"
import { ResultView } from "./result-view"

export function ResultScreen(): ReactNode {
  const { t } = useTranslation()
  const { resultId } = useLocalSearchParams<{ resultId: string }>()
  const outcome = useStore(getOutcomeStore(useServices()), ({ outcomes }) => outcomes[resultId])
  const resultQuery = useResult(resultId)
  useGameActivity()

  if (outcome) return <ResultView {...outcome} />
  if (resultQuery.data) return <ResultView result={resultQuery.data} />
  return (
    <Screen>
      <StackHeader exitType="close" title={t("result.title")} />
      <ResultFallback query={resultQuery} />
    </Screen>
  )
}
