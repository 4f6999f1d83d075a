import { openSettings, sendIntent } from "expo-linking"
import { Platform } from "react-native"

import type { DoNotDisturbModule } from "../../../../modules/do-not-disturb"
import { createNativeFocusMode } from "../focus-mode"
import { runShortcut } from "../run-shortcut"

let mockModule: DoNotDisturbModule | null

jest.mock("expo-linking", () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }))
jest.mock("react-native", () => ({ Platform: { Version: 36 } }))
jest.mock("../run-shortcut", () => ({ runShortcut: jest.fn() }))
jest.mock("../../../../modules/do-not-disturb", () => ({
  get doNotDisturbModule() {
    return mockModule
  },
}))

function createAndroidFocusMode(callModule = async () => true) {
  mockModule = { startSilence: callModule, stopSilence: callModule }
  return createNativeFocusMode()
}

it("passes whole minutes to the start Shortcut on iOS", async () => {
  mockModule = null

  await createNativeFocusMode().fireStartTrigger(12.25)

  expect(runShortcut).toHaveBeenCalledWith("Sordino Start", "13")
})

it.each([
  ["succeeded", () => Promise.resolve(true)],
  ["access_denied", () => Promise.resolve(false)],
  ["unavailable", () => Promise.reject(new Error("SecurityException"))],
])("reports %s from the Android module's result", async (expectedOutcome, callModule) => {
  expect(await createAndroidFocusMode(callModule).fireStartTrigger(60)).toBe(expectedOutcome)
})

it("opens the exact alarm screen on Android 12", async () => {
  jest.replaceProperty(Platform, "Version", 31)

  await createAndroidFocusMode().openSystemScreen("exact_alarm_access")

  expect(sendIntent).toHaveBeenCalledWith("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
})

it("opens the app's settings on Android 11, which has no exact alarm screen", async () => {
  jest.replaceProperty(Platform, "Version", 30)

  await createAndroidFocusMode().openSystemScreen("exact_alarm_access")

  expect(openSettings).toHaveBeenCalledTimes(1)
})
