import { fireEvent, screen } from "@testing-library/react-native"

import { advanceTime, renderApp } from "@dev/testing/render-app"

it("leads from an unknown link to the Practice tab", async () => {
  const app = await renderApp("/unknown")

  fireEvent.press(screen.getByText("Go to Practice"))
  await advanceTime(0)

  expect(app.getPathname()).toBe("/")
})
