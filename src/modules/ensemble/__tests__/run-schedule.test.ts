import { strToU8 } from "fflate"

import { parseScore } from "@/music/musicxml/parse-score"
import { buildTimeline } from "@/music/timeline/timeline"
import { buildMusicXml } from "@dev/fixtures/musicxml"
import { UNINTERRUPTED_TASK } from "@dev/tools/load-score"

import { createRunSchedule } from "../run-schedule"

async function createSchedule(startMeasureIndex: number) {
  const xml = buildMusicXml({ tempoBpm: 120, parts: [{ measures: ["C4:4", "D4:4", "E4:4"] }] })
  const notation = await parseScore(
    { fileName: "a.musicxml", bytes: strToU8(xml) },
    UNINTERRUPTED_TASK
  )
  return createRunSchedule(buildTimeline(notation), {
    startAtEpochMs: 10_000,
    bpm: 60,
    startMeasureIndex,
  })
}

it.each([
  ["holds the start measure during the countdown", 7000, 4],
  ["advances at the leader's tempo", 12_500, 6.5],
  ["stops at the end of the piece", 99_000, 12],
])("%s", async (_name, serverEpochMs, expectedBeats) => {
  expect((await createSchedule(1))?.getBeats(serverEpochMs)).toBe(expectedBeats)
})

it("has no schedule for a start measure beyond this copy", async () => {
  expect(await createSchedule(3)).toBeUndefined()
})
