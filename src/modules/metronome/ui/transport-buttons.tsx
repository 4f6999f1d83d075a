import PlayIcon from "@hugeicons/core-free-icons/PlayIcon"
import StopIcon from "@hugeicons/core-free-icons/StopIcon"
import Tap01Icon from "@hugeicons/core-free-icons/Tap01Icon"
import { type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { DoubleTapGuard } from "@/components/ui/double-tap-guard"
import { Text } from "@/components/ui/text"
import { useServices } from "@/services/context"

import { useMetronome } from "../store"

export function TransportButtons(): ReactNode {
  const { t } = useTranslation()
  const status = useMetronome((state) => state.status)
  const startMetronome = useMetronome((state) => state.startMetronome)
  const stopMetronome = useMetronome((state) => state.stopMetronome)
  const isPlaying = status === "playing"
  return (
    <View className="w-full max-w-[640px] gap-3 self-center px-4 py-3">
      {status === "failed" && (
        <Text role="alert" variant="detail" className="text-center text-danger">
          {t("playback.failure.output_unavailable")}
        </Text>
      )}
      <View className="flex-row gap-3">
        <TapButton />
        <DoubleTapGuard contentKey={isPlaying} className="flex-1">
          <Button
            label={t(isPlaying ? "common.stop" : "common.start")}
            icon={isPlaying ? StopIcon : PlayIcon}
            isIconFilled
            onPress={isPlaying ? stopMetronome : () => startMetronome(t("tabs.metronome"))}
            className="grow"
          />
        </DoubleTapGuard>
      </View>
    </View>
  )
}

/** A tap is timed when the finger lands. A screen reader's activation has no such moment. */
function TapButton(): ReactNode {
  const { t } = useTranslation()
  const { clock } = useServices()
  const registerTap = useMetronome((state) => state.registerTap)
  const pressInTimeMsRef = useRef<number>(undefined)

  function handlePressIn(): void {
    pressInTimeMsRef.current = clock.getMonotonicMs()
  }

  function handlePress(): void {
    registerTap(pressInTimeMsRef.current ?? clock.getMonotonicMs())
    pressInTimeMsRef.current = undefined
  }

  return (
    <Button
      label={t("metronome.tap")}
      icon={Tap01Icon}
      variant="secondary"
      onPressIn={handlePressIn}
      onPress={handlePress}
      className="max-w-[50%] min-w-[37%]"
    />
  )
}
