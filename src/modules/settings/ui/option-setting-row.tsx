import { type ReactNode, useState } from "react"

import type { IconData } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import type { Option } from "@/components/ui/option"
import { OptionSheet } from "@/components/ui/option-sheet"

interface OptionSettingRowProps<Value> {
  icon: IconData
  title: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A row that shows the chosen option and opens a sheet with the others. */
export function OptionSettingRow<Value extends string>({
  icon,
  ...sheetProps
}: OptionSettingRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value)
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  )
}
