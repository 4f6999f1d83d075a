import { shareAsync } from "expo-sharing"
import { PixelRatio, Platform } from "react-native"
import { captureRef } from "react-native-view-shot"

import type { CardSharing } from "../card-sharing"

export function createNativeCardSharing(): CardSharing {
  return {
    shareView: async (view, { widthPx, heightPx, dialogTitle }) => {
      // captureRef takes points and returns a path on iOS, but pixels and a URL on Android.
      const isIos = Platform.OS === "ios"
      const pixelsPerUnit = isIos ? PixelRatio.get() : 1
      const location = await captureRef(view, {
        format: "png",
        result: "tmpfile",
        width: widthPx / pixelsPerUnit,
        height: heightPx / pixelsPerUnit,
      })

      // The temporary file is kept, because the receiving app can read it after the sheet closes.
      await shareAsync(isIos ? `file://${location}` : location, {
        dialogTitle,
        mimeType: "image/png",
        UTI: "public.png",
      })
    },
  }
}
