import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Cover } from "@/components/cover/cover"
import { Text } from "@/components/ui/text"
import { listDefaultChoices } from "@/modules/scores/save-score"
import { formatSelectedParts } from "@/modules/scores/score-summary"
import type { FoundScore } from "@/music/musicxml/find-scores"

interface FoundScoreSummaryProps {
  foundScore: FoundScore
  /** The line below the title and the parts. */
  detail: string | undefined
}

/** The content of a chooser's row. */
export function FoundScoreSummary({ foundScore, detail }: FoundScoreSummaryProps): ReactNode {
  const { t } = useTranslation()
  const { title } = foundScore.header
  return (
    <>
      <Cover title={title} />
      <View className="flex-1 gap-px">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {formatSelectedParts(listDefaultChoices(foundScore), t)}
        </Text>
        <Text variant="detail" numberOfLines={1} ellipsizeMode="middle">
          {detail}
        </Text>
      </View>
    </>
  )
}
