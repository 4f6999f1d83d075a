import { fireEvent, screen } from "expo-router/testing-library"

import { advanceTime } from "./render-app"

/** Waits for the button with the accessible `name`, presses it and settles promises. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }))
  await advanceTime(0)
}
