import { AppState, type AppStateStatus } from "react-native"

import { createNativeAppLifecycle } from "../app-lifecycle"

jest.mock("react-native", () => ({
  AppState: { currentState: "active", addEventListener: jest.fn() },
}))

function collectChanges(states: AppStateStatus[]) {
  const changes: boolean[] = []
  createNativeAppLifecycle().subscribe((isForeground) => changes.push(isForeground))
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!
  states.forEach((state) => emitState(state))
  return changes
}

it("ignores a system prompt over the app", () => {
  expect(collectChanges(["inactive", "active"])).toEqual([])
})

it("reports leaving and returning once each", () => {
  expect(collectChanges(["inactive", "background", "active"])).toEqual([false, true])
})
