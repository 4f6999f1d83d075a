import { clamp } from "es-toolkit/math"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { TabHeader } from "@/components/ui/header"
import { Screen, ScreenContent } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { TwoColumnContent } from "@/components/ui/two-column-content"
import { useIsPhoneLandscape } from "@/components/ui/use-is-phone-landscape"
import { CLICK_SOUNDS } from "@/playback/click-sounds"

import { METERS } from "../preset"
import { useMetronome } from "../store"
import { BeatDots } from "./beat-dots"
import { TempoDial } from "./tempo-dial"
import { TransportButtons } from "./transport-buttons"

const DIAL_HEIGHT_RATIO = 0.35
const DIAL_WIDTH_RATIO = 0.78
const MIN_DIAL_SIZE = 216
const MAX_DIAL_SIZE = 420

const METER_OPTIONS = METERS.map((meter) => ({ value: meter, label: meter }))

export function MetronomeScreen(): ReactNode {
  const { t } = useTranslation()
  const isLandscape = useIsPhoneLandscape()
  return (
    <Screen>
      <TabHeader title={t("tabs.metronome")} />
      {isLandscape ? <LandscapeContent /> : <PortraitContent />}
    </Screen>
  )
}

function PortraitContent(): ReactNode {
  const { width, height } = useWindowDimensions()
  const availableSize = Math.min(height * DIAL_HEIGHT_RATIO, width * DIAL_WIDTH_RATIO)
  return (
    <>
      <ScreenContent className="gap-3 pt-1 pb-0">
        <View className="grow justify-evenly gap-2">
          <BeatDots />
          <TempoDial size={Math.round(clamp(availableSize, MIN_DIAL_SIZE, MAX_DIAL_SIZE))} />
        </View>
        <PresetControls />
      </ScreenContent>
      <TransportButtons />
    </>
  )
}

function LandscapeContent(): ReactNode {
  return (
    <TwoColumnContent
      renderDisplay={({ width, height }) => (
        <TempoDial size={Math.min(width * DIAL_WIDTH_RATIO, height)} />
      )}
      footer={<TransportButtons />}
    >
      <BeatDots />
      <PresetControls />
    </TwoColumnContent>
  )
}

function PresetControls(): ReactNode {
  const { t } = useTranslation()
  const meter = useMetronome((state) => state.preset.meter)
  const sound = useMetronome((state) => state.preset.sound)
  const selectMeter = useMetronome((state) => state.selectMeter)
  const updatePreset = useMetronome((state) => state.updatePreset)
  const soundOptions = CLICK_SOUNDS.map((name, soundIndex) => ({
    value: soundIndex,
    label: t(`metronome.sounds.${name}`),
  }))
  return (
    <>
      <SegmentedControl
        label={t("metronome.timeSignature")}
        options={METER_OPTIONS}
        value={meter}
        onChange={selectMeter}
      />
      <SegmentedControl
        label={t("metronome.sound")}
        options={soundOptions}
        value={sound}
        onChange={(soundIndex) => updatePreset({ sound: soundIndex })}
      />
    </>
  )
}
