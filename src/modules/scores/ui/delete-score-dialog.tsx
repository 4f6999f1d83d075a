import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useServices } from "@/services/context"

import { deleteScore } from "../repository"
import type { Score } from "../score"

interface DeleteScoreDialogProps {
  score: Score
  isOpen: boolean
  onClose: () => void
  /** Called when the user confirms, so that a screen of this score can leave before it is gone. */
  onDelete?: () => void
}

export function DeleteScoreDialog({
  score,
  isOpen,
  onClose,
  onDelete,
}: DeleteScoreDialogProps): ReactNode {
  const { t } = useTranslation()
  const services = useServices()

  function confirmDeletion(): void {
    onClose()
    onDelete?.()
    void deleteScore(services, score.id)
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t("scores.delete.title", { title: score.title })}
      message={t("scores.delete.message")}
      confirmLabel={t("common.delete")}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  )
}
