import FileNotFoundIcon from "@hugeicons/core-free-icons/FileNotFoundIcon"
import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { LoadingState } from "@/components/ui/loading-state"
import { ReadErrorState } from "@/components/ui/read-error-state"
import { useGoBack } from "@/components/ui/use-go-back"

/** Shows why `query` has no result: it is loading, the read failed, or no result has that id. */
export function ResultFallback({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack()

  if (query.isPending) return <LoadingState />
  if (query.isError) return <ReadErrorState onRetry={() => void query.refetch()} />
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
