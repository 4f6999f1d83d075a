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

function CountdownBadge({ countdownSec }: { countdownSec: number }): ReactNode {
  const { formatNumber } = useFormatters()
  return (
    <View className="pointer-events-none absolute bottom-full mb-4 size-28 items-center justify-center self-center rounded-full bg-accent">
      <Text
        role="timer"
        aria-live="assertive"
        variant="numeral"
        className="tracking-normal text-accent-foreground"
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
  const endRun = useEnsemble((ensemble) => ensemble.endRun)
  const first = measures.at(run.startMeasureIndex)?.number ?? String(run.startMeasureIndex + 1)
  return (
    <View>
      {status.countdownSec > 0 && <CountdownBadge countdownSec={status.countdownSec} />}
      <ScreenFooter>
        <View className="min-h-[54px] flex-1 justify-center">
          <Text variant="strong">
            {status.isFinished
              ? t("ensemble.finished")
              : t("units.bpm", { bpm: Math.round(run.bpm) })}
          </Text>
          <Text variant="detail">{t("scoreDetail.selection.start", { first })}</Text>
        </View>
        {role === "leader" && (
          <Button
            label={t("common.stop")}
            icon={StopIcon}
            isIconFilled
            variant="secondary"
            onPress={endRun}
            className="flex-1"
          />
        )}
      </ScreenFooter>
    </View>
  )
}
