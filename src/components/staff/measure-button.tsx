import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Touchable } from "@/components/ui/touchable"
import type { EngravedSystem, MeasureBox } from "@/music/engraving/types"

import { getBoxStyle, getHighlightBox } from "./box-style"

interface MeasureButtonProps {
  system: EngravedSystem
  measure: MeasureBox
  /** The printed measure number. */
  number: string
  isSelected: boolean
  onPress: () => void
}

/** The touch target of a measure, as high as its system, with the selection's tint. */
export function MeasureButton({
  system,
  measure,
  number,
  isSelected,
  onPress,
}: MeasureButtonProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Touchable
      aria-label={t("staff.bar", { number })}
      onPress={onPress}
      style={getBoxStyle({ ...measure, y: 0, height: system.height })}
    >
      {({ pressed }) =>
        (isSelected || pressed) && (
          <View
            testID="measure-tint"
            className="bg-link/15"
            style={getBoxStyle({ ...getHighlightBox(system, measure), x: 0 })}
          />
        )
      }
    </Touchable>
  )
}
