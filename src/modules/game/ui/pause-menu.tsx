import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import Flag02Icon from "@hugeicons/core-free-icons/Flag02Icon"
import PlayIcon from "@hugeicons/core-free-icons/PlayIcon"
import ReloadIcon from "@hugeicons/core-free-icons/ReloadIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { Screen, ScreenContent } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useGoBack } from "@/components/ui/use-go-back"
import type { Instrument } from "@/music/notation/instrument"

import type { Run } from "../run-state"
import { useGameActions } from "../use-run"
import { FingeringSwitch } from "./run-fingering"

export function PauseMenu({ run, instrument }: { run: Run; instrument: Instrument }): ReactNode {
  const { t } = useTranslation()
  const { plan, entryMeasureIndex, failure } = run
  const { play, restart, finish } = useGameActions()
  const goBack = useGoBack(`/score/${plan.setup.scoreId}`)
  const measureNumber = plan.setup.measureNumbers[plan.measures[entryMeasureIndex].measureIndex]
  const isFinishOffered = run.unscoredReason !== undefined && run.judgments.length > 0

  return (
    <Screen className="absolute inset-0 bg-background/70">
      <ScreenContent hasBottomInset className="justify-center py-2">
        <Card
          role="dialog"
          aria-modal
          aria-label={t("game.paused")}
          className="w-full max-w-[380px] gap-3 self-center rounded-3xl p-5"
        >
          <View className="mb-1 gap-1">
            <Text role="heading" variant="headline" className="text-center">
              {t("game.paused")}
            </Text>
            {failure === undefined ? (
              <Text className="text-center text-muted">
                {t("game.resumeHint", { measureNumber })}
              </Text>
            ) : (
              <Text role="alert" className="text-center text-danger">
                {t(`playback.failure.${failure}`)}
              </Text>
            )}
          </View>
          <Button label={t("common.resume")} icon={PlayIcon} isIconFilled onPress={play} />
          {isFinishOffered && (
            <Button
              label={t("game.finish")}
              icon={Flag02Icon}
              variant="secondary"
              onPress={finish}
            />
          )}
          <View className="flex-row flex-wrap gap-3">
            <Button
              label={t("game.restart")}
              icon={ReloadIcon}
              variant="secondary"
              onPress={restart}
              className="max-w-full min-w-[45%] grow"
            />
            <Button
              label={t("game.quit")}
              icon={Cancel01Icon}
              variant="secondary"
              onPress={goBack}
              className="max-w-full min-w-[45%] grow"
            />
          </View>
          <FingeringSwitch instrument={instrument} />
        </Card>
      </ScreenContent>
    </Screen>
  )
}
