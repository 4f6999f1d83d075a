import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Sheet } from "@/components/ui/sheet"
import { Stepper } from "@/components/ui/stepper"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { useFormatters } from "@/localization/formatters"
import { formatNoteWithOctave } from "@/localization/note-names"
import { A4_RANGE_HZ } from "@/modules/settings/tuner-settings"

import { useTunerSettings } from "../store"
import { Chip } from "./chip"

const COMMON_A4_HZ = [415, 432, 440, 442, 466]

/** Shows the frequency of A4, and opens a sheet that sets it. */
export function ReferencePitchPicker(): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const [settings, updateSettings] = useTunerSettings()
  const [isOpen, setIsOpen] = useState(false)
  const title = t("tuner.referencePitch")
  const frequencyText = t("tuner.hertz", { frequency: formatNumber(settings.a4Hz) })
  return (
    <View>
      <Touchable
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-default px-3.5"
      >
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {formatNoteWithOctave({ step: "A", alter: 0, octave: 4 }, t)}
        </Text>
        <Text variant="label" maxFontSizeMultiplier={1.3} className="text-muted tabular-nums">
          {frequencyText}
        </Text>
      </Touchable>
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View className="gap-5 px-4 py-3">
          <Stepper
            {...A4_RANGE_HZ}
            label={title}
            value={settings.a4Hz}
            onChange={(a4Hz) => updateSettings({ a4Hz })}
          >
            <Text
              variant="numeral"
              aria-live="polite"
              className="shrink text-center text-[44px] leading-[52px] tracking-[-1px]"
            >
              {frequencyText}
            </Text>
          </Stepper>
          <View
            role="radiogroup"
            aria-label={title}
            className="flex-row flex-wrap justify-center gap-2"
          >
            {COMMON_A4_HZ.map((a4Hz) => (
              <Chip
                key={a4Hz}
                role="radio"
                label={formatNumber(a4Hz)}
                isChecked={a4Hz === settings.a4Hz}
                onPress={() => updateSettings({ a4Hz })}
              />
            ))}
          </View>
          <Text variant="detail" className="text-center">
            {t("tuner.referencePitchHint")}
          </Text>
        </View>
      </Sheet>
    </View>
  )
}
