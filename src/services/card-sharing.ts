import type { View } from "react-native"

export interface CardCaptureOptions {
  widthPx: number
  heightPx: number
  dialogTitle: string
}

export interface CardSharing {
  /** Captures `view` as a PNG of exactly the given size and opens the system share sheet with it. */
  shareView: (view: View, options: CardCaptureOptions) => Promise<void>
}
