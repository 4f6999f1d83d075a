import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { TextField } from "@/components/ui/text-field"
import { useServices } from "@/services/context"

import { updateScore } from "../repository"
import { MAX_NAME_LENGTH, type Score, titleSchema } from "../score"

interface RenameScoreSheetProps {
  score: Score
  isOpen: boolean
  onClose: () => void
}

/** The typed title survives an accidental dismissal and a failed save. */
export function RenameScoreSheet({ score, isOpen, onClose }: RenameScoreSheetProps): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const [draft, setDraft] = useState<{ score: Score; text: string }>()
  const isDraftCurrent = draft?.score.id === score.id && draft.score.title === score.title
  const text = isDraftCurrent ? draft.text : score.title
  const title = titleSchema.safeParse(text).data

  function saveTitle(): void {
    if (title === undefined) return
    void updateScore(services, score.id, { title })
    onClose()
  }

  return (
    <Sheet title={t("scores.rename.action")} isOpen={isOpen} onClose={onClose}>
      <View className="gap-4 px-4 pt-2">
        <TextField
          label={t("scores.rename.label")}
          value={text}
          onChangeText={(typedText) => setDraft({ score, text: typedText })}
          errorMessage={title === undefined ? t("scores.rename.required") : undefined}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onSubmitEditing={saveTitle}
        />
        <Button label={t("common.save")} isDisabled={title === undefined} onPress={saveTitle} />
      </View>
    </Sheet>
  )
}
