import FileMusicIcon from "@hugeicons/core-free-icons/FileMusicIcon"
import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import type { Score } from "@/modules/scores/score"

/** A file often comes a second time for another of its parts, so their screen is offered too. */
export function ExistingScoreState({ score }: { score: Score }): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={FileMusicIcon}
      title={t("import.existing.title")}
      message={t("import.existing.message", { title: score.title })}
    >
      <Button
        label={t("import.existing.open")}
        onPress={() => router.replace(`/score/${score.id}`)}
      />
      <Button
        label={t("scores.editParts")}
        variant="link"
        onPress={() => router.replace(`/score/${score.id}/parts`)}
      />
    </EmptyState>
  )
}
