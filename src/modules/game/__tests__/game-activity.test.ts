import { readMonthSessions } from "@/modules/practice-log/repository"

import { getGameActivity } from "../game-activity"
import { openGame } from "./game-harness"

function openLoop() {
  const selection = { startMeasureIndex: 0, endMeasureIndex: 1 }
  return openGame({ selection, loadAccompaniment: async () => [] })
}

/** Plays a loop for each of `playDurationsSec`, with a pause of `pauseSec` after each. */
async function listLoggedSessions(playDurationsSec: number[], pauseSec: number) {
  const { game, services, clock } = await openLoop()
  const releaseActivity = getGameActivity(services).retainActivity()
  for (const durationSec of playDurationsSec) {
    game.play()
    await clock.advanceTime(durationSec * 1000)
    game.pause()
    await clock.advanceTime(pauseSec * 1000)
  }
  releaseActivity()
  await clock.advanceTime(1)
  return readMonthSessions(services, "2026-03")
}

it("logs playing with a short pause as one session, up to the last note", async () => {
  expect(await listLoggedSessions([30, 30], 10)).toMatchObject([
    { source: "game", durationSec: 70 },
  ])
})

it("does not count a long pause", async () => {
  expect(await listLoggedSessions([61, 5], 600)).toMatchObject([{ durationSec: 61 }])
})

it("logs the session as soon as the app is backgrounded", async () => {
  const { game, services, clock } = await openLoop()
  getGameActivity(services).retainActivity()
  game.play()
  await clock.advanceTime(70_000)

  services.appLifecycle.setForeground(false)
  await clock.advanceTime(0)

  expect(await readMonthSessions(services, "2026-03")).toMatchObject([{ durationSec: 70 }])
})
