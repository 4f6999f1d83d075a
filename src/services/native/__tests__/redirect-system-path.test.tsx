import { useLocalSearchParams } from "expo-router"
import { renderRouter, screen } from "expo-router/testing-library"
import { Text } from "react-native"

import { redirectSystemPath } from "../redirect-system-path"

const CONTENT_URI = "content://com.android.providers.downloads.documents/document/msf%3A42"

// expo-router/testing-library installs its own mock of this module.
const Linking = jest.requireMock("expo-linking")

function ImportScreen() {
  return <Text>{useLocalSearchParams().url}</Text>
}

it.each([CONTENT_URI, "file:///app/Documents/Inbox/100%25%20C%23%20%26%20D+E.mxl"])(
  "delivers %s to the Import screen unchanged",
  (url) => {
    const initialUrl = redirectSystemPath({ path: url, initial: false })!

    renderRouter({ import: ImportScreen }, { initialUrl })

    expect(screen.getByText(url)).toBeOnTheScreen()
  }
)

it("gives each share its own Import path", () => {
  const event = { path: "sordino://expo-sharing", initial: false }

  expect(redirectSystemPath(event)).not.toBe(redirectSystemPath(event))
})

it("opens Import for the file that launched the app", () => {
  jest.spyOn(Linking, "getLinkingURL").mockReturnValue(CONTENT_URI)

  expect(redirectSystemPath({ path: CONTENT_URI, initial: true })).toMatch(/^\/import\?url=/)
})

it("does not import the launch file again after a reload", () => {
  jest.spyOn(Linking, "getLinkingURL").mockReturnValue(null)

  expect(redirectSystemPath({ path: CONTENT_URI, initial: true })).toBe("/")
})

it("stays on the current screen for a Shortcuts callback", () => {
  const path = "sordino://shortcut-callback/abc/succeeded"

  expect(redirectSystemPath({ path, initial: false })).toBeNull()
})

it("opens the first screen when a Shortcuts callback launches the app", () => {
  const path = "sordino://shortcut-callback/abc/succeeded"

  expect(redirectSystemPath({ path, initial: true })).toBe("/")
})

it("leaves any other link to the router", () => {
  expect(redirectSystemPath({ path: "sordino://tuner", initial: false })).toBe("sordino://tuner")
})
