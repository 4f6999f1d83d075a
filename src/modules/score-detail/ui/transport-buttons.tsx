import PauseIcon from "@hugeicons/core-free-icons/PauseIcon"
import PlayIcon from "@hugeicons/core-free-icons/PlayIcon"
import StopIcon from "@hugeicons/core-free-icons/StopIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"

import type { ListenOnce } from "../use-listen-once"

interface TransportButtonsProps {
  listenOnce: ListenOnce
  isCompact: boolean
}

export function TransportButtons({ listenOnce, isCompact }: TransportButtonsProps): ReactNode {
  const { t } = useTranslation()
  const isPaused = listenOnce.status === "paused"
  const className = isCompact ? "min-h-11 min-w-[120px]" : "flex-1"
  return (
    <View className="flex-row gap-3">
      <Button
        label={t("common.stop")}
        icon={StopIcon}
        isIconFilled
        variant="secondary"
        onPress={listenOnce.stop}
        className={className}
      />
      <Button
        label={t(isPaused ? "common.resume" : "common.pause")}
        icon={isPaused ? PlayIcon : PauseIcon}
        isIconFilled
        isLoading={listenOnce.status === "loading"}
        onPress={isPaused ? listenOnce.resume : listenOnce.pause}
        className={className}
      />
    </View>
  )
}
