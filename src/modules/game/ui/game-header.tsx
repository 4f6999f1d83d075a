import HeadphoneOffIcon from "@hugeicons/core-free-icons/HeadphoneOffIcon"
import HeadphonesIcon from "@hugeicons/core-free-icons/HeadphonesIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { StackHeader } from "@/components/ui/header"
import { Icon } from "@/components/ui/icon"
import { useFormatters } from "@/localization/formatters"
import type { OutputType } from "@/services/audio-route"

import type { RunSetup } from "../run-setup"

function HeadphoneStatus({ isConnected }: { isConnected: boolean }): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="img"
      aria-label={isConnected ? t("game.headphonesOn") : t("game.headphonesOff")}
      className="size-11 items-center justify-center"
    >
      <Icon icon={isConnected ? HeadphonesIcon : HeadphoneOffIcon} size={24} />
    </View>
  )
}

interface GameHeaderProps {
  setup: RunSetup
  outputType?: OutputType
}

export function GameHeader({ setup, outputType }: GameHeaderProps): ReactNode {
  const { formatTempo, joinDetails } = useFormatters()
  return (
    <StackHeader
      exitType="close"
      title={setup.title}
      subtitle={joinDetails([setup.partName, formatTempo(setup.bpm)])}
      actions={
        outputType !== undefined && <HeadphoneStatus isConnected={outputType !== "speaker"} />
      }
    />
  )
}
