import ChampionIcon from "@hugeicons/core-free-icons/ChampionIcon"
import PlayIcon from "@hugeicons/core-free-icons/PlayIcon"
import { LegendList } from "@legendapp/list/react-native"
import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { StackHeader } from "@/components/ui/header"
import { LoadingState } from "@/components/ui/loading-state"
import { ReadErrorState } from "@/components/ui/read-error-state"
import { Screen } from "@/components/ui/screen"
import { useScoreResults } from "@/modules/results/queries"
import { ResultRow } from "@/modules/results/ui/result-row"
import { ScoreRecordGate } from "@/modules/scores/ui/score-record-gate"

const ESTIMATED_ROW_HEIGHT = 58

function ResultList({ scoreId }: { scoreId: string }): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { data: results, status, refetch } = useScoreResults(scoreId)

  if (status === "pending") return <LoadingState />
  if (status === "error") return <ReadErrorState onRetry={() => void refetch()} />
  if (results.length === 0) {
    return (
      <EmptyState
        icon={ChampionIcon}
        title={t("scoreDetail.noResults")}
        message={t("scoreDetail.noResultsHint")}
      >
        <Button
          label={t("scoreDetail.play")}
          icon={PlayIcon}
          isIconFilled
          onPress={() => router.replace(`/score/${scoreId}/game`)}
        />
      </EmptyState>
    )
  }
  return (
    <LegendList
      data={results}
      keyExtractor={(result) => result.id}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      renderItem={({ item }) => (
        <View className="mx-auto w-full max-w-[640px] px-4">
          <ResultRow result={item} heading="date" />
        </View>
      )}
    />
  )
}

export function PastResultsScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <ScoreRecordGate>
      {(score) => (
        <Screen>
          <StackHeader title={t("scoreDetail.pastResults")} subtitle={score.title} />
          <ResultList scoreId={score.id} />
        </Screen>
      )}
    </ScoreRecordGate>
  )
}
