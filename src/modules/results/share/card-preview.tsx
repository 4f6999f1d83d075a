import { type PropsWithChildren, type ReactNode, type Ref, useState } from "react"
import { View } from "react-native"

import { CARD_SIZE } from "./card-size"

interface CardPreviewProps extends PropsWithChildren {
  /** Read by screen readers in place of the card. */
  label: string
  /** Receives the view to capture, which is unscaled and has square corners. */
  cardRef: Ref<View>
}

/** Scales a card to the space that is left on the screen. */
export function CardPreview({ label, cardRef, children }: CardPreviewProps): ReactNode {
  const [area, setArea] = useState({ width: 0, height: 0 })
  const scale = Math.min(area.width / CARD_SIZE.width, area.height / CARD_SIZE.height)
  return (
    <View
      className="mx-2 mb-2 min-h-[240px] grow"
      onLayout={(event) => setArea(event.nativeEvent.layout)}
    >
      <View className="absolute inset-0 items-center justify-center">
        <View accessible role="img" aria-label={label} className="rounded-xl shadow-lg">
          <View
            aria-hidden
            className="items-center justify-center overflow-hidden rounded-xl"
            style={{ width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale }}
          >
            <View style={[CARD_SIZE, { transform: [{ scale }] }]}>
              <View ref={cardRef} collapsable={false} style={CARD_SIZE}>
                {children}
              </View>
            </View>
          </View>
        </View>
      </View>
    </View>
  )
}
