import PlayIcon from "@hugeicons/core-free-icons/PlayIcon"
import StopIcon from "@hugeicons/core-free-icons/StopIcon"
import { clamp } from "es-toolkit/math"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { Button } from "@/components/ui/button"
import { DoubleTapGuard } from "@/components/ui/double-tap-guard"
import { TabHeader } from "@/components/ui/header"
import { Screen, ScreenContent } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { TwoColumnContent } from "@/components/ui/two-column-content"
import { useIsPhoneLandscape } from "@/components/ui/use-is-phone-landscape"
import { FocusStatus, useHasGuideBanner } from "@/modules/focus-mode/ui/focus-status"
import { WeekStrip } from "@/modules/practice-log/ui/week-strip"
import { useLastPlayedScore } from "@/modules/scores/queries"
import { ScoreRow } from "@/modules/scores/ui/score-row"

import { usePractice } from "../store"
import { RunningBackdrop } from "./running-backdrop"
import { IdleDial, RunningDial } from "./timer-dial"

const DIAL_HEIGHT_RATIO = 0.356
const DIAL_WIDTH_RATIO = 0.85
const MIN_DIAL_SIZE = 232
const MAX_DIAL_SIZE = 420
/** In a lower window the week strip would push the main button out of view. */
const MIN_WEEK_STRIP_WINDOW_HEIGHT = 660

export function PracticeScreen(): ReactNode {
  const { t } = useTranslation()
  const isLandscape = useIsPhoneLandscape()
  const isRunning = usePractice((state) => state.status === "running")
  return (
    <Screen>
      <RunningBackdrop isVisible={isRunning} />
      <TabHeader title={t("tabs.practice")} />
      {isLandscape ? (
        <LandscapeContent isRunning={isRunning} />
      ) : (
        <PortraitContent isRunning={isRunning} />
      )}
    </Screen>
  )
}

interface RunningProps {
  isRunning: boolean
}

function PortraitContent({ isRunning }: RunningProps): ReactNode {
  const { width, height } = useWindowDimensions()
  const lastScore = useLastPlayedScore().data
  const hasGuideBanner = useHasGuideBanner()

  const availableSize = Math.min(height * DIAL_HEIGHT_RATIO, width * DIAL_WIDTH_RATIO)
  const dialSize = Math.round(clamp(availableSize, MIN_DIAL_SIZE, MAX_DIAL_SIZE))
  const hasWeekStrip = height >= MIN_WEEK_STRIP_WINDOW_HEIGHT && !(hasGuideBanner && lastScore)

  return (
    <ScreenContent className="gap-2.5 pt-0 pb-2.5 min-[360px]:gap-4 min-[360px]:pt-2 min-[360px]:pb-4">
      <FocusStatus isPractising={isRunning} />
      <View className="grow items-center justify-evenly gap-3">
        {isRunning ? <RunningDial size={dialSize} /> : <IdleDial size={dialSize} />}
        {hasWeekStrip && <WeekStrip />}
      </View>
      <StartStopButton isRunning={isRunning} />
      <LastPlayedScore />
    </ScreenContent>
  )
}

function LandscapeContent({ isRunning }: RunningProps): ReactNode {
  const Dial = isRunning ? RunningDial : IdleDial
  return (
    <TwoColumnContent
      renderDisplay={({ width, height }) => (
        <View className="items-center">
          <Dial size={Math.min(width, height)} />
        </View>
      )}
    >
      <FocusStatus isPractising={isRunning} />
      <StartStopButton isRunning={isRunning} />
      <LastPlayedScore />
    </TwoColumnContent>
  )
}

function StartStopButton({ isRunning }: RunningProps): ReactNode {
  const { t } = useTranslation()
  const startPractice = usePractice((state) => state.startPractice)
  const stopPractice = usePractice((state) => state.stopPractice)
  return (
    <DoubleTapGuard contentKey={isRunning}>
      <Button
        label={t(isRunning ? "common.stop" : "common.start")}
        icon={isRunning ? StopIcon : PlayIcon}
        isIconFilled
        variant={isRunning ? "secondary" : "primary"}
        onPress={isRunning ? stopPractice : startPractice}
        className="min-h-16"
      />
    </DoubleTapGuard>
  )
}

function LastPlayedScore(): ReactNode {
  const { t } = useTranslation()
  const lastScore = useLastPlayedScore().data
  if (!lastScore) return null
  return (
    <View>
      <Text role="heading" variant="title">
        {t("practice.continue")}
      </Text>
      <ScoreRow score={lastScore} className="px-0 pb-0" />
    </View>
  )
}
