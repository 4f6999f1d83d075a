import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { StackHeader } from "@/components/ui/header"
import { Screen } from "@/components/ui/screen"

import { useCalibration } from "../use-calibration"
import { NoteLane } from "./note-lane"
import { TestHeading } from "./test-heading"
import { TestView } from "./test-view"

export function VisualLatencyScreen(): ReactNode {
  const { t } = useTranslation()
  const calibration = useCalibration("screen")
  return (
    <Screen>
      <StackHeader title={t("calibration.visualLatency")} />
      <TestView calibration={calibration} target="screen" doneLabel={t("common.done")}>
        <TestHeading title={t("calibration.visual.title")} hint={t("calibration.visual.hint")} />
        <NoteLane calibration={calibration} />
      </TestView>
    </Screen>
  )
}
