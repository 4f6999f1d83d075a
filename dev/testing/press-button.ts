import { fireEvent, screen } from "expo-router/testing-library"

import { advanceTime } from "./render-app"

/** Waits for the control with `role` and the accessible `name`, presses it and settles promises. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }))
  await advanceTime(0)
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name)
}
