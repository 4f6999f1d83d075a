import { PixelRatio } from "react-native"

export const CARD_IMAGE_SIZE = { widthPx: 1080, heightPx: 1350 }

/** Cards are designed on a grid of 360 × 450 units. */
const PIXELS_PER_UNIT = 3
const POINTS_PER_UNIT = PIXELS_PER_UNIT / PixelRatio.get()

/**
 * A capture has only the pixels of its view's layout, so a card is laid out at the size of its
 * image on every screen density, and the preview is scaled instead.
 */
export function toPoints(units: number): number {
  return units * POINTS_PER_UNIT
}

export const CARD_SIZE = {
  width: toPoints(CARD_IMAGE_SIZE.widthPx / PIXELS_PER_UNIT),
  height: toPoints(CARD_IMAGE_SIZE.heightPx / PIXELS_PER_UNIT),
}
