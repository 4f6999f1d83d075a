import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSharedValue } from "react-native-reanimated"

import { DialControl } from "@/components/ui/dial-control"
import { DirectionalView } from "@/components/ui/directional-view"
import { Stepper } from "@/components/ui/stepper"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"

import { BPM_RANGE } from "../preset"
import { useMetronome } from "../store"
import { getTempoName } from "../tempo-name"
import { BPM_PER_TURN, DialFace } from "./dial-face"

const NUMERAL_SIZE_RATIO = 0.26
const MIN_GRIP_RADIUS_RATIO = 0.3
const MAX_CAPTION_FONT_SCALE = 1.2

/** `size` is the diameter in points. */
export function TempoDial({ size }: { size: number }): ReactNode {
  const { t } = useTranslation()
  const bpm = useMetronome((state) => state.preset.bpm)
  const updatePreset = useMetronome((state) => state.updatePreset)
  const dragBpm = useSharedValue<number | undefined>(undefined)
  const control = {
    ...BPM_RANGE,
    label: t("metronome.tempo"),
    onChange: (nextBpm: number) => updatePreset({ bpm: nextBpm }),
  }
  return (
    <DirectionalView direction="ltr" className="items-center">
      <DialControl
        {...control}
        value={bpm}
        valueText={t("units.bpm", { bpm })}
        valuePerTurn={BPM_PER_TURN}
        size={size}
        minGripRadiusRatio={MIN_GRIP_RADIUS_RATIO}
        dragValue={dragBpm}
      >
        <DialFace size={size} bpm={bpm} dragBpm={dragBpm} />
        <TempoReadout size={size} bpm={bpm} />
      </DialControl>
      <Stepper {...control} value={bpm} className="-mt-11 w-full justify-between px-1.5" />
    </DirectionalView>
  )
}

function TempoReadout({ size, bpm }: { size: number; bpm: number }): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const isCompound = useMetronome((state) => state.preset.meter === "6/8")
  const fontSize = size * NUMERAL_SIZE_RATIO
  return (
    <View className="absolute inset-0 items-center">
      <View className="w-[42%] flex-1 justify-end">
        <Text
          variant="detail"
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          className="text-center leading-[15px]"
        >
          {t(isCompound ? "metronome.dottedQuarterBpm" : "metronome.bpm")}
        </Text>
      </View>
      <Text variant="numeral" style={{ fontSize, lineHeight: 1.1 * fontSize }}>
        {formatNumber(bpm)}
      </Text>
      <Text
        variant="strong"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        className="flex-1 text-link"
      >
        {getTempoName(bpm)}
      </Text>
    </View>
  )
}
