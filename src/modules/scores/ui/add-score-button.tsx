import Add01Icon from "@hugeicons/core-free-icons/Add01Icon"
import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon"
import MusicNote03Icon from "@hugeicons/core-free-icons/MusicNote03Icon"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { ActionSheet } from "@/components/ui/action-sheet"
import { IconButton } from "@/components/ui/icon-button"

import { useImportActions } from "../use-import-actions"

export function AddScoreButton(): ReactNode {
  const { t } = useTranslation()
  const { importFiles, importSamples } = useImportActions()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <IconButton icon={Add01Icon} label={t("scores.add")} onPress={() => setIsSheetOpen(true)} />
      <ActionSheet
        title={t("scores.add")}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { icon: FileImportIcon, label: t("scores.empty.title"), onPress: importFiles },
          { icon: MusicNote03Icon, label: t("scores.trySample"), onPress: importSamples },
        ]}
      />
    </>
  )
}
