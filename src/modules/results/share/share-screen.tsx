import { useLocalSearchParams } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { StackHeader } from "@/components/ui/header"
import { Screen } from "@/components/ui/screen"

import { useResult } from "../queries"
import { ResultFallback } from "../ui/result-fallback"
import { ShareEditor } from "./share-editor"

export function ShareScreen(): ReactNode {
  const { t } = useTranslation()
  const { resultId } = useLocalSearchParams<{ resultId: string }>()
  const resultQuery = useResult(resultId)

  return (
    <Screen>
      <StackHeader title={t("result.shareCard")} />
      {resultQuery.data ? (
        <ShareEditor result={resultQuery.data} />
      ) : (
        <ResultFallback query={resultQuery} />
      )}
    </Screen>
  )
}
