import { screen } from "expo-router/testing-library"

import { getSettingsStore } from "@/modules/settings/store"
import type { FocusPlatform } from "@/services/focus-mode"
import { createFakeDevice } from "@dev/fakes/device"
import { createFakeFocusMode } from "@dev/fakes/focus-mode"
import { createFakeServices } from "@dev/fakes/services"
import { pressButton } from "@dev/testing/press-button"
import { advanceTime, renderApp } from "@dev/testing/render-app"

const SYSTEM_BUTTON_NAME = /^(Open Settings|Open Shortcuts|New shortcut)$/

/** Goes to the last step, pressing each button that opens a system screen. */
async function completeGuideSteps(platform: FocusPlatform) {
  const services = createFakeServices({ focusMode: createFakeFocusMode(platform) })
  await renderApp("/focus-setup", services)
  for (let stepNumber = 1; stepNumber < 6; stepNumber++) {
    if (screen.queryByRole("button", { name: SYSTEM_BUTTON_NAME }))
      await pressButton(SYSTEM_BUTTON_NAME)
    await pressButton("Next")
  }
  return services
}

it.each([
  ["ios", ["shortcut_editor", "shortcuts_app", "shortcuts_app", "shortcut_editor"]],
  [
    "android",
    [
      "do_not_disturb_access",
      "do_not_disturb_access",
      "do_not_disturb_access",
      "exact_alarm_access",
      "sound_settings",
    ],
  ],
] as const)("opens the system screens of %s", async (platform, expectedScreens) => {
  const { focusMode } = await completeGuideSteps(platform)

  expect(focusMode.openedScreens).toEqual(expectedScreens)
})

it("fires start and then stop on Test, and shows each outcome", async () => {
  const { focusMode } = await completeGuideSteps("ios")

  await pressButton("Test")
  focusMode.setOutcome("shortcut_missing")
  await advanceTime(2000)

  expect(focusMode.triggers).toEqual([{ type: "start", durationMin: 1 }, { type: "stop" }])
  expect(screen.getByText("It worked.")).toBeOnTheScreen()
  expect(screen.getByText("The shortcut “Sordino Stop” is missing or failed.")).toBeOnTheScreen()
})

it("sets focusSetupDone on Done", async () => {
  const services = await completeGuideSteps("android")

  await pressButton("Done")

  expect(getSettingsStore(services).getState().focusSetupDone).toBe(true)
})

it.each([
  ["ios", "おやすみモード"],
  ["android", "サイレント モード"],
] as const)("draws the Japanese name of Do Not Disturb on %s as %s", async (platform, expected) => {
  const device = createFakeDevice({ languageTags: ["ja-JP"] })
  const focusMode = createFakeFocusMode(platform)
  await renderApp("/focus-setup", createFakeServices({ device, focusMode }))

  for (let stepNumber = 1; stepNumber < 6; stepNumber++) await pressButton("次へ")

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen()
})
