import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { type LayoutRectangle, useWindowDimensions, View } from "react-native"

import { MicrophoneState } from "@/components/microphone/microphone-state"
import { useMicrophone } from "@/components/microphone/use-microphone"
import { TabHeader } from "@/components/ui/header"
import { Screen, ScreenContent } from "@/components/ui/screen"
import { TwoColumnContent } from "@/components/ui/two-column-content"
import { useIsPhoneLandscape } from "@/components/ui/use-is-phone-landscape"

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
const MIN_GAUGE_WIDTH = 120
const MAX_GAUGE_WIDTH = 560
/** The note's font size as a share of the gauge's width. */
const NOTE_SIZE_RATIO = 0.3
/** The height of the gauge and the note together, as a share of the gauge's width. */
const DISPLAY_HEIGHT_RATIO = 0.72
/** The status pill and the frequency below it, in points. */
const STATUS_HEIGHT = 68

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
  const isLandscape = useIsPhoneLandscape()
  const [{ stringSet }] = useTunerSettings()
  const hasStrings = stringSet.length > 0
  const stringButtons = hasStrings && <StringButtons pitchNames={stringSet} />
  const pickers = (
    <View className="flex-row gap-2">
      <InstrumentPicker />
      <ReferencePitchPicker />
    </View>
  )

  if (isLandscape) {
    return (
      <TwoColumnContent
        renderDisplay={(bounds) => (
          <PitchDisplay gaugeWidth={fitGaugeWidth(bounds)} hasStrings={hasStrings} />
        )}
      >
        {pickers}
        {stringButtons}
        <ConsistencyMeter />
      </TwoColumnContent>
    )
  }

  const gaugeWidth = Math.min(
    width * GAUGE_WIDTH_RATIO,
    height * GAUGE_HEIGHT_RATIO,
    MAX_GAUGE_WIDTH
  )
  return (
    <ScreenContent className="gap-3 pt-1 pb-3">
      {pickers}
      <View className="grow justify-evenly">
        <PitchDisplay gaugeWidth={gaugeWidth} hasStrings={hasStrings} />
        {stringButtons}
      </View>
      <ConsistencyMeter />
    </ScreenContent>
  )
}

function fitGaugeWidth({ width, height }: LayoutRectangle): number {
  return Math.min(width, Math.max(MIN_GAUGE_WIDTH, (height - STATUS_HEIGHT) / DISPLAY_HEIGHT_RATIO))
}

interface PitchDisplayProps {
  gaugeWidth: number
  hasStrings: boolean
}

function PitchDisplay({ gaugeWidth, hasStrings }: PitchDisplayProps): ReactNode {
  return (
    <>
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
    </>
  )
}
