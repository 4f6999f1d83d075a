import type { PropsWithChildren, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { ScreenContent, ScreenFooter } from "@/components/ui/screen"
import { useGoBack } from "@/components/ui/use-go-back"

import type { LatencyTarget } from "../latency-settings"
import type { Calibration } from "../store"
import { LatencyStepper } from "./latency-stepper"
import { OffsetChart } from "./offset-chart"
import { TapPad } from "./tap-pad"
import { TestOutcome } from "./test-outcome"

interface TestViewProps extends PropsWithChildren {
  calibration: Calibration
  target: LatencyTarget
  doneLabel: string
  isListening?: boolean
}

/** A test from start to outcome. The children are its instructions, shown above the pad. */
export function TestView({
  calibration,
  target,
  doneLabel,
  isListening = false,
  children,
}: TestViewProps): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack("/settings")
  const { status, taps, resetTest } = calibration
  const startTest = (): void => calibration.startTest(target)

  if (status === "idle" || status === "running") {
    const isRunning = status === "running"
    return (
      <>
        <ScreenContent>
          {children}
          <TapPad calibration={calibration} isListening={isListening} onStart={startTest} />
          {isRunning ? <OffsetChart taps={taps} /> : <LatencyStepper target={target} />}
        </ScreenContent>
        <ScreenFooter>
          <Button
            label={isRunning ? t("common.stop") : doneLabel}
            variant="secondary"
            onPress={isRunning ? resetTest : goBack}
            className="flex-1"
          />
        </ScreenFooter>
      </>
    )
  }

  const isSaved = status === "saved"
  return (
    <>
      <ScreenContent className="gap-3">
        <TestOutcome status={status} />
        {taps.length > 0 && <OffsetChart taps={taps} />}
        {isSaved && <LatencyStepper target={target} />}
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t(isSaved ? "common.retry" : "common.cancel")}
          variant="secondary"
          onPress={resetTest}
          className="shrink grow"
        />
        <Button
          label={isSaved ? doneLabel : t("common.retry")}
          onPress={isSaved ? goBack : startTest}
          className="shrink grow-[2]"
        />
      </ScreenFooter>
    </>
  )
}
