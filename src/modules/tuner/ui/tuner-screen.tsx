import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { MicrophoneState } from "@/components/microphone/microphone-state"
import { useMicrophone } from "@/components/microphone/use-microphone"
import { TabHeader } from "@/components/ui/header"
import { Screen, ScreenContent } from "@/components/ui/screen"

import { useTuner, useTunerSettings } from "../store"
import { CentsGauge } from "./cents-gauge"
import { ConsistencyMeter } from "./consistency-meter"
import { InstrumentPicker } from "./instrument-picker"
import { FrequencyLabel, NoteName, TuningStatus } from "./note-readout"
import { ReferencePitchPicker } from "./reference-pitch-picker"
import { AutoSwitch, StringButtons, ToneSwitch } from "./target-controls"

/** Limits on the gauge's width: as shares of the window's width and height, and in points. */
const GAUGE_WIDTH_RATIO = 0.92
const GAUGE_HEIGHT_RATIO = 0.425
const MAX_GAUGE_WIDTH = 560
/** The note's font size as a share of the gauge's width. */
const NOTE_SIZE_RATIO = 0.3

export function TunerScreen(): ReactNode {
  const { t } = useTranslation()
  const processBuffer = useTuner((state) => state.processBuffer)
  const startListening = useTuner((state) => state.startListening)
  const capture = useMicrophone(processBuffer)
  const isCapturing = capture.status === "capturing"

  useEffect(() => (isCapturing ? startListening() : undefined), [isCapturing, startListening])

  return (
    <Screen>
      <TabHeader title={t("tabs.tuner")} />
      {isCapturing || capture.status === "idle" ? <Tuner /> : <MicrophoneState capture={capture} />}
    </Screen>
  )
}

/** Each part selects its own values from the store, so a reading does not render this layout. */
function Tuner(): ReactNode {
  const { width, height } = useWindowDimensions()
  const [{ stringSet }] = useTunerSettings()
  const hasStrings = stringSet.length > 0
  const gaugeWidth = Math.min(
    width * GAUGE_WIDTH_RATIO,
    height * GAUGE_HEIGHT_RATIO,
    MAX_GAUGE_WIDTH
  )
  return (
    <ScreenContent className="gap-3 pt-1 pb-3">
      <View className="flex-row gap-2">
        <InstrumentPicker />
        <ReferencePitchPicker />
      </View>
      <View className="grow justify-evenly">
        <CentsGauge width={gaugeWidth} />
        <View className="flex-row items-center gap-2">
          <View className="flex-1 items-start">{hasStrings && <AutoSwitch />}</View>
          <NoteName fontSize={Math.round(gaugeWidth * NOTE_SIZE_RATIO)} />
          <View className="flex-1 items-end">
            <ToneSwitch />
          </View>
        </View>
        <View className="gap-1.5 pb-2">
          <TuningStatus />
          <FrequencyLabel />
        </View>
        {hasStrings && <StringButtons pitchNames={stringSet} />}
      </View>
      <ConsistencyMeter />
    </ScreenContent>
  )
}
