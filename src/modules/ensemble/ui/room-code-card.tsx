import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import QRCode from "react-native-qrcode-svg"

import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { ROOM_CODE_LENGTH } from "@protocol/fields"

/** Seven points for each of the 21 modules. */
const QR_CODE_SIZE = 147
const GROUP_LENGTH = ROOM_CODE_LENGTH / 2
/** Unlike a plain space, it keeps the two groups in order in right-to-left text. */
const NO_BREAK_SPACE = "\u00a0"

export function RoomCodeCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <Card className="items-center gap-2 rounded-3xl p-5">
      <View
        accessible
        role="img"
        aria-label={t("ensemble.qrCode")}
        className="mb-1 rounded-2xl border border-border bg-white p-5"
      >
        <QRCode value={code} size={QR_CODE_SIZE} ecl="H" />
      </View>
      <Text variant="numeral" className="text-[44px] leading-[52px] tracking-[2px]">
        {code.slice(0, GROUP_LENGTH) + NO_BREAK_SPACE + code.slice(GROUP_LENGTH)}
      </Text>
      <Text variant="detail" className="text-center">
        {t("ensemble.codeHint")}
      </Text>
    </Card>
  )
}
