import { uniq } from "es-toolkit/array"

import { readResults } from "@/modules/results/repository"
import { getSettingsStore } from "@/modules/settings/store"
import { getBufferDurationMs } from "@/music/detection/audio-input"
import type { FakeServices } from "@dev/fakes/services"
import type { RunSetupSpec } from "@dev/fixtures/run-setup"
import { synthesizeBuffer } from "@dev/fixtures/synthesis"

import { openGame } from "./game-harness"

const WHOLE_RUN_MS = 7000

function listSoundedInstruments({ audioOutput }: FakeServices) {
  return audioOutput.getStartedSources().map(({ samplePath }) => samplePath?.split("/")[1])
}

describe("with headphones", () => {
  it("stores five stars for accurate playing", async () => {
    const { game, services, streamPlaying } = await openGame()

    game.play()
    await streamPlaying(WHOLE_RUN_MS)

    expect(await readResults(services)).toMatchObject([
      {
        stars: 5,
        accuracy: 100,
        perfect: 6,
        title: "Study",
        tempoBpm: 120,
        localDate: "2026-03-11",
      },
    ])
  })

  it("stores one star for silence", async () => {
    const { game, services, streamSilence } = await openGame()

    game.play()
    await streamSilence(WHOLE_RUN_MS)

    expect(await readResults(services)).toMatchObject([{ stars: 1, accuracy: 0, miss: 6 }])
  })

  it("finishes although the microphone delivers nothing", async () => {
    const { game, clock, getOutcome } = await openGame()

    game.play()
    await clock.advanceTime(9000)

    expect(getOutcome()?.result.miss).toBe(6)
  })

  it("sounds the count-in and the other part, but not the user's", async () => {
    const { game, services, clock } = await openGame()

    game.play()
    await clock.advanceTime(WHOLE_RUN_MS)

    expect(uniq(listSoundedInstruments(services))).toEqual(["woodblock", "cello"])
  })

  it.each([
    ["icon", 4],
    ["woodblock", 12],
  ] as const)("with the %s cue, sounds %i woodblock beats", async (beatCue, expectedCount) => {
    const { game, services, clock } = await openGame()
    getSettingsStore(services).updateValues({ beatCue })

    game.play()
    await clock.advanceTime(WHOLE_RUN_MS)

    const beats = listSoundedInstruments(services).filter((name) => name === "woodblock")
    expect(beats).toHaveLength(expectedCount)
  })

  it.each([
    [200, { perfect: 6 }],
    [0, { miss: 6 }],
  ])("judges input that is 200 ms late with a latency of %i ms", async (wired, expectedCounts) => {
    const { game, services, streamInput, getRun, getOutcome } = await openGame()
    getSettingsStore(services).updateValues({ audioLatencyMs: { wired } })
    const notes = getRun()?.plan.notes ?? []

    game.play()
    await streamInput(WHOLE_RUN_MS, (buffer) => {
      const durationMs = getBufferDurationMs(buffer)
      const range = { startTimeMs: (game.getTimeMs() ?? 0) - durationMs - 200, durationMs }
      buffer.samples.set(synthesizeBuffer(notes, range, buffer).samples)
    })

    expect(getOutcome()?.result).toMatchObject(expectedCounts)
  })
})

describe("without headphones", () => {
  it("sounds nothing", async () => {
    const { game, services, clock } = await openGame()
    services.audioRoute.setOutputType("speaker")
    getSettingsStore(services).updateValues({ beatCue: "woodblock" })

    game.play()
    await clock.advanceTime(WHOLE_RUN_MS)

    expect(services.audioOutput.getStartedSources()).toEqual([])
  })

  it("judges the notes and stores no result", async () => {
    const { game, services, streamPlaying, getOutcome } = await openGame()
    services.audioRoute.setOutputType("speaker")

    game.play()
    await streamPlaying(WHOLE_RUN_MS)

    expect(getOutcome()).toMatchObject({ unscoredReason: "no_headphones", result: { perfect: 6 } })
    expect(await readResults(services)).toEqual([])
  })

  it("falls silent when they are unplugged", async () => {
    const { game, services, clock } = await openGame()
    game.play()
    await clock.advanceTime(2200)

    services.audioRoute.setOutputType("speaker")
    await clock.advanceTime(50)

    expect(services.audioOutput.getActiveSources()).toEqual([])
  })

  it("judges every note of a run that they were unplugged in", async () => {
    const { game, services, streamPlaying, getOutcome } = await openGame()
    game.play()
    await streamPlaying(2800)

    services.audioRoute.setOutputType("speaker")
    await streamPlaying(WHOLE_RUN_MS)

    expect(getOutcome()).toMatchObject({ unscoredReason: "disconnected", result: { perfect: 6 } })
  })

  it("stays unscored after they are plugged in again", async () => {
    const { game, services, clock, getRun } = await openGame()
    game.play()
    await clock.advanceTime(2200)

    services.audioRoute.setOutputType("speaker")
    services.audioRoute.setOutputType("wired")
    game.play()
    await clock.advanceTime(100)

    expect(getRun()).toMatchObject({ phase: "playing", unscoredReason: "disconnected" })
  })
})

describe("on uncalibrated Bluetooth", () => {
  async function startOnBluetooth(spec?: RunSetupSpec) {
    const harness = await openGame(spec)
    harness.services.audioRoute.setOutputType("bluetooth")
    harness.game.play()
    await harness.clock.advanceTime(100)
    return harness
  }

  it("waits for the audio test", async () => {
    const { getRun } = await startOnBluetooth()

    expect(getRun()?.phase).toBe("calibrating")
  })

  it.each([
    ["scored after the test", { bluetooth: 180 }, undefined],
    ["unscored when the test was skipped", {}, "uncalibrated"],
  ])("plays %s", async (_, audioLatencyMs, unscoredReason) => {
    const { game, services, clock, getRun } = await startOnBluetooth()
    getSettingsStore(services).updateValues({ audioLatencyMs })

    game.play()
    await clock.advanceTime(100)

    expect(getRun()).toMatchObject({ phase: "playing", unscoredReason })
  })

  it("starts an unscored run without the test", async () => {
    const { getRun } = await startOnBluetooth({ selection: { startMeasureIndex: 1 } })

    expect(getRun()?.phase).toBe("playing")
  })
})
