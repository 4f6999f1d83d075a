import CheckListIcon from "@hugeicons/core-free-icons/CheckListIcon"
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon"
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon"
import { router } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet"

import type { Score } from "../score"
import { DeleteScoreDialog } from "./delete-score-dialog"
import { RenameScoreSheet } from "./rename-score-sheet"

interface ScoreMenuProps {
  score: Score
  isOpen: boolean
  onClose: () => void
  /** The calling screen's own actions, listed first. */
  extraActions?: readonly SheetAction[]
  /** Called when the user confirms the deletion. */
  onDelete?: () => void
}

/** Rename, change parts and delete, with the sheet and the dialog that they open. */
export function ScoreMenu({
  score,
  isOpen,
  onClose,
  extraActions = [],
  onDelete,
}: ScoreMenuProps): ReactNode {
  const { t } = useTranslation()
  const [openOverlay, setOpenOverlay] = useState<"rename" | "delete">()
  const closeOverlay = (): void => setOpenOverlay(undefined)

  const actions: SheetAction[] = [
    ...extraActions,
    {
      icon: PencilEdit02Icon,
      label: t("scores.rename.action"),
      onPress: () => setOpenOverlay("rename"),
    },
    {
      icon: CheckListIcon,
      label: t("scores.editParts"),
      onPress: () => router.navigate(`/score/${score.id}/parts`),
    },
    {
      icon: Delete02Icon,
      label: t("common.delete"),
      isDestructive: true,
      onPress: () => setOpenOverlay("delete"),
    },
  ]

  return (
    <>
      <ActionSheet title={score.title} isOpen={isOpen} onClose={onClose} actions={actions} />
      <RenameScoreSheet score={score} isOpen={openOverlay === "rename"} onClose={closeOverlay} />
      <DeleteScoreDialog
        score={score}
        isOpen={openOverlay === "delete"}
        onClose={closeOverlay}
        onDelete={onDelete}
      />
    </>
  )
}
