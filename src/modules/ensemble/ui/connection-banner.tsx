import WifiDisconnected01Icon from "@hugeicons/core-free-icons/WifiDisconnected01Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

import { useEnsemble } from "../store"

/** Shows while the leader is lost, and says whether this phone or the leader's is offline. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation()
  const isLeaderLost = useEnsemble((ensemble) => ensemble.leaderLostAtEpochMs !== undefined)
  const isConnected = useEnsemble((ensemble) => ensemble.isConnected)
  if (!isLeaderLost) return null
  return (
    <View className="mx-4 mb-2 flex-row items-center gap-3 rounded-2xl bg-warning/15 px-4 py-3">
      <Icon icon={WifiDisconnected01Icon} color="warning" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="alert" variant="strong" className="shrink">
          {t("ensemble.connectionLost")}
        </Text>
        <Text variant="detail" className="shrink text-foreground">
          {t(isConnected ? "ensemble.waiting" : "ensemble.reconnecting")}
        </Text>
      </View>
    </View>
  )
}
