import { deriveNoteEvents } from "@/music/timeline/note-events"
import { buildTimeline } from "@/music/timeline/timeline"
import { buildNotation } from "@dev/fixtures/musicxml"

import { listVisibleEventIndexes } from "../visible-events"

it.each([
  { pass: "the first pass", playedIndex: 1, expectedIndexes: [0, 1, 4] },
  { pass: "the start of the second pass", playedIndex: 2, expectedIndexes: [2, 3, 4] },
  { pass: "the measure after the repeat", playedIndex: 4, expectedIndexes: [2, 3, 4] },
])("maps repeated notes to their events during $pass", async ({ playedIndex, expectedIndexes }) => {
  const notation = await buildNotation({ parts: [{ measures: ["C4:4", "D4:4 :|", "E4:4"] }] })
  const timeline = buildTimeline(notation)
  const events = deriveNoteEvents(timeline, notation.parts[0])
  const range = { firstMeasureIndex: 0, lastMeasureIndex: 2 }

  expect(listVisibleEventIndexes(timeline, events, playedIndex, range)).toEqual(expectedIndexes)
})
