import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { StackHeader } from "@/components/ui/header"
import { useGoBack } from "@/components/ui/use-go-back"

export function ImportHeader({ subtitle }: { subtitle?: string }): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack("/scores")
  return (
    <StackHeader title={t("import.title")} subtitle={subtitle} exitType="close" onExit={goBack} />
  )
}
