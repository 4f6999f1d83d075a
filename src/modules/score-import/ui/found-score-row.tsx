import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Cover } from "@/components/cover/cover"
import { CheckboxRow } from "@/components/ui/checkbox-row"
import { Text } from "@/components/ui/text"
import { listDefaultChoices } from "@/modules/scores/save-score"
import { formatKeptParts } from "@/modules/scores/score-summary"
import type { FoundScore } from "@/music/musicxml/find-scores"

interface FoundScoreRowProps {
  foundScore: FoundScore
  isChecked: boolean
  onToggle: () => void
}

export function FoundScoreRow({ foundScore, isChecked, onToggle }: FoundScoreRowProps): ReactNode {
  const { t } = useTranslation()
  const { title } = foundScore.header
  return (
    <CheckboxRow isChecked={isChecked} onChange={onToggle} className="px-5">
      <Cover title={title} />
      <View className="flex-1 gap-px">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {formatKeptParts(listDefaultChoices(foundScore), t)}
        </Text>
        <Text variant="detail" numberOfLines={1} ellipsizeMode="middle">
          {foundScore.fileName}
        </Text>
      </View>
    </CheckboxRow>
  )
}
