import PauseIcon from "@hugeicons/core-free-icons/PauseIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/icon-button"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { useSetting } from "@/modules/settings/store"

import { useGameActions } from "../use-run"

export function PauseButton({ size }: { size: number }): ReactNode {
  const { t } = useTranslation()
  const { pause } = useGameActions()
  return (
    <IconButton
      icon={PauseIcon}
      label={t("common.pause")}
      variant="inverse"
      size={size}
      isIconFilled
      onPress={pause}
    />
  )
}

export function ModeSwitch(): ReactNode {
  const { t } = useTranslation()
  const [mode, setMode] = useSetting("gameMode")
  return (
    <SegmentedControl
      label={t("game.mode")}
      options={[
        { value: "lane", label: t("game.modes.lane") },
        { value: "staff", label: t("game.modes.staff") },
      ]}
      value={mode}
      onChange={setMode}
      className="w-full max-w-[200px]"
    />
  )
}
