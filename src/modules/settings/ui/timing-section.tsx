import HeadphonesIcon from "@hugeicons/core-free-icons/HeadphonesIcon"
import ViewIcon from "@hugeicons/core-free-icons/ViewIcon"
import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import { useOutputType } from "@/services/use-output-type"

import { useSetting } from "../store"

export function TimingSection(): ReactNode {
  const { t } = useTranslation()
  const outputType = useOutputType()
  const [audioLatencyMs] = useSetting("audioLatencyMs")
  const [visualLatencyMs] = useSetting("visualLatencyMs")

  function formatLatency(milliseconds: number | undefined): string {
    if (milliseconds === undefined) return t("settings.notSet")
    return t("units.milliseconds", { milliseconds })
  }

  return (
    <ListSection title={t("calibration.section")}>
      <ListRow
        icon={HeadphonesIcon}
        title={t("calibration.audioLatency")}
        value={formatLatency(audioLatencyMs[outputType])}
        onPress={() => router.navigate("/settings/audio-latency")}
      />
      <ListRow
        icon={ViewIcon}
        title={t("calibration.visualLatency")}
        value={formatLatency(visualLatencyMs)}
        onPress={() => router.navigate("/settings/visual-latency")}
      />
    </ListSection>
  )
}
