import type { ReactNode } from "react"
import { View } from "react-native"

import type { Option } from "./option"
import { OptionRow } from "./option-row"
import { Sheet, type SheetControlProps } from "./sheet"

interface OptionSheetProps<Value> extends SheetControlProps {
  options: readonly Option<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
}

/** A sheet that picks one option and closes. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value)
              sheetProps.onClose()
            }}
          />
        ))}
      </View>
    </Sheet>
  )
}
