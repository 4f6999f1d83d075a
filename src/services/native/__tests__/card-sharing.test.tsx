import { render } from "@testing-library/react-native"
import { shareAsync } from "expo-sharing"
import { createRef } from "react"
import { PixelRatio, Platform, View } from "react-native"
import { captureRef } from "react-native-view-shot"

import { createNativeCardSharing } from "../card-sharing"

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }))

async function shareCard(platform: "ios" | "android", captureResult = "") {
  const viewRef = createRef<View>()
  render(<View ref={viewRef} />)
  jest.replaceProperty(Platform, "OS", platform)
  jest.spyOn(PixelRatio, "get").mockReturnValue(3)
  jest.mocked(captureRef).mockResolvedValue(captureResult)

  const options = { widthPx: 1080, heightPx: 1350, dialogTitle: "Share" }
  await createNativeCardSharing().shareView(viewRef.current!, options)
}

it.each([
  ["ios", { width: 360, height: 450 }],
  ["android", { width: 1080, height: 1350 }],
] as const)("requests 1080 × 1350 pixels in the unit of %s", async (platform, expectedSize) => {
  await shareCard(platform)

  expect(jest.mocked(captureRef).mock.lastCall![1]).toMatchObject(expectedSize)
})

it.each([
  ["ios", "/cache/card.png"],
  ["android", "file:///cache/card.png"],
] as const)("shares a file URL on %s", async (platform, captureResult) => {
  await shareCard(platform, captureResult)

  expect(jest.mocked(shareAsync).mock.lastCall![0]).toBe("file:///cache/card.png")
})
