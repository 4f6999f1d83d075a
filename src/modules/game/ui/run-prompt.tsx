import NextIcon from "@hugeicons/core-free-icons/NextIcon"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import Animated, {
  FadeIn,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useColor } from "@/components/ui/use-color"
import { useFormatters } from "@/localization/formatters"
import type { NoteJudgment } from "@/music/judging/judge"

import { countRestMeasures, listRunCountIn, type RunPlan } from "../run-plan"
import type { Run } from "../run-state"
import { useGameActions } from "../use-run"
import { useCurrentIndex } from "../use-run-position"
import { JUDGMENT_TEXT_CLASS_NAMES } from "./judgment-colors"

const JUDGMENT_HOLD_MS = 600
/** Most runs start sooner, and an indicator would only flicker. */
const LOADING_DELAY_MS = 250
/** Skipping has its own count-in, so it saves nothing in the last measure of a rest. */
const MIN_SKIPPED_MEASURE_COUNT = 2

function LoadingIndicator(): ReactNode {
  const { t } = useTranslation()
  const color = useColor("muted")
  return (
    <Animated.View entering={FadeIn.delay(LOADING_DELAY_MS)}>
      <ActivityIndicator aria-label={t("common.loading")} color={color} />
    </Animated.View>
  )
}

interface CountInProps {
  plan: RunPlan
  entryMeasureIndex: number
  position: SharedValue<number>
}

function CountIn({ plan, entryMeasureIndex, position }: CountInProps): ReactNode {
  const { formatNumber } = useFormatters()
  const pulses = listRunCountIn(plan, plan.measures[entryMeasureIndex])
  const pulseIndex = useCurrentIndex(position, pulses)
  if (pulseIndex < 0) return null
  return (
    <Text variant="numeral" className="leading-[64px]">
      {formatNumber(pulses[pulseIndex].indexInMeasure + 1)}
    </Text>
  )
}

function RestPrompt({
  measureCount,
  onSkip,
}: {
  measureCount: number
  onSkip: () => void
}): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="max-w-full flex-row items-center gap-3">
      <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1} className="shrink">
        {t("game.rest", { count: measureCount })}
      </Text>
      {measureCount >= MIN_SKIPPED_MEASURE_COUNT && (
        <IconButton
          icon={NextIcon}
          label={t("game.skipRest")}
          variant="inverse"
          isIconFilled
          onPress={onSkip}
        />
      )}
    </View>
  )
}

function JudgmentLabel({ noteJudgment }: { noteJudgment: NoteJudgment }): ReactNode {
  const { judgment } = noteJudgment
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useEffect(() => {
    opacity.set(1)
    // Reduce Motion would otherwise drop the delay too, and hide the label at once.
    opacity.set(withDelay(JUDGMENT_HOLD_MS, withTiming(0), ReduceMotion.Never))
  }, [opacity, noteJudgment])
  return (
    <Animated.View style={style}>
      <Text
        variant="headline"
        maxFontSizeMultiplier={1.3}
        className={JUDGMENT_TEXT_CLASS_NAMES[judgment]}
      >
        {t(`game.judgments.${judgment}`)}
      </Text>
    </Animated.View>
  )
}

interface RunPromptProps {
  run: Run
  position: SharedValue<number>
}

function CurrentPrompt({ run, position }: RunPromptProps): ReactNode {
  const { plan, entryMeasureIndex, judgments } = run
  const { skipToMeasure } = useGameActions()
  const runMeasureIndex = useCurrentIndex(position, plan.measures)
  if (run.phase === "starting") return <LoadingIndicator />
  if (runMeasureIndex < entryMeasureIndex) {
    return <CountIn plan={plan} entryMeasureIndex={entryMeasureIndex} position={position} />
  }
  const restCount = countRestMeasures(plan, runMeasureIndex)
  if (restCount > 0) {
    return (
      <RestPrompt
        measureCount={restCount}
        onSkip={() => skipToMeasure(runMeasureIndex + restCount)}
      />
    )
  }
  const latest = judgments.at(-1)
  return latest && <JudgmentLabel noteJudgment={latest} />
}

/** What matters right now, clear of the music: the count-in, a rest or the latest judgment. */
export function RunPrompt(props: RunPromptProps): ReactNode {
  return (
    <View className="h-16 shrink items-center justify-center">
      <CurrentPrompt {...props} />
    </View>
  )
}
