import { openURL } from "expo-linking"
import { AppState, type AppStateStatus } from "react-native"

import { createEmitter } from "@/lib/emitter"

import { runShortcut } from "../run-shortcut"

const mockUrls = createEmitter<{ url: string }>()
const mockAppStates = createEmitter<AppStateStatus>()

jest.mock("expo-linking", () => ({
  openURL: jest.fn(),
  addEventListener: (_: string, listener: () => void) => ({ remove: mockUrls.subscribe(listener) }),
}))
jest.mock("react-native", () => ({
  AppState: {
    addEventListener: (_: string, listener: () => void) => ({
      remove: mockAppStates.subscribe(listener),
    }),
  },
}))

function setAppState(state: AppStateStatus) {
  AppState.currentState = state
  mockAppStates.emit(state)
}

function getOpenedUrl() {
  return jest.mocked(openURL).mock.lastCall![0]
}

function getCallbackUrl(parameter: string) {
  return new URL(getOpenedUrl()).searchParams.get(parameter)!
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.mocked(openURL).mockReset().mockResolvedValue(true)
  setAppState("active")
})

it("passes the name and the input to Shortcuts", () => {
  void runShortcut("Sordino Start", "60")

  expect(getOpenedUrl()).toContain(
    "shortcuts://x-callback-url/run-shortcut?name=Sordino%20Start&input=text&text=60&x-success="
  )
})

it.each([
  ["x-success", "?result=", "succeeded"],
  ["x-cancel", "", "cancelled"],
  ["x-error", "?errorMessage=Not%20found", "shortcut_missing"],
])("reports the outcome of an %s callback", async (parameter, query, expectedOutcome) => {
  const outcome = runShortcut("Sordino Stop")

  setAppState("background")
  mockUrls.emit({ url: getCallbackUrl(parameter) + query })
  setAppState("active")

  expect(await outcome).toBe(expectedOutcome)
})

it("accepts a callback that arrives just after the app is active again", async () => {
  const outcome = runShortcut("Sordino Stop")

  setAppState("background")
  setAppState("active")
  jest.advanceTimersByTime(1000)
  mockUrls.emit({ url: getCallbackUrl("x-success") })

  expect(await outcome).toBe("succeeded")
})

it("stays pending while the app is in the background", async () => {
  const onOutcome = jest.fn()
  void runShortcut("Sordino Stop").then(onOutcome)

  setAppState("background")
  mockUrls.emit({ url: getCallbackUrl("x-success") })
  await jest.advanceTimersByTimeAsync(600_000)

  expect(onOutcome).not.toHaveBeenCalled()
})

it("reports cancelled when the user returns without a callback", async () => {
  const outcome = runShortcut("Sordino Stop")

  setAppState("background")
  setAppState("active")
  jest.advanceTimersByTime(1500)

  expect(await outcome).toBe("cancelled")
})

it("ignores the callback of an earlier run", async () => {
  void runShortcut("Sordino Start", "60")
  const earlierCallbackUrl = getCallbackUrl("x-success")
  jest.advanceTimersByTime(30_000)
  const outcome = runShortcut("Sordino Stop")

  mockUrls.emit({ url: earlierCallbackUrl })
  jest.advanceTimersByTime(30_000)

  expect(await outcome).toBe("cancelled")
})

it("reports unavailable when Shortcuts cannot be opened", async () => {
  jest.mocked(openURL).mockRejectedValue(new Error("Unable to open URL"))

  expect(await runShortcut("Sordino Stop")).toBe("unavailable")
})

it("reports unavailable in the background", async () => {
  setAppState("background")

  expect(await runShortcut("Sordino Stop")).toBe("unavailable")
})
