import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/icon"
import { OptionSheet } from "@/components/ui/option-sheet"
import { Text } from "@/components/ui/text"
import { Field } from "@/components/ui/text-field"
import { Touchable } from "@/components/ui/touchable"
import { getPartName } from "@/modules/scores/part-name"
import { updateScore } from "@/modules/scores/repository"
import { getSelectedParts } from "@/modules/scores/score"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { useServices } from "@/services/context"

export function PartField({ score, activePart }: OpenedScore): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const [isOpen, setIsOpen] = useState(false)
  const label = t("scoreDetail.yourPart")

  return (
    <Field label={label}>
      <Touchable
        accessibilityHint={label}
        onPress={() => setIsOpen(true)}
        className="min-h-[52px] flex-row items-center gap-3 rounded-2xl border border-border bg-field px-4 py-2"
      >
        <Text numberOfLines={2} className="flex-1">
          {getPartName(activePart, t)}
        </Text>
        <Icon icon={ArrowDown01Icon} size={20} />
      </Touchable>
      <OptionSheet
        title={label}
        options={getSelectedParts(score).map((part) => ({
          value: part.id,
          label: getPartName(part, t),
        }))}
        value={activePart.id}
        onChange={(activePartId) => void updateScore(services, score.id, { activePartId })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  )
}
