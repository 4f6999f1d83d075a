import { domToCanvas } from "modern-screenshot"

import type { CardSharing } from "@/services/card-sharing"

import type { PreviewStore } from "../store"

/** Captures the view and stores the PNG as `lastSharedCard` instead of opening a share sheet. */
export function createPreviewCardSharing(store: PreviewStore): CardSharing {
  return {
    shareView: async (view, { widthPx, heightPx }) => {
      if (!(view instanceof HTMLElement)) throw new TypeError("view must be a mounted element")
      const capture = await domToCanvas(view, {
        width: view.offsetWidth,
        height: view.offsetHeight,
        scale: widthPx / view.offsetWidth,
      })

      // The scaled capture can differ from the requested size by a rounded pixel.
      const canvas = document.createElement("canvas")
      canvas.width = widthPx
      canvas.height = heightPx
      canvas.getContext("2d")?.drawImage(capture, 0, 0, widthPx, heightPx)
      store.setState({ lastSharedCard: { dataUrl: canvas.toDataURL(), widthPx, heightPx } })
    },
  }
}
