import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { OptionRow } from "@/components/ui/option-row"
import { formatNoteName } from "@/localization/note-names"
import type { TunerSettings } from "@/modules/settings/tuner-settings"

import { useTunerSettings } from "../store"
import { getInstrumentKey } from "../target"
import { findStringSet, formatStringSet, getStringSets } from "../tunings"

/** The string sets of the current instrument, or its transposed and concert note names. */
export function TuningOptions({ onSelect }: { onSelect: () => void }): ReactNode {
  const { t } = useTranslation()
  const [settings, updateSettings] = useTunerSettings()
  const { instrument, transposeSemitones } = settings

  function selectOption(changes: Partial<TunerSettings>): void {
    updateSettings(changes)
    onSelect()
  }

  return (
    <View role="radiogroup" aria-label={t("tuner.tuning")}>
      {getStringSets(instrument).map(({ name, pitchNames }) => (
        <OptionRow
          key={name}
          label={t(`tuner.stringSets.${name}`)}
          description={formatStringSet(pitchNames, t)}
          isSelected={name === findStringSet(settings)?.name}
          onPress={() => selectOption({ stringSet: pitchNames })}
        />
      ))}
      {transposeSemitones !== 0 &&
        [true, false].map((transposed) => (
          <OptionRow
            key={String(transposed)}
            label={t(transposed ? "tuner.transposed" : "tuner.concert")}
            description={t("tuner.noteNameExample", {
              note: formatNoteName(getInstrumentKey(transposed ? 0 : transposeSemitones), t),
            })}
            isSelected={transposed === settings.transposed}
            onPress={() => selectOption({ transposed })}
          />
        ))}
    </View>
  )
}
