import Add01Icon from "@hugeicons/core-free-icons/Add01Icon"
import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon"
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import GridViewIcon from "@hugeicons/core-free-icons/GridViewIcon"
import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon"
import Notification01Icon from "@hugeicons/core-free-icons/Notification01Icon"
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon"
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import UserMultipleIcon from "@hugeicons/core-free-icons/UserMultipleIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { START_SHORTCUT_NAME, STOP_SHORTCUT_NAME } from "@/services/focus-mode"

import { BadgeDrawing, SwitchDrawing } from "./drawings"
import { HighlightedRow, Label, Placeholder, PlaceholderRow, Row, ScreenTitle } from "./parts"
import { ShortcutAction, ShortcutTile } from "./shortcut-parts"

export function ExceptionsIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <ScreenTitle>{t("focusSetup.labels.doNotDisturb")}</ScreenTitle>
      {[UserMultipleIcon, GridViewIcon].map((icon, rowIndex) => (
        <Row key={rowIndex} className="min-h-[52px]">
          <Icon icon={icon} color="link" />
          <View className="flex-1 gap-1.5">
            <Placeholder width={92 - 20 * rowIndex} />
            <Placeholder width={48} />
          </View>
          <View className="size-6 items-center justify-center rounded-full bg-danger/15">
            <Icon icon={Cancel01Icon} size={14} color="danger" />
          </View>
        </Row>
      ))}
      <HighlightedRow className="justify-between">
        <Label>{t("focusSetup.labels.repeatedCalls")}</Label>
        <SwitchDrawing isOn={false} />
      </HighlightedRow>
    </>
  )
}

export function StartShortcutIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <View className="flex-row items-center justify-between px-1">
        <ScreenTitle>{t("focusSetup.labels.shortcuts")}</ScreenTitle>
        <BadgeDrawing icon={Add01Icon} size={48} />
      </View>
      <View className="flex-row gap-2.5">
        <ShortcutTile icon={Moon02Icon} name={START_SHORTCUT_NAME} isHighlighted />
        <ShortcutTile />
      </View>
      <View className="flex-row gap-2.5">
        <ShortcutTile />
        <ShortcutTile />
      </View>
    </>
  )
}

export function AdjustDateIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <ScreenTitle>{START_SHORTCUT_NAME}</ScreenTitle>
      <ShortcutAction icon={Calendar03Icon} sentence={t("focusSetup.labels.adjustDate")} />
      <View className="-mx-[13px] mt-2 h-40 gap-2 rounded-t-3xl bg-border px-[13px] pt-2">
        <View className="h-1 w-8 self-center rounded-full bg-muted/40" />
        <PlaceholderRow icon={Search01Icon} width={76} />
        <PlaceholderRow icon={Calendar03Icon} width={108} />
      </View>
    </>
  )
}

export function SetFocusIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <ScreenTitle>{START_SHORTCUT_NAME}</ScreenTitle>
      <PlaceholderRow icon={Calendar03Icon} width={132} />
      <View className="-my-2.5 h-6 w-0.5 self-center bg-track" />
      <ShortcutAction icon={Moon02Icon} sentence={t("focusSetup.labels.focusOn")} />
    </>
  )
}

export function StopShortcutIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <ScreenTitle>{t("focusSetup.labels.shortcuts")}</ScreenTitle>
      <View className="flex-row gap-2.5">
        <ShortcutTile icon={Moon02Icon} name={START_SHORTCUT_NAME} />
        <ShortcutTile icon={Notification01Icon} name={STOP_SHORTCUT_NAME} isHighlighted />
      </View>
      <View className="-my-2.5 me-[51px] h-6 w-0.5 self-end bg-link" />
      <ShortcutAction icon={Moon02Icon} sentence={t("focusSetup.labels.focusOff")} />
    </>
  )
}

export function IosTestIllustration(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <BadgeDrawing icon={Moon02Icon} size={156} />
      <Row className="max-w-full gap-1.5 self-center rounded-full px-4">
        <Label>{t("focusSetup.labels.doNotDisturb")}</Label>
        <Icon icon={Tick02Icon} size={18} color="success" />
      </Row>
    </>
  )
}
