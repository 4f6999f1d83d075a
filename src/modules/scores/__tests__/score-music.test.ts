import { buildNotation } from "@dev/fixtures/musicxml"
import { DUET_SPEC } from "@dev/fixtures/score"

import { createScoreMusic } from "../score-music"

afterEach(() => jest.restoreAllMocks())

it("yields to the event loop after each part that is slow to derive", async () => {
  const notation = await buildNotation(DUET_SPEC)
  const yieldToEventLoop = jest.fn()
  const music = createScoreMusic(notation, notation.parts, { yieldToEventLoop })
  let timeMs = 0
  jest.spyOn(performance, "now").mockImplementation(() => (timeMs += 20))

  await music.loadPlaybackParts(["P1", "P2"])

  expect(yieldToEventLoop).toHaveBeenCalledTimes(2)
})
