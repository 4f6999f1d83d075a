import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon"
import DashboardSpeed01Icon from "@hugeicons/core-free-icons/DashboardSpeed01Icon"
import MetronomeIcon from "@hugeicons/core-free-icons/MetronomeIcon"
import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon"
import MusicNote03Icon from "@hugeicons/core-free-icons/MusicNote03Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { cn } from "tailwind-variants"

import { Icon } from "@/components/ui/icon"
import { TAB_LIST_ROLE_PROPS } from "@/components/ui/tab-list-role"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"

const TABS = [
  { routeName: "index", labelKey: "tabs.practice", icon: Moon02Icon },
  { routeName: "scores", labelKey: "tabs.scores", icon: MusicNote03Icon },
  { routeName: "metronome", labelKey: "tabs.metronome", icon: MetronomeIcon },
  { routeName: "tuner", labelKey: "tabs.tuner", icon: DashboardSpeed01Icon },
  { routeName: "log", labelKey: "tabs.log", icon: Calendar03Icon },
] as const

interface TabBarProps {
  activeRouteName: string
  onSelect: (routeName: string) => void
}

export function TabBar({ activeRouteName, onSelect }: TabBarProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View
        {...TAB_LIST_ROLE_PROPS}
        className="w-full max-w-[640px] flex-row self-center min-[360px]:px-1"
      >
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isActive = routeName === activeRouteName
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              onPress={() => onSelect(routeName)}
              className="min-w-[18.5%] shrink grow items-center gap-0.5 px-0.5 pt-2 pb-1"
            >
              <Icon
                icon={icon}
                size={24}
                color={isActive ? "foreground" : "muted"}
                fillOpacity={isActive ? 0.2 : 0}
              />
              <Text
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
                className={cn(
                  "text-[10px] leading-[16px] font-semibold min-[360px]:text-[11px]",
                  !isActive && "text-muted"
                )}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}
