import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon"
import StopIcon from "@hugeicons/core-free-icons/StopIcon"
import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { useFormatters } from "@/localization/formatters"

import { usePractice } from "../store"

/** The running practice session, above the tab bar. Pressing it opens the Practice tab. */
export function PracticeBar(): ReactNode {
  const { t } = useTranslation()
  const { formatTimer } = useFormatters()
  const { status, elapsedSec, plannedSec, stopPractice } = usePractice((state) => state)
  if (status !== "running") return null

  return (
    <View className="bg-default dark:bg-surface">
      <View className="h-0.5 bg-border">
        <View className="h-full bg-link" style={{ width: `${(100 * elapsedSec) / plannedSec}%` }} />
      </View>
      <View className="w-full max-w-[640px] flex-row items-center self-center pe-1.5">
        <Touchable
          onPress={() => router.navigate("/")}
          className="flex-1 flex-row items-center gap-3 py-2 ps-4"
        >
          <View className="size-11 items-center justify-center rounded-xl bg-accent">
            <Icon icon={Moon02Icon} size={20} color="accent-foreground" fillOpacity={1} />
          </View>
          <View className="flex-1">
            <Text
              variant="strong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="tabular-nums"
            >
              {t("practice.running", { time: formatTimer(elapsedSec) })}
            </Text>
            <Text
              variant="detail"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="tabular-nums"
            >
              {t("practice.remaining", { time: formatTimer(plannedSec - elapsedSec) })}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={StopIcon}
          label={t("practice.stop")}
          isIconFilled
          onPress={stopPractice}
        />
      </View>
    </View>
  )
}
