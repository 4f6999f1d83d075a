import Share03Icon from "@hugeicons/core-free-icons/Share03Icon"
import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { cn } from "tailwind-variants"

import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { StackHeader } from "@/components/ui/header"
import { ScreenContent, ScreenFooter } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useGoBack } from "@/components/ui/use-go-back"
import type { GameResult } from "@/modules/results/game-result"
import { getGameHref } from "@/modules/score-detail/game-route"
import { useScore } from "@/modules/scores/queries"
import { updateScore } from "@/modules/scores/repository"
import { getSelectedParts } from "@/modules/scores/score"
import { useServices } from "@/services/context"

import { getOutcomeStore, type RunOutcome } from "../../outcome-store"
import { GradientScreen } from "../gradient-screen"
import { JudgmentCounts } from "./judgment-counts"
import { MeasureChart } from "./measure-chart"
import { ScoredSummary, UnscoredSummary } from "./result-summary"

/** In a narrower window the labels of the two buttons need the icon's space. */
const MIN_SHARE_ICON_WINDOW_WIDTH = 360

function SaveFailure({ result }: { result: GameResult }): ReactNode {
  const { t } = useTranslation()
  const { saveOutcome } = getOutcomeStore(useServices()).getInitialState()
  return (
    <Card role="alert" className="gap-1">
      <Text variant="strong" className="text-danger">
        {t("result.notSaved")}
      </Text>
      <Text variant="detail">{t("errors.writeFailed.message")}</Text>
      <Button
        label={t("common.retry")}
        variant="secondary"
        onPress={() => void saveOutcome(result)}
        className="mt-2"
      />
    </Card>
  )
}

export function ResultView({
  result,
  unscoredReason,
  selection,
  hasSaveFailed,
}: RunOutcome): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const goBack = useGoBack()
  const { width, height, fontScale } = useWindowDimensions()
  const { scoreId, partId, weakestPassage } = result
  const { data: score } = useScore(scoreId)
  const isPlayable = score ? getSelectedParts(score).some(({ id }) => id === partId) : false
  const isLandscape = width > height

  /** The game plays the score's active part, which can have changed since this result. */
  async function selectPart(): Promise<void> {
    if (score?.activePartId !== partId)
      await updateScore(services, scoreId, { activePartId: partId })
  }

  async function playAgain(): Promise<void> {
    await selectPart()
    router.replace(getGameHref(scoreId, selection))
  }

  async function practisePassage(): Promise<void> {
    await selectPart()
    router.navigate(getGameHref(scoreId, weakestPassage))
  }

  return (
    <GradientScreen title={result.title}>
      <StackHeader exitType="close" title={t("result.title")} />
      <ScreenContent
        className={cn("gap-6", isLandscape && "max-w-[840px] flex-row items-center pt-0")}
      >
        <View className={isLandscape ? "flex-1" : "pt-3"}>
          {unscoredReason === undefined ? (
            <ScoredSummary result={result} />
          ) : (
            <UnscoredSummary result={result} reason={unscoredReason} />
          )}
        </View>
        <View className={cn("gap-4", isLandscape && "flex-1")}>
          {hasSaveFailed && <SaveFailure result={result} />}
          <JudgmentCounts counts={result} />
          <MeasureChart
            result={result}
            onPractise={isPlayable ? () => void practisePassage() : undefined}
          />
          {score === null && (
            <Text variant="detail" className="text-center">
              {t("result.scoreDeleted")}
            </Text>
          )}
        </View>
      </ScreenContent>
      <ScreenFooter className="border-t-0">
        {unscoredReason !== undefined && (
          <Button
            label={t("common.done")}
            variant="secondary"
            onPress={goBack}
            className="shrink grow"
          />
        )}
        {isPlayable && (
          <Button
            label={t("result.playAgain")}
            variant={unscoredReason === undefined ? "secondary" : "primary"}
            onPress={() => void playAgain()}
            className="shrink grow"
          />
        )}
        {unscoredReason === undefined && (
          <Button
            label={t("result.shareCard")}
            icon={width >= MIN_SHARE_ICON_WINDOW_WIDTH * fontScale ? Share03Icon : undefined}
            isDisabled={hasSaveFailed}
            onPress={() => router.navigate(`/result/${result.id}/share`)}
            className="shrink grow"
          />
        )}
      </ScreenFooter>
    </GradientScreen>
  )
}
