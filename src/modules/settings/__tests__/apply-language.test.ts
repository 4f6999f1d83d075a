import { i18n } from "@/localization/i18n"
import { createFakeDevice } from "@dev/fakes/device"
import { createFakeLayoutDirection } from "@dev/fakes/layout-direction"
import { createFakeServices } from "@dev/fakes/services"

import { applyLanguage } from "../apply-language"
import { getSettingsStore } from "../store"

it("follows the device's language by default", async () => {
  await applyLanguage(createFakeServices({ device: createFakeDevice({ languageTags: ["de-DE"] }) }))

  expect(i18n.t("settings.title")).toBe("Einstellungen")
})

it.each(["ar", "fa", "he", "ur"])("mirrors the layout for %s", async (language) => {
  const services = createFakeServices()
  getSettingsStore(services).updateValues({ language })

  await applyLanguage(services)

  expect(services.layoutDirection.isRtl()).toBe(true)
})

it("returns a mirrored layout to left to right for English", async () => {
  const services = createFakeServices({ layoutDirection: createFakeLayoutDirection(true) })

  await applyLanguage(services)

  expect(services.layoutDirection.isRtl()).toBe(false)
})

it("does not reload for a language of the same direction", async () => {
  const services = createFakeServices()
  getSettingsStore(services).updateValues({ language: "ja" })

  await applyLanguage(services)

  expect(services.layoutDirection.getReloadCount()).toBe(0)
})

it("reloads only once when a reload does not apply the direction", async () => {
  const layoutDirection = { ...createFakeLayoutDirection(), isRtl: () => false }
  const services = createFakeServices({ layoutDirection })
  getSettingsStore(services).updateValues({ language: "ar" })
  await applyLanguage(services)
  const reloadedServices = { ...services }
  await getSettingsStore(reloadedServices).loadValues()

  await applyLanguage(reloadedServices)

  expect(layoutDirection.getReloadCount()).toBe(1)
})
