import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon"
import type { TFunction } from "i18next"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { OptionRow } from "@/components/ui/option-row"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { formatNoteName } from "@/localization/note-names"
import {
  TUNER_INSTRUMENTS,
  type TunerInstrument,
  type TunerSettings,
} from "@/modules/settings/tuner-settings"

import { useTunerSettings } from "../store"
import { getInstrumentKey } from "../target"
import { findStringSet, formatStringSet, getInstrumentDefaults, hasTuningOptions } from "../tunings"
import { TuningOptions } from "./tuning-options"

function getInstrumentName(instrument: TunerInstrument, t: TFunction): string {
  return t(instrument === "chromatic" ? "tuner.chromatic" : `instruments.${instrument}`)
}

function describeInstrument(instrument: TunerInstrument, t: TFunction): string {
  if (instrument === "chromatic") return t("tuner.anyNote")
  const { stringSet, transposeSemitones } = getInstrumentDefaults(instrument)
  if (stringSet.length > 0) return formatStringSet(stringSet, t)
  if (transposeSemitones === 0) return t("tuner.concert")
  return t("tuner.instrumentKey", { note: formatNoteName(getInstrumentKey(transposeSemitones), t) })
}

function getTuningName(settings: TunerSettings, t: TFunction): string | undefined {
  const stringSet = findStringSet(settings)
  if (stringSet !== undefined) return t(`tuner.stringSets.${stringSet.name}`)
  if (settings.transposeSemitones === 0) return undefined
  return settings.transposed ? describeInstrument(settings.instrument, t) : t("tuner.concert")
}

/** Shows the instrument and its tuning, and opens a sheet with a page for each. */
export function InstrumentPicker(): ReactNode {
  const { t } = useTranslation()
  const [settings, updateSettings] = useTunerSettings()
  const [isOpen, setIsOpen] = useState(false)
  const [page, setPage] = useState<"instrument" | "tuning">("instrument")
  const instrumentName = getInstrumentName(settings.instrument, t)
  const tuningName = getTuningName(settings, t)

  function openSheet(): void {
    setPage(hasTuningOptions(settings.instrument) ? "tuning" : "instrument")
    setIsOpen(true)
  }

  function selectInstrument(instrument: TunerInstrument): void {
    if (instrument !== settings.instrument) updateSettings(getInstrumentDefaults(instrument))
    if (hasTuningOptions(instrument)) setPage("tuning")
    else setIsOpen(false)
  }

  return (
    <View className="flex-1">
      <Touchable
        accessibilityHint={t("tuner.instrument")}
        onPress={openSheet}
        className="min-h-11 flex-row items-center gap-2 rounded-full bg-default ps-4 pe-3"
      >
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3} className="flex-1">
          {instrumentName}
          {tuningName !== undefined && (
            <Text
              variant="label"
              maxFontSizeMultiplier={1.3}
              className="font-medium text-muted"
            >{` · ${tuningName}`}</Text>
          )}
        </Text>
        <Icon icon={ArrowDown01Icon} size={20} />
      </Touchable>
      <Sheet title={t(`tuner.${page}`)} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {page === "instrument" ? (
          <View role="radiogroup" aria-label={t("tuner.instrument")}>
            {TUNER_INSTRUMENTS.map((instrument) => (
              <OptionRow
                key={instrument}
                label={getInstrumentName(instrument, t)}
                description={describeInstrument(instrument, t)}
                isSelected={instrument === settings.instrument}
                onPress={() => selectInstrument(instrument)}
              />
            ))}
          </View>
        ) : (
          <>
            <ListRow
              title={t("tuner.instrument")}
              value={instrumentName}
              onPress={() => setPage("instrument")}
            />
            <View className="mx-4 mb-1 h-px bg-border" />
            <TuningOptions onSelect={() => setIsOpen(false)} />
          </>
        )}
      </Sheet>
    </View>
  )
}
