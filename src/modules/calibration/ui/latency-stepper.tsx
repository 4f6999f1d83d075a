import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStore } from "zustand"

import { Card } from "@/components/ui/card"
import { Stepper } from "@/components/ui/stepper"
import { Text } from "@/components/ui/text"
import { getSettingsStore } from "@/modules/settings/store"
import { useServices } from "@/services/context"

import { getLatencyMs, type LatencyTarget, saveLatency } from "../latency-settings"
import { LATENCY_RANGE_MS } from "../tap-offsets"

const STEP_MS = 5

/** Shows the saved latency of `target` and adjusts it by hand. */
export function LatencyStepper({ target }: { target: LatencyTarget }): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const latencyMs = useStore(getSettingsStore(services), (settings) =>
    getLatencyMs(settings, target)
  )
  const label = t(target === "screen" ? "calibration.visualLatency" : "calibration.audioLatency")
  return (
    <Card>
      <Stepper
        label={label}
        value={latencyMs ?? 0}
        {...LATENCY_RANGE_MS}
        step={STEP_MS}
        onChange={(value) => saveLatency(services, target, value)}
        className="gap-2"
      >
        <View className="flex-1">
          <Text
            variant={latencyMs === undefined ? "strong" : "headline"}
            aria-live="polite"
            className="text-center leading-[36px] tabular-nums"
          >
            {latencyMs === undefined
              ? t("settings.notSet")
              : t("units.milliseconds", { milliseconds: latencyMs })}
          </Text>
          <Text variant="detail" className="text-center">
            {target === "screen" ? label : t(`calibration.outputs.${target}`)}
          </Text>
        </View>
      </Stepper>
    </Card>
  )
}
