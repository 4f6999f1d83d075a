import FileCorruptIcon from "@hugeicons/core-free-icons/FileCorruptIcon"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { useGoBack } from "@/components/ui/use-go-back"

import type { Score } from "../score"
import { DeleteScoreDialog } from "./delete-score-dialog"

/** Shown when both the cache and the original file of `score` are missing or invalid. */
export function DamagedScoreState({ score }: { score: Score }): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack("/scores")
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <>
      <EmptyState
        icon={FileCorruptIcon}
        title={t("scores.damaged.title")}
        message={t("scores.damaged.message")}
      >
        <Button
          label={t("common.delete")}
          variant="secondary"
          onPress={() => setIsDialogOpen(true)}
        />
      </EmptyState>
      <DeleteScoreDialog
        score={score}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        onDelete={goBack}
      />
    </>
  )
}
