import { createFraction } from "@/music/notation/fraction"

import { createFakeTransport, createSolo, createSpan } from "./fixtures"

const SCALE = createSolo("Violin", "C4:1 D4:1 E4:1 F4:1", "G4:1 A4:1 B4:1 C5:1")

describe("scheduling", () => {
  it("plays each part with its own instrument, chords included", async () => {
    const parts = [
      { name: "Violin", measures: ["E5:4"] },
      { name: "Piano", measures: ["C4+E4:4"] },
    ]
    const { transport, listSources } = await createFakeTransport({ parts })

    await transport.play()

    expect(listSources().map(({ samplePath }) => samplePath)).toEqual([
      "soundfont/violin/76.ogg",
      "soundfont/piano/60.ogg",
      "soundfont/piano/64.ogg",
    ])
  })

  it("has not drifted after ten minutes of triplets", async () => {
    const measures = Array<string>(100).fill("C4:4/3 D4:4/3 E4:4/3")
    const { transport, clock, listOnsetsMs } = await createFakeTransport(
      createSolo("Violin", ...measures, "C5:4"),
      { bpm: 40 }
    )

    await transport.play()
    await clock.advanceTime(600_000)

    expect(listOnsetsMs()[300]).toBe(600_060)
  })

  it("schedules dense music more than 250 ms ahead", async () => {
    const parts = Array(20).fill({ measures: [`r:1 ${"C4:1/4 ".repeat(12)}`] })
    const { transport, clock, listSources } = await createFakeTransport({ parts })

    await transport.play()
    await clock.advanceTime(2000)

    const earlySources = listSources().filter(
      (source) => source.startTimeSec - source.scheduledAtSec > 0.25
    )
    expect(earlySources).toHaveLength(240)
  })

  it("skips the notes that ended during a stall of the JS thread", async () => {
    const score = createSolo("Violin", "C4:1 ".repeat(4), "C4:1 ".repeat(4))
    const { transport, clock, listOnsetsMs } = await createFakeTransport(score)
    jest.spyOn(clock, "setInterval").mockImplementation((onTick) => clock.setTimeout(onTick, 3300))

    await transport.play()
    await clock.advanceTime(3300)

    expect(listOnsetsMs()).toEqual([60, 560, 1060, 3300, 3560])
  })

  it("limits the live voices to 256", async () => {
    const parts = Array(60).fill({ measures: ["C4+E4+G4+C5+E5:4"] })
    const { transport, audioOutput } = await createFakeTransport({ parts })

    await transport.play()

    expect(audioOutput.getActiveSources()).toHaveLength(256)
  })

  it("plays only the notes of the span", async () => {
    const { transport, clock, listOnsetsMs } = await createFakeTransport(SCALE, {
      span: createSpan(4, 6),
    })

    await transport.play()
    await clock.advanceTime(3000)

    expect(listOnsetsMs()).toEqual([60, 560])
  })

  it.each([
    { name: "Violin", expectedOnsetsMs: [60, 1060] },
    { name: "Piano", expectedOnsetsMs: [1060] },
  ])(
    "restarts a note held across the start only if it sustains: $name",
    async ({ name, expectedOnsetsMs }) => {
      const { transport, clock, listOnsetsMs } = await createFakeTransport(
        createSolo(name, "C4:4~", "C4:2 D4:2")
      )

      await transport.play({ startBeats: createFraction(4) })
      await clock.advanceTime(2000)

      expect(listOnsetsMs()).toEqual(expectedOnsetsMs)
    }
  )
})

describe("tempo", () => {
  it("neither doubles nor drops a note when the tempo changes", async () => {
    const { transport, clock, listOnsetsMs } = await createFakeTransport(SCALE)
    await transport.play()
    await clock.advanceTime(1010)

    transport.setTempo(60)
    await clock.advanceTime(6000)

    expect(listOnsetsMs()).toEqual([60, 560, 1060, 2060, 3060, 4060, 5060, 6060])
  })

  it("scales the score's own tempo changes", async () => {
    const score = {
      ...createSolo("Violin", "C4:4", '<sound tempo="240"/> C4:2 C4:2'),
      tempoBpm: 120,
    }
    const { transport, clock, listOnsetsMs } = await createFakeTransport(score, { bpm: 60 })

    await transport.play()
    await clock.advanceTime(6000)

    expect(listOnsetsMs()).toEqual([60, 4060, 5060])
  })
})

describe("woodblock", () => {
  it("counts two beats before a measure of 6/8", async () => {
    const { transport, clock, listOnsetsMs } = await createFakeTransport({
      ...createSolo("Violin", "C4:3"),
      time: "6/8",
    })

    await transport.play({ hasCountIn: true })
    await clock.advanceTime(3000)

    expect([listOnsetsMs("woodblock"), listOnsetsMs("violin")]).toEqual([[60, 810], [1560]])
  })

  it("counts in at the tempo of the starting measure", async () => {
    const score = { ...createSolo("Violin", "C4:4", '<sound tempo="240"/> C4:4'), tempoBpm: 120 }
    const { transport, listOnsetsMs } = await createFakeTransport(score)

    await transport.play({ startBeats: createFraction(4), hasCountIn: true })

    expect(listOnsetsMs("woodblock")).toEqual([60, 310, 560, 810])
  })

  it("counts in only before the first pass of a loop", async () => {
    const { transport, clock, listOnsetsMs } = await createFakeTransport(SCALE, { isLooping: true })

    await transport.play({ startBeats: createFraction(4), hasCountIn: true })
    await clock.advanceTime(10_000)

    expect(listOnsetsMs("woodblock")).toEqual([60, 560, 1060, 1560])
  })

  it("resumes with a count-in from the start of the paused measure", async () => {
    const { transport, clock } = await createFakeTransport(SCALE)
    await transport.play()
    await clock.advanceTime(3000)
    transport.pause()

    await transport.play({ hasCountIn: true })

    expect(transport.getAudioTimeAt(4)).toBeCloseTo(5.06)
  })

  it("accents the first beat of each measure", async () => {
    const score = { ...createSolo("Violin", "r:2", "r:2"), time: "2/4" }
    const { transport, clock, listOnsetsMs } = await createFakeTransport(score, {
      hasBeatClicks: true,
    })

    await transport.play()
    await clock.advanceTime(3000)

    expect([listOnsetsMs("woodblock/76"), listOnsetsMs("woodblock/77")]).toEqual([
      [60, 1060],
      [560, 1560],
    ])
  })
})

describe("clock", () => {
  it("makes no sound when muted, even for the count-in", async () => {
    const { transport, clock, listSources } = await createFakeTransport(SCALE, {
      isMuted: true,
      hasBeatClicks: true,
    })

    await transport.play({ hasCountIn: true })
    await clock.advanceTime(3000)

    expect(listSources()).toEqual([])
  })

  it("keeps running after muting", async () => {
    const { transport, clock } = await createFakeTransport(SCALE)
    await transport.play()

    transport.mute()
    await clock.advanceTime(3560)

    expect(transport.getPositionAt(transport.getAudioTimeSec()).beats).toBeCloseTo(7)
  })

  it("maps audio time to a position in a later pass of a loop", async () => {
    const { transport } = await createFakeTransport(SCALE, {
      span: createSpan(4, 8),
      isLooping: true,
    })

    await transport.play()

    expect(transport.getPositionAt(4.56)).toEqual({ beats: expect.closeTo(5), loopIndex: 2 })
  })

  it.each([
    { elapsedMs: 4500, expectedCalls: [] },
    { elapsedMs: 4600, expectedCalls: [["ended"]] },
  ])("ends only after the tail: $elapsedMs ms", async ({ elapsedMs, expectedCalls }) => {
    const { transport, clock, onStop } = await createFakeTransport(SCALE, { tailSec: 0.5 })

    await transport.play()
    await clock.advanceTime(elapsedMs)

    expect(onStop.mock.calls).toEqual(expectedCalls)
  })

  it("does not start when paused while loading", async () => {
    const { transport, listSources } = await createFakeTransport(SCALE)
    const pendingStart = transport.play()

    transport.pause()

    expect([await pendingStart, listSources()]).toEqual([false, []])
  })
})
