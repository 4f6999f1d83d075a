import { fireEvent, screen } from "@testing-library/react-native"

import { createFakeServices } from "@dev/fakes/services"
import { advanceTime, renderApp } from "@dev/testing/render-app"

async function increaseDefaultTimer() {
  fireEvent.press(screen.getByText("Default timer"))
  fireEvent.press(screen.getByLabelText("Increase Default timer"))
  fireEvent.press(screen.getByLabelText("Close"))
  await advanceTime(0)
}

it("starts with a default timer of 60 minutes", async () => {
  await renderApp("/settings")

  expect(screen.getByText("60 min")).toBeVisible()
})

it("keeps a changed default timer after a restart", async () => {
  const { services } = await renderApp("/settings")
  await increaseDefaultTimer()
  screen.unmount()

  await renderApp("/settings", createFakeServices({ keyValueStorage: services.keyValueStorage }))

  expect(screen.getByText("65 min")).toBeVisible()
})

it("shows the beat cue that was chosen in its sheet", async () => {
  await renderApp("/settings")

  fireEvent.press(screen.getByText("Beat cue"))
  fireEvent.press(screen.getByText("Woodblock"))

  expect(screen.getByRole("button", { name: /Beat cue/ })).toHaveTextContent(/Woodblock/)
})

it("reports a setting that could not be saved", async () => {
  const { services } = await renderApp("/settings")
  services.keyValueStorage.failWrites()

  await increaseDefaultTimer()

  expect(screen.getAllByText("Your last change was not saved")).not.toHaveLength(0)
})
