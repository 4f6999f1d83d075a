import type { ReactNode } from "react"
import { View } from "react-native"
import QRCode from "react-native-qrcode-svg"

import { toPoints } from "./card-size"

/** An image does not wear like print, so the lowest error correction buys larger modules. */
export function CardQrCode({ text }: { text: string }): ReactNode {
  return (
    <View className="bg-white" style={{ padding: toPoints(9), borderRadius: toPoints(10) }}>
      <QRCode value={text} size={toPoints(82)} ecl="L" />
    </View>
  )
}
