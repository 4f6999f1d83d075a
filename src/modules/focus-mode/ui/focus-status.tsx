import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon"
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon"
import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon"
import NotificationOff01Icon from "@hugeicons/core-free-icons/NotificationOff01Icon"
import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"
import { useStore } from "zustand"

import { ChangeAnnouncement } from "@/components/ui/announcement"
import { Icon } from "@/components/ui/icon"
import { StatusPill } from "@/components/ui/status-pill"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { useSetting } from "@/modules/settings/store"
import { useServices } from "@/services/context"

import { formatOutcome } from "../outcome-message"
import { getFocusStore } from "../store"
import { getFocusTriggers } from "../triggers"

/** True when `FocusStatus` shows a banner, which is twice as high as its pill. */
export function useHasGuideBanner(): boolean {
  const [isSetupDone] = useSetting("focusSetupDone")
  const startFailure = useStore(getFocusStore(useServices()), (state) => state.startFailure)
  return !isSetupDone || startFailure !== undefined
}

/** Says whether calls are silenced, and links to the guide when they cannot be. */
export function FocusStatus({ isPractising }: { isPractising: boolean }): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const [isSetupDone] = useSetting("focusSetupDone")
  const startFailure = useStore(getFocusStore(services), (state) => state.startFailure)
  const { isSilenced } = useStore(getFocusTriggers(services).statusStore)

  if (!isSetupDone) {
    return (
      <GuideBanner title={t("focusSetup.banner.title")} message={t("focusSetup.banner.message")} />
    )
  }
  if (startFailure !== undefined) {
    const message = formatOutcome("start", startFailure, t)
    return <GuideBanner title={t("focusSetup.startFailed")} message={message} isWarning />
  }

  const practiceStatus = isSilenced ? "on" : "starting"
  const status = isPractising ? practiceStatus : "ready"
  return (
    <View aria-live="polite">
      <ChangeAnnouncement message={t(`focusSetup.status.${status}`)} />
      <StatusPill
        icon={Moon02Icon}
        label={t(`focusSetup.status.${status}`)}
        tone={status === "on" ? "accent" : "muted"}
        isIconFilled={status === "on"}
      />
    </View>
  )
}

interface GuideBannerProps {
  title: string
  message: string
  isWarning?: boolean
}

function GuideBanner({ title, message, isWarning = false }: GuideBannerProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Touchable
      accessibilityHint={t("focusSetup.openGuide")}
      onPress={() => router.navigate("/focus-setup")}
      className="flex-row items-center gap-3 rounded-2xl border border-border bg-surface px-3.5 py-2.5 min-[360px]:py-3.5"
    >
      <View
        className={cn(
          "hidden size-11 items-center justify-center rounded-xl min-[360px]:flex",
          isWarning ? "bg-warning/15" : "bg-tint"
        )}
      >
        <Icon
          icon={isWarning ? Alert02Icon : NotificationOff01Icon}
          color={isWarning ? "warning" : "link"}
        />
      </View>
      <View className="flex-1">
        <Text role={isWarning ? "alert" : undefined} variant="strong" maxFontSizeMultiplier={1.7}>
          {title}
        </Text>
        <Text variant="detail">{message}</Text>
      </View>
      <Icon icon={ArrowRight01Icon} size={18} color="muted" isDirectional />
    </Touchable>
  )
}
