import { createContext } from "react"
import type { LayoutChangeEvent } from "react-native"

/** Inside a sheet, the `onLayout` handler that scrolls a row of its list to the middle. */
export const RevealRowContext = createContext<((event: LayoutChangeEvent) => void) | undefined>(
  undefined
)
