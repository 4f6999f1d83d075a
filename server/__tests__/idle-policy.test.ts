import { getIdleAction } from "../idle-policy"

const NOW_MS = 900_000

it.each([
  ["an active member", { messageAtMs: 899_000, pongAtMs: 0, inRoomAtMs: NOW_MS }, "keep"],
  ["10 s of silence", { messageAtMs: 890_000, pongAtMs: 0, inRoomAtMs: NOW_MS }, "probe"],
  ["30 s of silence", { messageAtMs: 870_000, pongAtMs: 0, inRoomAtMs: NOW_MS }, "terminate"],
  ["a suspended app", { messageAtMs: 600_000, pongAtMs: 895_000, inRoomAtMs: NOW_MS }, "keep"],
  ["15 min of suspension", { messageAtMs: 0, pongAtMs: 895_000, inRoomAtMs: NOW_MS }, "terminate"],
  ["30 s in no room", { messageAtMs: NOW_MS, pongAtMs: 0, inRoomAtMs: 870_000 }, "terminate"],
])("decides on %s", (_name, activity, expectedAction) => {
  expect(getIdleAction(activity, NOW_MS)).toBe(expectedAction)
})
