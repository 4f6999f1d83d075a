import { Uniwind } from "uniwind"

import { getMetronomeStore } from "@/modules/metronome/store"
import { restorePractice } from "@/modules/practice/restore-practice"
import { reconcileLibrary } from "@/modules/scores/repository"
import { applyLanguage } from "@/modules/settings/apply-language"
import { getSettingsStore } from "@/modules/settings/store"
import { getTunerSettingsStore } from "@/modules/settings/tuner-settings"
import type { Services } from "@/services/services"

function syncAppearanceSetting(services: Services): void {
  const settingsStore = getSettingsStore(services)
  Uniwind.setTheme(settingsStore.getState().appearance)
  settingsStore.subscribe(({ appearance }, previous) => {
    if (appearance !== previous.appearance) Uniwind.setTheme(appearance)
  })
}

async function syncLanguageSetting(services: Services): Promise<void> {
  await applyLanguage(services)
  // Android keeps the app running while the user changes the device's language.
  services.appLifecycle.subscribe((isForeground) => {
    if (isForeground) void applyLanguage(services)
  })
}

/** Loads and applies what the first screen depends on. The splash screen shows meanwhile. */
export async function startApp(services: Services): Promise<void> {
  await Promise.all([
    getSettingsStore(services).loadValues(),
    getTunerSettingsStore(services).loadValues(),
    getMetronomeStore(services).getState().loadPreset(),
  ])
  await restorePractice(services)
  await syncLanguageSetting(services)
  syncAppearanceSetting(services)
  void reconcileLibrary(services)
}
