import { screen } from "@testing-library/react-native"

import { createFakeDevice } from "@dev/fakes/device"
import { createFakeServices } from "@dev/fakes/services"
import { pressControl } from "@dev/testing/press-button"
import { renderApp } from "@dev/testing/render-app"

function renderOnGermanDevice() {
  const device = createFakeDevice({ languageTags: ["de-DE"] })
  return renderApp("/settings/language", createFakeServices({ device }))
}

it("lists the system option and 36 languages", async () => {
  await renderApp("/settings/language")

  expect(screen.getAllByRole("radio")).toHaveLength(37)
})

it("starts on the system option, which names the device's language", async () => {
  await renderOnGermanDevice()

  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("SystemDeutsch")
})

it("applies a language at once", async () => {
  await renderApp("/settings/language")

  await pressControl("radio", "Français")

  expect(screen.getByRole("heading", { name: "Langue" })).toBeVisible()
})

it("keeps the chosen language after a restart", async () => {
  const { services } = await renderApp("/settings/language")
  await pressControl("radio", "日本語")
  screen.unmount()

  const { keyValueStorage } = services
  await renderApp("/settings/language", createFakeServices({ keyValueStorage }))

  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("日本語")
})

it("returns to the device's language with the system option", async () => {
  await renderOnGermanDevice()
  await pressControl("radio", "English")

  await pressControl("radio", /^System/)

  expect(screen.getByRole("heading", { name: "Sprache" })).toBeVisible()
})

it("reloads the app for a right-to-left language", async () => {
  const { services } = await renderApp("/settings/language")

  await pressControl("radio", "العربية")

  expect(services.layoutDirection.getReloadCount()).toBe(1)
})
