import type { CardCaptureOptions, CardSharing } from "@/services/card-sharing"

export interface FakeCardSharing extends CardSharing {
  /** The options of each `shareView` call, oldest first. */
  sharedCards: CardCaptureOptions[]
}

export function createFakeCardSharing(): FakeCardSharing {
  const sharedCards: CardCaptureOptions[] = []

  return {
    sharedCards,
    shareView: async (_view, options) => {
      sharedCards.push(options)
    },
  }
}
