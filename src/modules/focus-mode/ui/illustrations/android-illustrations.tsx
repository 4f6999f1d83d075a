import AlarmClockIcon from "@hugeicons/core-free-icons/AlarmClockIcon"
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon"
import BatteryFullIcon from "@hugeicons/core-free-icons/BatteryFullIcon"
import Call02Icon from "@hugeicons/core-free-icons/Call02Icon"
import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon"
import MusicNote03Icon from "@hugeicons/core-free-icons/MusicNote03Icon"
import Notification01Icon from "@hugeicons/core-free-icons/Notification01Icon"
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon"
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import Wifi01Icon from "@hugeicons/core-free-icons/Wifi01Icon"
import type { PropsWithChildren, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { APP_NAME } from "@/localization/app-name"

import {
  AppIconDrawing,
  BadgeDrawing,
  ClockDrawing,
  SliderDrawing,
  SwitchDrawing,
} from "./drawings"
import { HighlightedRow, Label, Placeholder, PlaceholderRow, Row, ScreenTitle } from "./parts"

function AppRow({ children }: PropsWithChildren): ReactNode {
  return (
    <HighlightedRow>
      <AppIconDrawing />
      <Label className="flex-1">{APP_NAME}</Label>
      {children}
    </HighlightedRow>
  )
}

export function OpenAccessIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Row className="rounded-full bg-border">
        <Icon icon={Search01Icon} size={18} color="muted" />
        <Label>{t("settings.title")}</Label>
      </Row>
      <PlaceholderRow icon={BatteryFullIcon} width={96} />
      <HighlightedRow>
        <Icon icon={Moon02Icon} size={18} color="link" fillOpacity={1} />
        <Label>{t("focusSetup.labels.access")}</Label>
      </HighlightedRow>
      <PlaceholderRow icon={Notification01Icon} width={120} />
      <PlaceholderRow icon={Wifi01Icon} width={80} />
    </>
  )
}

export function ChooseAppIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <ScreenTitle>{t("focusSetup.labels.access")}</ScreenTitle>
      <PlaceholderRow width={84} />
      <PlaceholderRow width={112} />
      <AppRow>
        <Icon icon={ArrowRight01Icon} size={18} color="link" isDirectional />
      </AppRow>
      <PlaceholderRow width={68} />
    </>
  )
}

export function AllowAccessIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <ScreenTitle>{t("focusSetup.labels.access")}</ScreenTitle>
      <AppRow>
        <SwitchDrawing isOn />
      </AppRow>
      <View className="mx-2 mt-1 gap-2 rounded-3xl border border-border bg-surface p-4 pb-3">
        <Placeholder width={150} />
        <Placeholder width={164} />
        <Placeholder width={96} />
        <View className="mt-1 self-end rounded-full bg-link/20 p-1">
          <View className="rounded-full bg-accent px-4 py-1.5">
            <Label className="font-semibold text-accent-foreground">
              {t("focusSetup.labels.allow")}
            </Label>
          </View>
        </View>
      </View>
    </>
  )
}

export function AllowAlarmsIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <ScreenTitle>{t("focusSetup.labels.alarms")}</ScreenTitle>
      <ClockDrawing />
      <AppRow>
        <SwitchDrawing isOn />
      </AppRow>
    </>
  )
}

export function MediaVolumeIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="gap-2.5 pt-2">
      <HighlightedRow className="gap-2 py-2.5">
        <Icon icon={MusicNote03Icon} size={20} color="link" />
        <View className="flex-1 gap-1">
          <Label className="px-1.5">{t("focusSetup.labels.mediaVolume")}</Label>
          <SliderDrawing level={0.8} isActive />
        </View>
      </HighlightedRow>
      {[
        { icon: Call02Icon, level: 0.5 },
        { icon: Notification01Icon, level: 0.3 },
        { icon: AlarmClockIcon, level: 0.6 },
      ].map(({ icon, level }) => (
        <Row key={level}>
          <Icon icon={icon} size={18} color="muted" />
          <SliderDrawing level={level} />
        </Row>
      ))}
    </View>
  )
}

export function AndroidTestIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Row className="mt-1 min-h-12 rounded-full bg-accent px-4">
        <Icon icon={Moon02Icon} size={18} color="accent-foreground" fillOpacity={1} />
        <Label className="flex-1 text-accent-foreground">
          {t("focusSetup.labels.androidDoNotDisturb")}
        </Label>
        <Icon icon={Tick02Icon} size={18} color="accent-foreground" />
      </Row>
      <BadgeDrawing icon={MusicNote03Icon} size={150} />
    </>
  )
}
