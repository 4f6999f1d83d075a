import { existsSync } from "node:fs"
import path from "node:path"

import soundfont from "@/assets/samples/soundfont/manifest.json"
import { INSTRUMENTS } from "@/music/notation/instrument"
import { createFakeServices } from "@dev/fakes/services"

import { getSampleCache } from "../sample-cache"
import { calculatePlaybackRate, getSampleSet, isSubstituteSound } from "../sample-selection"

const ALL_SAMPLES = Object.values(soundfont).flatMap(({ samples }) => samples)
const ERHU_SAMPLE = {
  path: "recorded/erhu/69.ogg",
  key: 69,
  tuningCents: 0,
  durationSec: 2,
  peak: 0.2,
}
const ERHU_RECORDINGS = { erhu: { releaseSec: 0.3, samples: [ERHU_SAMPLE] } }

describe("manifest", () => {
  it("lists every instrument and the woodblock", () => {
    expect(Object.keys(soundfont).sort()).toEqual([...INSTRUMENTS, "woodblock"].sort())
  })

  it("lists only files that exist", () => {
    const missingSamples = ALL_SAMPLES.filter(
      (sample) => !existsSync(path.join(__dirname, "../../assets/samples", sample.path))
    )

    expect(missingSamples).toEqual([])
  })
})

describe("selection", () => {
  it("prefers recordings to the SoundFont", () => {
    const sampleSet = getSampleSet({ soundfont, recorded: ERHU_RECORDINGS }, "erhu")

    expect(sampleSet.samples).toEqual([ERHU_SAMPLE])
  })

  it.each([
    { recorded: {}, expected: ["erhu", "dizi"] },
    { recorded: ERHU_RECORDINGS, expected: ["dizi"] },
  ])(
    "marks $expected as substitutes when their recordings are absent",
    ({ recorded, expected }) => {
      const substitutes = INSTRUMENTS.filter((instrument) =>
        isSubstituteSound({ soundfont, recorded }, instrument)
      )

      expect(substitutes).toEqual(expected)
    }
  )

  it("cancels a sample's own detuning", () => {
    expect(calculatePlaybackRate({ ...ERHU_SAMPLE, tuningCents: 20 }, 69, 440)).toBeCloseTo(
      0.9885,
      4
    )
  })

  it("drops an octave rather than exceed a playback rate of 4", () => {
    expect(calculatePlaybackRate(ERHU_SAMPLE, 100, 440)).toBeCloseTo(2.9966, 4)
  })
})

describe("cache", () => {
  it("decodes a sample once for concurrent and repeated requests", async () => {
    const services = createFakeServices()
    const decodeSample = jest.spyOn(services.audioOutput, "decodeSample")
    const { loadSample } = getSampleCache(services)

    await Promise.all([loadSample(ERHU_SAMPLE), loadSample(ERHU_SAMPLE)])
    await loadSample(ERHU_SAMPLE)

    expect(decodeSample).toHaveBeenCalledTimes(1)
  })

  it("stays within 56 MB when the whole bank is played", async () => {
    const cache = getSampleCache(createFakeServices())

    await Promise.all(ALL_SAMPLES.map(cache.loadSample))

    expect(cache.getSizeBytes()).toBeLessThanOrEqual(56_000_000)
  })

  it("keeps a sample that is in use while it evicts others", async () => {
    const cache = getSampleCache(createFakeServices())
    await cache.loadSample(ERHU_SAMPLE)

    for (const sample of ALL_SAMPLES) {
      await cache.loadSample(sample)
      cache.getBuffer(ERHU_SAMPLE)
    }

    expect(cache.getBuffer(ERHU_SAMPLE)).toBeDefined()
  })
})
