import { buildNotation } from "@dev/fixtures/musicxml"

import { createScoreMusic } from "../score-music"

afterEach(() => jest.restoreAllMocks())

it("yields to the event loop several times within one long part", async () => {
  const measures = Array(100).fill("C4:1 D4:1 E4:1 F4:1")
  const notation = await buildNotation({ parts: [{ measures }] })
  const yieldToEventLoop = jest.fn()
  const music = createScoreMusic(notation, notation.parts, { yieldToEventLoop })
  let timeMs = 0
  jest.spyOn(performance, "now").mockImplementation(() => (timeMs += 20))

  await music.loadPlaybackParts(["P1"])

  expect(yieldToEventLoop.mock.calls.length).toBeGreaterThan(4)
})
