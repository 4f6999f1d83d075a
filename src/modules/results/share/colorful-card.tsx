import MusicNote01Icon from "@hugeicons/core-free-icons/MusicNote01Icon"
import { HugeiconsIcon } from "@hugeicons/react-native"
import type { ReactNode } from "react"
import { View } from "react-native"

import type { CardContent } from "./card-content"
import { CardQrCode } from "./card-qr-code"
import { CardSignature } from "./card-signature"
import { toPoints } from "./card-size"
import { CardStars } from "./card-stars"
import { CardText } from "./card-text"
import { ColorfulBackdrop, STICKER_COLORS } from "./colorful-backdrop"
import { PositionedView, Sticker } from "./sticker"

const ACCURACY_BOX = { width: 170, height: 80, minFontSize: 36 }
const STICKER_TEXT_BOX = { width: 116, height: 30, minFontSize: 11 }
const TITLE_BOX = { width: 206, height: 68, minFontSize: 13 }
const DETAILS_BOX = { width: 206, height: 27, minFontSize: 10 }

function Stickers({ content }: { content: CardContent }): ReactNode {
  const { ink, mint, sky } = STICKER_COLORS
  return (
    <>
      <PositionedView x={0} y={-75} rotationDeg={-7}>
        <CardText size={68} box={ACCURACY_BOX} color={ink} className="text-center font-bold">
          {content.accuracy}
        </CardText>
      </PositionedView>
      <PositionedView x={-92} y={-168} rotationDeg={-13}>
        <Sticker color={mint} cornerRadius={16}>
          <CardText size={23} box={STICKER_TEXT_BOX} color={ink} className="text-center font-bold">
            {content.stickerText}
          </CardText>
        </Sticker>
      </PositionedView>
      <PositionedView x={126} y={-58} rotationDeg={14}>
        <Sticker color={sky} cornerRadius={18}>
          <HugeiconsIcon icon={MusicNote01Icon} size={toPoints(34)} color={ink} strokeWidth={2.4} />
        </Sticker>
      </PositionedView>
      <PositionedView x={0} y={20} rotationDeg={3}>
        <Sticker color={ink} cornerRadius={26}>
          <CardStars stars={content.stars} earnedColor="#fbbf24" emptyColor="#4f4c7a" />
        </Sticker>
      </PositionedView>
    </>
  )
}

export function ColorfulCard({ content }: { content: CardContent }): ReactNode {
  return (
    <>
      <ColorfulBackdrop stars={content.stars} />
      <Stickers content={content} />
      <View
        className="flex-1 flex-row items-end"
        style={{ padding: toPoints(22), gap: toPoints(8) }}
      >
        <View className="flex-1" style={{ gap: toPoints(10) }}>
          <View>
            <CardText size={28} box={TITLE_BOX} color="white" className="font-bold">
              {content.title}
            </CardText>
            <CardText size={14} box={DETAILS_BOX} color="white" className="font-semibold">
              {content.details}
            </CardText>
          </View>
          <CardSignature date={content.date} color="white" />
        </View>
        <CardQrCode text={content.summary} />
      </View>
    </>
  )
}
