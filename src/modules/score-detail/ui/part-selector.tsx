import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon"
import { sumBy } from "es-toolkit/math"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { OptionSheet } from "@/components/ui/option-sheet"
import { ToggleSwitch } from "@/components/ui/switch-row"
import { Text } from "@/components/ui/text"
import { useSetting } from "@/modules/settings/store"
import type { PartInfo } from "@/music/notation/notation"

import { Chip } from "./chip"

const ESTIMATED_CHARACTER_WIDTH = 8
const CHIP_SPACING = 36
/** The margins and the switch with its label, in points. */
const RESERVED_WIDTH = 156

interface PartSelectorProps {
  parts: readonly PartInfo[]
  activePartId: string
  onChange: (partId: string) => void
}

function PartChips({ parts, activePartId, onChange }: PartSelectorProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={t("scoreDetail.yourPart")} className="flex-row gap-2">
      {parts.map((part) => (
        <Chip
          key={part.id}
          role="radio"
          aria-checked={part.id === activePartId}
          label={part.name}
          isFilled={part.id === activePartId}
          onPress={() => onChange(part.id)}
        />
      ))}
    </View>
  )
}

function PartPicker({ parts, activePartId, onChange }: PartSelectorProps): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <View className="shrink flex-row">
      <Chip
        label={(parts.find((part) => part.id === activePartId) ?? parts[0]).name}
        accessibilityHint={t("scoreDetail.yourPart")}
        endIcon={ArrowDown01Icon}
        isFilled
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t("scoreDetail.yourPart")}
        options={parts.map((part) => ({ value: part.id, label: part.name }))}
        value={activePartId}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  )
}

/** Offers the parts side by side when they fit, and otherwise in a sheet. */
export function PartSelector(props: PartSelectorProps): ReactNode {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const [isFullScoreShown, setIsFullScoreShown] = useSetting("isFullScoreShown")
  const chipsWidth = sumBy(
    props.parts,
    ({ name }) => name.length * ESTIMATED_CHARACTER_WIDTH * fontScale + CHIP_SPACING
  )
  const label = t("scoreDetail.allParts")
  return (
    <View className="flex-row items-center justify-between gap-3 px-4 pb-1">
      {chipsWidth <= width - RESERVED_WIDTH ? <PartChips {...props} /> : <PartPicker {...props} />}
      <View className="max-w-1/2 min-w-28 shrink flex-row justify-end items-center gap-2">
        <Text variant="detail" maxFontSizeMultiplier={1.4} className="shrink">
          {label}
        </Text>
        <ToggleSwitch label={label} isOn={isFullScoreShown} onChange={setIsFullScoreShown} />
      </View>
    </View>
  )
}
