import FileCorruptIcon from "@hugeicons/core-free-icons/FileCorruptIcon"
import FileNotFoundIcon from "@hugeicons/core-free-icons/FileNotFoundIcon"
import FileRemoveIcon from "@hugeicons/core-free-icons/FileRemoveIcon"
import FileUnknownIcon from "@hugeicons/core-free-icons/FileUnknownIcon"
import FileZipIcon from "@hugeicons/core-free-icons/FileZipIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import type { IconData } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useImportActions } from "@/modules/scores/use-import-actions"

import type { ImportFailure } from "../scan-files"

const FAILURE_ICONS: Record<ImportFailure["code"], IconData> = {
  invalid_musicxml: FileUnknownIcon,
  no_musicxml: FileZipIcon,
  invalid_archive: FileCorruptIcon,
  file_too_large: FileRemoveIcon,
  unreadable_file: FileNotFoundIcon,
}

interface FailureStateProps {
  failure: ImportFailure
  /** Moves on in a batch. Without it, the user is offered the file picker. */
  onSkip?: () => void
}

export function FailureState({ failure, onSkip }: FailureStateProps): ReactNode {
  const { t } = useTranslation()
  const { importFiles } = useImportActions()
  const { code, fileName } = failure
  return (
    <EmptyState
      icon={FAILURE_ICONS[code]}
      title={t(`import.errors.${code}.title`)}
      message={t(`import.errors.${code}.message`)}
    >
      {fileName !== undefined && (
        <View className="-mt-3 mb-5 max-w-full self-center rounded-xl bg-default px-3 py-1.5">
          <Text
            variant="detail"
            numberOfLines={3}
            className="text-center font-medium text-foreground"
          >
            {fileName}
          </Text>
        </View>
      )}
      {onSkip ? (
        <Button label={t("import.skip")} onPress={onSkip} />
      ) : (
        <Button label={t("import.chooseFile")} onPress={importFiles} />
      )}
    </EmptyState>
  )
}
