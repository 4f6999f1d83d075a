import { changeLocale } from "@/localization/i18n"
import { isRtlLanguage } from "@/localization/languages"
import { resolveLocale } from "@/localization/resolve-locale"
import { getAppReloader } from "@/services/app-reloader"
import type { Services } from "@/services/services"

import { getSettingsStore } from "./store"

async function applyLayoutDirection(services: Services, isRtl: boolean): Promise<void> {
  const settingsStore = getSettingsStore(services)
  services.layoutDirection.setRtl(isRtl)
  if (services.layoutDirection.isRtl() === isRtl) return

  // A platform that applies the direction only at a cold start must not reload in a loop.
  const direction = isRtl ? "rtl" : "ltr"
  if (settingsStore.getState().lastReloadDirection === direction) return
  settingsStore.updateValues({ lastReloadDirection: direction })
  await settingsStore.waitUntilSaved()
  await getAppReloader(services).reloadApp()
}

/** Applies the language setting. A change of layout direction reloads the app. */
export async function applyLanguage(services: Services): Promise<void> {
  const { language } = getSettingsStore(services).getState()
  const locale = resolveLocale(language, services.device.getLanguageTags())
  await changeLocale(locale)
  await applyLayoutDirection(services, isRtlLanguage(locale.languageCode))
}
