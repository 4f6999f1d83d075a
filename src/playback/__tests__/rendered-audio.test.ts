import { range } from "es-toolkit/math"

import { findOnsetsMs } from "@dev/fakes/offline-audio"
import { buildDirectionXml } from "@dev/fixtures/musicxml"

import { measurePeak, measureRms } from "../../../scripts/samples/signal"
import {
  createSolo,
  createSpan,
  measureFrequencyHz,
  measureLargestStep,
  renderScore,
  sliceAudio,
  startOfflineTransport,
} from "./fixtures"

function buildDynamicXml(mark: string) {
  return buildDirectionXml(`<dynamics><${mark}/></dynamics>`)
}

describe("timing", () => {
  it("starts triplet eighths at 120 BPM 166.7 ms apart", async () => {
    // Legato notes overlap, so each onset is where the audio departs from that of the notes before it.
    const renders = await Promise.all(
      range(5).map((noteCount) =>
        renderScore(createSolo("Piano", `${"C5:1/3 ".repeat(noteCount)} r:2`), 1)
      )
    )

    const onsetsMs = renders
      .slice(1)
      .map((samples, index) =>
        samples.map((value, frameIndex) => value - renders[index][frameIndex])
      )
      .map((addedNote) => findOnsetsMs(addedNote)[0])

    const intervalsMs = onsetsMs.slice(1).map((onsetMs, index) => onsetMs - onsetsMs[index])
    expect(intervalsMs).toEqual(Array(3).fill(expect.closeTo(166.67, 1)))
  })

  it("repeats a range without a gap", async () => {
    const score = createSolo("Harpsichord", "r:4", "C5:1/4 r:15/4")

    const samples = await renderScore(score, 2.5, { span: createSpan(4, 6), isLooping: true })

    expect(findOnsetsMs(samples).map(Math.round)).toEqual([60, 1060, 2060])
  })
})

describe("pitch", () => {
  it.each([
    { note: "A4", a4Hz: 440, expectedHz: 440 },
    { note: "A4", a4Hz: 415, expectedHz: 415 },
    { note: "C4", a4Hz: 442, expectedHz: 262.8 },
  ])("sounds $note at $expectedHz Hz when A4 is $a4Hz Hz", async ({ note, a4Hz, expectedHz }) => {
    const samples = await renderScore(createSolo("Clarinet", `${note}:4`), 1.5, { a4Hz })

    expect(measureFrequencyHz(sliceAudio(samples, 0.5, 1.5), expectedHz)).toBeCloseTo(expectedHz, 0)
  })
})

describe("envelope", () => {
  it.each(["Violin", "Flute", "Organ"])("sustains a long %s note within 3 dB", async (name) => {
    const samples = await renderScore(createSolo(name, "A4:4"), 8, { bpm: 30 })

    const levels = range(1, 32).map((index) =>
      measureRms(sliceAudio(samples, index / 4, (index + 1) / 4))
    )

    expect(Math.max(...levels) / Math.min(...levels)).toBeLessThan(1.41)
  })

  it("releases a note without a click", async () => {
    const samples = await renderScore(createSolo("Tuba", "C2:2 r:2"), 2)

    const releaseStep = measureLargestStep(sliceAudio(samples, 1.05, 2))

    expect(releaseStep).toBeLessThanOrEqual(measureLargestStep(sliceAudio(samples, 0.5, 1.05)))
  })

  it("is silent in a rest", async () => {
    const samples = await renderScore(createSolo("Tuba", "C2:2 r:2"), 2)

    expect(measurePeak(sliceAudio(samples, 1.3, 2))).toBe(0)
  })

  it("pauses without a click", async () => {
    const { transport, advanceTime, renderAudio } = await startOfflineTransport(
      createSolo("Tuba", "C2:4"),
      1.5
    )
    await advanceTime(1000)

    transport.pause()

    const samples = await renderAudio()
    const fadeStep = measureLargestStep(sliceAudio(samples, 0.99, 1.5))
    expect(fadeStep).toBeLessThanOrEqual(measureLargestStep(sliceAudio(samples, 0.5, 0.99)))
  })

  it("is silent 30 ms after muting, notes already scheduled included", async () => {
    const score = createSolo("Violin", "C4:1 D4:1 E4:1 F4:1")
    const { transport, advanceTime, renderAudio } = await startOfflineTransport(score, 2)
    await advanceTime(300)

    transport.mute()

    expect(measurePeak(sliceAudio(await renderAudio(), 0.331, 2))).toBe(0)
  })

  it("holds a sounding note for longer when the tempo drops", async () => {
    const score = createSolo("Clarinet", "C4:2 r:2")
    const { transport, advanceTime, renderAudio } = await startOfflineTransport(score, 2)
    await advanceTime(200)

    transport.setTempo(60)

    const samples = await renderAudio()
    const levelRatio =
      measureRms(sliceAudio(samples, 1.5, 1.8)) / measureRms(sliceAudio(samples, 0.5, 0.8))
    expect(levelRatio).toBeCloseTo(1, 1)
  })
})

describe("level", () => {
  it("plays fortissimo at least 12 dB above pianissimo", async () => {
    const measure = `${buildDynamicXml("pp")} A4:1 r:1 ${buildDynamicXml("ff")} A4:1 r:1`

    const samples = await renderScore(createSolo("Violin", measure), 2)

    expect(
      measureRms(sliceAudio(samples, 1, 2)) / measureRms(sliceAudio(samples, 0, 1))
    ).toBeGreaterThan(4)
  })

  it("plays a solo above a third of full scale", async () => {
    const samples = await renderScore(createSolo("Flute", "A4:4"), 1)

    expect(measurePeak(samples)).toBeGreaterThan(0.33)
  })

  it.each([
    { ensemble: "twelve violins in unison", names: Array<string>(12).fill("Violin") },
    {
      ensemble: "a full orchestra",
      names:
        "Flute Oboe Clarinet Bassoon Horn Trumpet Trombone Tuba Timpani Harp Piano Violin Violin Viola Cello Contrabass".split(
          " "
        ),
    },
  ])("does not clip with $ensemble and the woodblock", async ({ names }) => {
    const measures = [`${buildDynamicXml("fff")} C3+G3+E4:1 C3+G3+E4:1 D3+A3+F4:2`]
    const score = { parts: names.map((name) => ({ name, measures })) }

    const samples = await renderScore(score, 2, { hasBeatClicks: true })

    expect(measurePeak(samples)).toBeLessThan(1)
  })
})
