import DashboardSpeed02Icon from "@hugeicons/core-free-icons/DashboardSpeed02Icon"
import MetronomeIcon from "@hugeicons/core-free-icons/MetronomeIcon"
import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon"
import MusicNote03Icon from "@hugeicons/core-free-icons/MusicNote03Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"

import { parseWallTime } from "../local-date"
import type { PracticeSession } from "../practice-session"

export const SESSION_SOURCES = {
  practice: { labelKey: "tabs.practice", icon: Moon02Icon },
  game: { labelKey: "log.game", icon: MusicNote03Icon },
  metronome: { labelKey: "tabs.metronome", icon: MetronomeIcon },
  tuner: { labelKey: "tabs.tuner", icon: DashboardSpeed02Icon },
} as const

export function SessionRow({ session }: { session: PracticeSession }): ReactNode {
  const { t } = useTranslation()
  const { formatDate, formatDuration } = useFormatters()
  const { labelKey, icon } = SESSION_SOURCES[session.source]
  const times = [session.startedAt, session.endedAt].map((time) =>
    formatDate(parseWallTime(time), "time")
  )
  return (
    <View accessible className="min-h-[58px] flex-row items-center gap-3 py-1.5">
      <View className="size-11 items-center justify-center rounded-xl bg-default">
        <Icon icon={icon} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text variant="strong">{t(labelKey)}</Text>
          <Text variant="detail">{times.join(" – ")}</Text>
        </View>
        <Text variant="strong">{formatDuration(session.durationSec)}</Text>
      </View>
    </View>
  )
}
