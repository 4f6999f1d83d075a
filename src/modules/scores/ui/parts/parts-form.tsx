import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { DoubleTapGuard } from "@/components/ui/double-tap-guard"
import { ScreenContent, ScreenFooter } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { ImportError } from "@/music/musicxml/import-error"

import type { PartChoice } from "../../score"
import type { LongTask } from "../../use-long-task"
import { PartList } from "./part-list"
import { SaveProgress } from "./save-progress"

function SaveError({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="bg-danger/12 px-5 py-3">
      <Text role="alert" variant="label" className="text-center text-danger-soft-foreground">
        {t(
          error instanceof ImportError
            ? "import.errors.invalid_musicxml.title"
            : "import.saveFailed"
        )}
      </Text>
    </View>
  )
}

interface PartsFormProps {
  overview: ReactNode
  initialChoices: readonly PartChoice[]
  saveTask: Pick<LongTask<unknown>, "isRunning" | "progress" | "error" | "cancel">
  onSave: (choices: readonly PartChoice[]) => void
  /** Adds a Skip button. */
  onSkip?: () => void
}

/** Chooses the parts to keep and their instruments. The choices outlive a failed or cancelled save. */
export function PartsForm({
  overview,
  initialChoices,
  saveTask,
  onSave,
  onSkip,
}: PartsFormProps): ReactNode {
  const { t } = useTranslation()
  const [choices, setChoices] = useState(initialChoices)
  const selectedCount = choices.filter((choice) => choice.selected).length
  const saveLabel =
    selectedCount > 0 ? t("import.saveParts", { count: selectedCount }) : t("import.noPart")

  return (
    <>
      <ScreenContent className="gap-3">
        {overview}
        <PartList choices={choices} isDisabled={saveTask.isRunning} onChange={setChoices} />
        <Text variant="detail" className="px-1 pt-1">
          {t("import.partsHint")}
        </Text>
      </ScreenContent>
      {saveTask.error !== null && <SaveError error={saveTask.error} />}
      <DoubleTapGuard contentKey={saveTask.isRunning}>
        {saveTask.isRunning ? (
          <SaveProgress progress={saveTask.progress} onCancel={saveTask.cancel} />
        ) : (
          <ScreenFooter>
            {onSkip && (
              <Button
                label={t("import.skip")}
                variant="secondary"
                onPress={onSkip}
                className="max-w-[50%] min-w-[104px]"
              />
            )}
            <Button
              label={saveLabel}
              isDisabled={selectedCount === 0}
              onPress={() => onSave(choices)}
              className="flex-1"
            />
          </ScreenFooter>
        )}
      </DoubleTapGuard>
    </>
  )
}
