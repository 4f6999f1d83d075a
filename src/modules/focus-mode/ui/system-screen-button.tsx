import LinkSquare02Icon from "@hugeicons/core-free-icons/LinkSquare02Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { useNotice } from "@/components/ui/use-notice"
import { useServices } from "@/services/context"
import type { FocusSystemScreen } from "@/services/focus-mode"

const LABEL_KEYS = {
  shortcut_editor: "focusSetup.newShortcut",
  shortcuts_app: "focusSetup.openShortcuts",
  do_not_disturb_access: "common.openSettings",
  exact_alarm_access: "common.openSettings",
  sound_settings: "common.openSettings",
} as const

export function SystemScreenButton({ screen }: { screen: FocusSystemScreen }): ReactNode {
  const { t } = useTranslation()
  const { focusMode } = useServices()
  const showNotice = useNotice()

  function reportFailure(): void {
    showNotice({
      title: t("focusSetup.openFailed.title"),
      message: t("focusSetup.openFailed.message"),
      isError: true,
    })
  }

  return (
    <Button
      label={t(LABEL_KEYS[screen])}
      icon={LinkSquare02Icon}
      variant="link"
      onPress={() => void focusMode.openSystemScreen(screen).catch(reportFailure)}
      className="border border-border"
    />
  )
}
