import { buildTimeline } from "@/music/timeline/timeline"
import { buildNotation } from "@dev/fixtures/musicxml"

import { createMeasureTracks, findTrack } from "../cursor-track"

function createSpan(firstMeasureIndex: number, lastMeasureIndex: number, x: number) {
  const anchors = [
    { offsetBeats: 0, x },
    { offsetBeats: 4, x: x + 100 },
  ]
  return { firstMeasureIndex, lastMeasureIndex, x, width: 100, anchors }
}

async function createTimeline(measures: string[]) {
  return buildTimeline(await buildNotation({ parts: [{ measures }] }))
}

it("returns to the same x on each pass of a repeat", async () => {
  const timeline = await createTimeline(["C4:4", "D4:4 :|"])

  const tracks = createMeasureTracks(timeline, [createSpan(0, 0, 0), createSpan(1, 1, 100)])

  expect([0, 4, 8, 12].map((beats) => findTrack(tracks, beats)?.xs[0])).toEqual([0, 100, 0, 100])
})

it("has no track while a measure of another system plays", async () => {
  const timeline = await createTimeline(["C4:4", "D4:4"])

  const tracks = createMeasureTracks(timeline, [createSpan(0, 0, 0)])

  expect(findTrack(tracks, 4)).toBeUndefined()
})

it("crosses a multi-measure rest in equal steps", async () => {
  const timeline = await createTimeline(["r:4", "r:4", "r:4", "r:4"])

  const tracks = createMeasureTracks(timeline, [createSpan(0, 3, 0)])

  expect(tracks.map((track) => track.xs[0])).toEqual([0, 25, 50, 75])
})
