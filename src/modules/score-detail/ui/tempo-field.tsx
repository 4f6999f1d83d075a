import RefreshIcon from "@hugeicons/core-free-icons/RefreshIcon"
import { clamp } from "es-toolkit/math"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, useWindowDimensions, View } from "react-native"
import { cn } from "tailwind-variants"

import { DirectionalView } from "@/components/ui/directional-view"
import { Icon } from "@/components/ui/icon"
import { Stepper } from "@/components/ui/stepper"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { useFormatters } from "@/localization/formatters"
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from "@/modules/scores/score"

import { parseTempoInput } from "../tempo-input"
import { QuarterNote } from "./quarter-note"

const TEMPO_RANGE_BPM = { min: MIN_TEMPO_BPM, max: MAX_TEMPO_BPM }
const MIN_RESTORE_LABEL_WINDOW_WIDTH = 360
const MAX_FONT_SCALE = 1.4
const INPUT_WIDTH = 44

interface TempoFieldProps {
  originalBpm: number
  overrideBpm: number | undefined
  /** Receives undefined to restore the original tempo. */
  onChange: (overrideBpm: number | undefined) => void
}

interface Draft {
  text: string
  hasError: boolean
  /** The override from before the edit, which applies while `text` is not a valid tempo. */
  fallbackBpm: number | undefined
}

/** A valid tempo applies as it is typed, because a tap on Play does not end editing on a phone. */
export function TempoField({ originalBpm, overrideBpm, onChange }: TempoFieldProps): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const { width, fontScale } = useWindowDimensions()
  const textScale = clamp(fontScale, 1, MAX_FONT_SCALE)
  const hasRestoreLabel = width >= MIN_RESTORE_LABEL_WINDOW_WIDTH * textScale
  const [draft, setDraft] = useState<Draft>()
  const [isFocused, setIsFocused] = useState(false)
  const bpm = Math.round(overrideBpm ?? originalBpm)
  const hasError = draft?.hasError === true

  function editText(text: string): void {
    const input = parseTempoInput(text)
    const fallbackBpm = draft ? draft.fallbackBpm : overrideBpm
    setDraft({ text, hasError: input.status === "invalid", fallbackBpm })
    onChange(input.status === "valid" ? input.bpm : fallbackBpm)
  }

  function endEditing(): void {
    setIsFocused(false)
    const isInvalid = draft && parseTempoInput(draft.text).status !== "valid"
    setDraft(isInvalid ? { ...draft, hasError: true } : undefined)
  }

  function replaceTempo(nextBpm: number | undefined): void {
    setDraft(undefined)
    onChange(nextBpm)
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Stepper
          {...TEMPO_RANGE_BPM}
          label={t("scoreDetail.tempo")}
          value={bpm}
          onChange={replaceTempo}
          className="gap-1.5"
        >
          <DirectionalView
            direction="ltr"
            className={cn(
              "flex-row items-center rounded-full border bg-default px-3",
              isFocused ? "border-link" : "border-default",
              hasError && "border-danger"
            )}
          >
            <View aria-hidden className="flex-row items-center gap-1 px-0.5">
              <QuarterNote />
              <Text maxFontSizeMultiplier={1} className="font-medium text-muted">
                =
              </Text>
            </View>
            <TextInput
              aria-label={t("scoreDetail.tempo")}
              value={draft?.text ?? formatNumber(bpm)}
              onChangeText={editText}
              onFocus={() => setIsFocused(true)}
              onBlur={endEditing}
              inputMode="numeric"
              enterKeyHint="done"
              inputAccessoryViewButtonLabel={t("common.done")}
              selectTextOnFocus
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="-my-px min-h-11 p-0 outline-0 outline-solid text-center font-semibold text-[18px] text-foreground"
              style={{ width: INPUT_WIDTH * textScale }}
            />
          </DirectionalView>
        </Stepper>
        <Touchable
          isDisabled={(overrideBpm ?? originalBpm) === originalBpm && !hasError}
          onPress={() => replaceTempo(undefined)}
          aria-label={t("scoreDetail.restoreOriginal")}
          className={cn(
            "min-h-11 min-w-11 flex-row items-center justify-center gap-1.5",
            hasRestoreLabel && "grow basis-[120px] justify-end"
          )}
        >
          <Icon icon={RefreshIcon} size={18} color="link" />
          {hasRestoreLabel && (
            <Text
              variant="label"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="shrink text-[13px] text-link"
            >
              {t("scoreDetail.restoreOriginal")}
            </Text>
          )}
        </Touchable>
      </View>
      {hasError && (
        <Text role="alert" variant="detail" className="pt-1 text-danger">
          {t("scoreDetail.tempoOutOfRange", TEMPO_RANGE_BPM)}
        </Text>
      )}
    </View>
  )
}
