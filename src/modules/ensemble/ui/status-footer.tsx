import StopIcon from "@hugeicons/core-free-icons/StopIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"

import { Button } from "@/components/ui/button"
import { ScreenFooter } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useColor } from "@/components/ui/use-color"
import { useFormatters } from "@/localization/formatters"
import type { ScoreMeasure } from "@/music/notation/notation"

import type { Room, Run } from "../room-state"
import { useEnsemble } from "../store"
import type { RunStatus } from "../use-run-status"

export function WaitingFooter(): ReactNode {
  const { t } = useTranslation()
  const color = useColor("muted")
  return (
    <ScreenFooter>
      <View className="min-h-[54px] flex-1 flex-row items-center justify-center gap-3">
        <ActivityIndicator aria-hidden color={color} />
        <Text role="status" variant="strong" className="shrink">
          {t("ensemble.waiting")}
        </Text>
      </View>
    </ScreenFooter>
  )
}

/** It sits in the footer, because over the staff it could hide the measure to start from. */
function CountdownBadge({ countdownSec }: { countdownSec: number }): ReactNode {
  const { formatNumber } = useFormatters()
  return (
    <View className="size-[54px] items-center justify-center rounded-full bg-foreground">
      <Text
        role="timer"
        aria-live="assertive"
        variant="numeral"
        className="text-[36px] leading-[44px] tracking-normal text-background"
      >
        {formatNumber(countdownSec)}
      </Text>
    </View>
  )
}

interface RunFooterProps {
  run: Run
  role: Room["role"]
  status: RunStatus
  measures: readonly Pick<ScoreMeasure, "number">[]
}

export function RunFooter({ run, role, status, measures }: RunFooterProps): ReactNode {
  const { t } = useTranslation()
  const { formatTempo } = useFormatters()
  const endRun = useEnsemble((ensemble) => ensemble.endRun)
  const first = measures.at(run.startMeasureIndex)?.number ?? String(run.startMeasureIndex + 1)
  return (
    <ScreenFooter>
      <View className="min-h-[54px] flex-1 justify-center">
        <Text variant="strong">
          {status.isFinished ? t("ensemble.finished") : formatTempo(run.bpm)}
        </Text>
        <Text variant="detail">{t("scoreDetail.selection.start", { first })}</Text>
      </View>
      {status.countdownSec > 0 && <CountdownBadge countdownSec={status.countdownSec} />}
      {role === "leader" && (
        <Button
          label={t("common.stop")}
          icon={StopIcon}
          isIconFilled
          variant="secondary"
          onPress={endRun}
          className="max-w-2/5 min-w-28"
        />
      )}
    </ScreenFooter>
  )
}
