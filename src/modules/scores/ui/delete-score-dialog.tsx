import truncate from "es-toolkit/compat/truncate"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useServices } from "@/services/context"

import { deleteScore } from "../repository"
import type { Score } from "../score"

/** A longer title would push the buttons off a small screen. */
const MAX_TITLE_LENGTH = 48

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
      title={t("scores.delete.title", {
        title: truncate(score.title, { length: MAX_TITLE_LENGTH, omission: "…" }),
      })}
      message={t("scores.delete.message")}
      confirmLabel={t("common.delete")}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  )
}
