import FileNotFoundIcon from "@hugeicons/core-free-icons/FileNotFoundIcon"
import { useLocalSearchParams } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { StackHeader } from "@/components/ui/header"
import { LoadingState } from "@/components/ui/loading-state"
import { Screen } from "@/components/ui/screen"
import { useGoBack } from "@/components/ui/use-go-back"

import { useResult } from "../queries"
import { ShareEditor } from "./share-editor"

function ShareContent(): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack()
  const { resultId } = useLocalSearchParams<{ resultId: string }>()
  const { data: result, isPending } = useResult(resultId)

  if (isPending) return <LoadingState />
  if (result) return <ShareEditor result={result} />
  return (
    <EmptyState
      icon={FileNotFoundIcon}
      title={t("result.missing.title")}
      message={t("result.missing.message")}
    >
      <Button label={t("common.back")} onPress={goBack} />
    </EmptyState>
  )
}

export function ShareScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <StackHeader title={t("result.shareCard")} />
      <ShareContent />
    </Screen>
  )
}
