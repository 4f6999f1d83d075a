import { secondsInMinute } from "date-fns/constants"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { DialControl } from "@/components/ui/dial-control"
import { DirectionalView } from "@/components/ui/directional-view"
import { Stepper } from "@/components/ui/stepper"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"
import { TIMER_RANGE_MIN } from "@/modules/settings/store"

import { usePractice } from "../store"
import { TimerRing } from "./timer-ring"

/** The numeral's font size as a share of the diameter, for two and for three minute digits. */
const NUMERAL_SIZE_RATIO = 0.214
const LONG_NUMERAL_SIZE_RATIO = 0.19
const MIN_LONG_NUMERAL_SEC = 100 * secondsInMinute
const MAX_CAPTION_FONT_SCALE = 1.3

const styles = StyleSheet.create({ readout: { pointerEvents: "box-none" } })

interface DialProps {
  /** Diameter in points. */
  size: number
}

/** Sets the length of the next practice session. */
export function IdleDial({ size }: DialProps): ReactNode {
  const { t } = useTranslation()
  const timerMin = usePractice((state) => state.timerMin)
  const setTimer = usePractice((state) => state.setTimer)
  const control = {
    ...TIMER_RANGE_MIN,
    label: t("practice.timer"),
    value: timerMin,
    onChange: setTimer,
  }
  return (
    <View>
      <DialControl
        {...control}
        valueText={t("units.minutes", { minutes: timerMin })}
        valuePerTurn={TIMER_RANGE_MIN.max}
        size={size}
      >
        <TimerRing size={size} progress={timerMin / TIMER_RANGE_MIN.max} hasKnob />
      </DialControl>
      <Readout size={size} caption={t("practice.timer")} durationSec={timerMin * secondsInMinute}>
        <DirectionalView direction="ltr">
          <Stepper {...control} />
        </DirectionalView>
      </Readout>
    </View>
  )
}

/** Shows the elapsed and the remaining time. */
export function RunningDial({ size }: DialProps): ReactNode {
  const { t } = useTranslation()
  const { formatTimer } = useFormatters()
  const elapsedSec = usePractice((state) => state.elapsedSec)
  const plannedSec = usePractice((state) => state.plannedSec)
  return (
    <View accessible role="timer">
      <TimerRing size={size} progress={elapsedSec / plannedSec} />
      <Readout size={size} caption={t("practice.focusTime")} durationSec={elapsedSec}>
        <Text
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          className="text-center text-muted tabular-nums"
        >
          {t("practice.remaining", { time: formatTimer(plannedSec - elapsedSec) })}
        </Text>
      </Readout>
    </View>
  )
}

interface ReadoutProps extends DialProps {
  caption: string
  durationSec: number
  children: ReactNode
}

function Readout({ size, caption, durationSec, children }: ReadoutProps): ReactNode {
  const { formatTimer } = useFormatters()
  const sizeRatio =
    durationSec < MIN_LONG_NUMERAL_SEC ? NUMERAL_SIZE_RATIO : LONG_NUMERAL_SIZE_RATIO
  return (
    <View className="absolute inset-0 items-center justify-center" style={styles.readout}>
      <Text
        variant="detail"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        className="max-w-[55%] text-center"
      >
        {caption}
      </Text>
      <Text variant="numeral" style={{ fontSize: size * sizeRatio, lineHeight: size / 4 }}>
        {formatTimer(durationSec)}
      </Text>
      <View className="max-w-[60%]">{children}</View>
    </View>
  )
}
