import { readMonthSessions } from "@/modules/practice-log/repository"

import { getGameActivity } from "../game-activity"
import { openGame } from "./game-harness"

/** Plays a loop for each of `playedSec`, with a pause of `pauseSec` after each. */
async function listLoggedSessions(playedSec: number[], pauseSec: number) {
  const selection = { startMeasureIndex: 0, endMeasureIndex: 1 }
  const { game, services, clock } = await openGame({ selection, loadAccompaniment: async () => [] })
  const releaseActivity = getGameActivity(services).retainActivity()
  for (const durationSec of playedSec) {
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
