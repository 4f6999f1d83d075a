import HandsClappingIcon from "@hugeicons/core-free-icons/HandsClappingIcon"
import Tap01Icon from "@hugeicons/core-free-icons/Tap01Icon"
import { clamp } from "es-toolkit/math"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { type GestureResponderEvent, Pressable, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

import type { Calibration } from "../store"
import { REQUIRED_TAP_COUNT } from "../tap-offsets"

const DIAMETER_RANGE = { min: 140, max: 288 }

interface TapPadProps {
  calibration: Calibration
  /** While listening for claps, the pad shows the count and records no touch. */
  isListening: boolean
  onStart: () => void
}

/** It has no haptic and no pulse, because either would be a second beat to follow. */
export function TapPad({ calibration, isListening, onStart }: TapPadProps): ReactNode {
  const { t } = useTranslation()
  const [availableHeight, setAvailableHeight] = useState(0)
  const diameter = clamp(availableHeight, DIAMETER_RANGE.min, DIAMETER_RANGE.max)
  const ringStyle = { padding: diameter / 17 }
  const isRunning = calibration.status === "running"
  const progress = { position: calibration.taps.length, total: REQUIRED_TAP_COUNT }

  // The system stamps a touch on the clock of performance.now(), before JS receives it.
  function handleTouchDown({ nativeEvent }: GestureResponderEvent): void {
    if (!isListening) calibration.recordTouch(nativeEvent.timestamp)
  }

  function handlePress(): void {
    if (!isRunning) onStart()
  }

  return (
    <View
      className="grow"
      style={{ minHeight: DIAMETER_RANGE.min }}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <Pressable
        role="button"
        onPressIn={handleTouchDown}
        onPress={handlePress}
        android_disableSound
        className="absolute inset-0 items-center justify-center active:opacity-75"
      >
        <View
          className="rounded-full bg-accent/8"
          style={[ringStyle, { width: diameter, height: diameter }]}
        >
          <View className="flex-1 rounded-full bg-accent/15" style={ringStyle}>
            <View className="flex-1 items-center justify-center gap-1 rounded-full bg-accent px-2">
              <Icon
                icon={isListening ? HandsClappingIcon : Tap01Icon}
                size={diameter / 5}
                color="accent-foreground"
              />
              <Text
                variant="title"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1}
                className="text-[20px] text-accent-foreground tabular-nums"
              >
                {isRunning ? t("common.position", progress) : t("common.start")}
              </Text>
            </View>
          </View>
        </View>
      </Pressable>
    </View>
  )
}
