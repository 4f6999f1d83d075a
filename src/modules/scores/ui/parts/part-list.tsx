import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ListSection } from "@/components/ui/list-section"

import { getPartName } from "../../part-name"
import type { PartChoice } from "../../score"
import { InstrumentSheet } from "./instrument-sheet"
import { PartRow } from "./part-row"
import { SelectionHeader } from "./selection-header"

interface PartListProps {
  choices: readonly PartChoice[]
  isDisabled: boolean
  onChange: (choices: PartChoice[]) => void
}

export function PartList({ choices, isDisabled, onChange }: PartListProps): ReactNode {
  const { t } = useTranslation()
  const [sheet, setSheet] = useState({ partIndex: 0, isOpen: false })
  const sheetChoice = choices[sheet.partIndex]

  function changeChoice(partId: string, changes: Partial<PartChoice>): void {
    onChange(choices.map((choice) => (choice.id === partId ? { ...choice, ...changes } : choice)))
  }

  return (
    <View style={isDisabled && { opacity: 0.5, pointerEvents: "none" }}>
      <SelectionHeader
        title={t("import.partsToKeep")}
        isAllSelected={choices.every((choice) => choice.selected)}
        onChangeAll={(selected) => onChange(choices.map((choice) => ({ ...choice, selected })))}
      />
      <ListSection>
        {choices.map((choice, partIndex) => (
          <PartRow
            key={choice.id}
            choice={choice}
            onSelectedChange={(selected) => changeChoice(choice.id, { selected })}
            onInstrumentPress={() => setSheet({ partIndex, isOpen: true })}
          />
        ))}
      </ListSection>
      <InstrumentSheet
        title={getPartName(sheetChoice, t)}
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        value={sheetChoice.instrument}
        onChange={(instrument) => changeChoice(sheetChoice.id, { instrument })}
      />
    </View>
  )
}
