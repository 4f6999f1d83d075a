import { useLocalSearchParams } from "expo-router"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { MicrophoneState } from "@/components/microphone/microphone-state"
import { useMicrophone } from "@/components/microphone/use-microphone"
import { StackHeader } from "@/components/ui/header"
import { Screen } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { useSetting } from "@/modules/settings/store"
import type { OutputType } from "@/services/audio-route"
import { useOutputType } from "@/services/use-output-type"

import { useCalibration } from "../use-calibration"
import { TestHeading } from "./test-heading"
import { TestView } from "./test-view"

const METHODS = ["tap", "clap"] as const

type Method = (typeof METHODS)[number]

function Instructions({
  method,
  outputType,
}: {
  method: Method
  outputType: OutputType
}): ReactNode {
  const { t } = useTranslation()
  const [audioLatencyMs] = useSetting("audioLatencyMs")

  function getHint(): string {
    if (outputType === "bluetooth" && audioLatencyMs.bluetooth === undefined) {
      return t("calibration.bluetoothReason")
    }
    if (outputType === "speaker" && method === "clap") return t("calibration.clap.speakerHint")
    return t(`calibration.${method}.hint`)
  }

  return <TestHeading title={t(`calibration.${method}.title`)} hint={getHint()} />
}

/** The game opens this screen with `origin=game`, and continues when it closes. */
export function AudioLatencyScreen(): ReactNode {
  const { t } = useTranslation()
  const { origin } = useLocalSearchParams()
  const outputType = useOutputType()
  const calibration = useCalibration(outputType)
  const [method, setMethod] = useState<Method>("tap")
  const isListening = method === "clap"
  const capture = useMicrophone(calibration.processBuffer, isListening)

  function selectMethod(nextMethod: Method): void {
    calibration.resetTest()
    setMethod(nextMethod)
  }

  return (
    <Screen>
      <StackHeader title={t("calibration.audioLatency")} />
      <SegmentedControl
        label={t("calibration.method")}
        options={METHODS.map((value) => ({ value, label: t(`calibration.${value}.label`) }))}
        value={method}
        onChange={selectMethod}
        className="mb-2 w-full max-w-[640px] self-center px-4"
      />
      {isListening && capture.status !== "capturing" ? (
        <MicrophoneState capture={capture} />
      ) : (
        <TestView
          calibration={calibration}
          target={outputType}
          doneLabel={t(origin === "game" ? "calibration.backToGame" : "common.done")}
          isListening={isListening}
        >
          <Instructions method={method} outputType={outputType} />
        </TestView>
      )}
    </Screen>
  )
}
