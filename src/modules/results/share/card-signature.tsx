import type { ReactNode } from "react"
import { View } from "react-native"

import { APP_NAME } from "@/localization/app-name"

import { CardText } from "./card-text"

const LINE_BOX = { width: 185, height: 16, minFontSize: 9 }

interface CardSignatureProps {
  date: string | undefined
  color: string
}

export function CardSignature({ date, color }: CardSignatureProps): ReactNode {
  return (
    <View className="shrink">
      <CardText size={16} box={LINE_BOX} color={color} className="font-bold">
        {APP_NAME}
      </CardText>
      {date !== undefined && (
        <CardText size={12} box={LINE_BOX} color={color} className="font-medium">
          {date}
        </CardText>
      )}
    </View>
  )
}
