import { readResults } from "@/modules/results/repository"
import type { FakeServices } from "@dev/fakes/services"

import { openGame } from "./game-harness"

describe("pausing", () => {
  it.each([
    ["a call", ({ audioOutput }: FakeServices) => audioOutput.emitInterruption()],
    ["backgrounding", ({ appLifecycle }: FakeServices) => appLifecycle.setForeground(false)],
    ["other headphones", ({ audioRoute }: FakeServices) => audioRoute.setOutputType("bluetooth")],
  ])("follows %s", async (_, interruptRun) => {
    const { game, services, clock, getRun } = await openGame()
    game.play()
    await clock.advanceTime(3060)

    interruptRun(services)

    expect(getRun()).toMatchObject({ phase: "paused", stoppedBeats: expect.closeTo(2) })
  })

  it("keeps the pass of a loop that a call interrupts", async () => {
    const selection = { startMeasureIndex: 0, endMeasureIndex: 0 }
    const { game, services, streamSilence, getRun } = await openGame({ selection })
    game.play()
    await streamSilence(7080)

    services.audioOutput.emitInterruption()

    expect(getRun()?.entryMeasureIndex).toBe(2)
  })

  it("resumes with a count-in to the start of the measure", async () => {
    const { game, streamSilence } = await openGame()
    game.play()
    await streamSilence(5000)
    game.pause()

    game.play()

    expect(game.getPositionBeats(0)).toBeCloseTo(0)
  })

  it("judges each note once across a pause", async () => {
    const { game, streamPlaying, getOutcome } = await openGame()
    game.play()
    await streamPlaying(4800)
    game.pause()
    await streamPlaying(5000)

    game.play()
    await streamPlaying(5000)

    expect(getOutcome()?.result).toMatchObject({ perfect: 6, good: 0, miss: 0 })
  })

  it("wins over a start that is still loading", async () => {
    const { game, clock, getRun } = await openGame()
    game.play()

    game.pause()
    await clock.advanceTime(1000)

    expect(getRun()?.phase).toBe("paused")
  })

  it("names the failure when the sounds cannot be loaded", async () => {
    const { game, services, clock, getRun } = await openGame()
    services.audioOutput.setDecodeFailing(true)

    game.play()
    await clock.advanceTime(100)

    expect(getRun()).toMatchObject({ phase: "paused", failure: "sample_unavailable" })
  })
})

it("forgets the judgments on a restart", async () => {
  const { game, streamSilence, streamPlaying, getOutcome } = await openGame()
  game.play()
  await streamSilence(4000)

  game.restart()
  await streamPlaying(7000)

  expect(getOutcome()?.result).toMatchObject({ perfect: 6, miss: 0 })
})

describe("an abandoned run", () => {
  it("stores nothing", async () => {
    const { game, services, clock, abandonRun } = await openGame()
    game.play()
    await clock.advanceTime(5000)

    abandonRun()
    await clock.advanceTime(10_000)

    expect(await readResults(services)).toEqual([])
  })

  it("lets the screen sleep again", async () => {
    const { game, services, clock, abandonRun } = await openGame()
    game.play()
    await clock.advanceTime(1000)
    expect(services.device.isScreenKeptAwake()).toBe(true)

    abandonRun()

    expect(services.device.isScreenKeptAwake()).toBe(false)
  })
})

it("judges every pass of a loop, and leaves it unscored", async () => {
  const selection = { startMeasureIndex: 1, endMeasureIndex: 1 }
  const { game, streamPlaying, getOutcome } = await openGame({ selection })
  game.play()
  await streamPlaying(8000)

  game.finish()

  expect(getOutcome()).toMatchObject({ unscoredReason: "partial", result: { perfect: 6, miss: 0 } })
})

it("scores a run whose opening rest was skipped", async () => {
  const measures = ["r:4", "r:4", "r:4", "r:4", "G4:2 A4:2"]
  const { game, services, streamPlaying } = await openGame({ measures })
  game.play()
  await streamPlaying(2400)

  game.skipToMeasure(4)
  await streamPlaying(5000)

  expect(await readResults(services)).toMatchObject([{ stars: 5, perfect: 2 }])
})

it("leaves a run that finishes before its last note unscored", async () => {
  const { game, streamPlaying, getOutcome } = await openGame()
  game.play()
  await streamPlaying(4000)

  game.finish()

  expect(getOutcome()?.unscoredReason).toBe("partial")
})
