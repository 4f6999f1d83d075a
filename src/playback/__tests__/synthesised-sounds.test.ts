import { createOfflineAudio, findOnsetsMs } from "@dev/fakes/offline-audio"
import { createFakeServices } from "@dev/fakes/services"

import { measurePeak, measureRms } from "../../../scripts/samples/signal"
import { playChime } from "../chime"
import { CLICK_SOUNDS, renderClick } from "../click-sounds"
import { startReferenceTone } from "../reference-tone"
import { measureFrequencyHz, sliceAudio } from "./fixtures"

function createOfflineServices(durationSec: number) {
  const { clock, audioOutput, advanceTime, renderAudio } = createOfflineAudio(durationSec)
  return { services: createFakeServices({ clock, audioOutput }), advanceTime, renderAudio }
}

/** A one-pole high-pass at 400 Hz. */
function applyHighPass(samples: Float32Array) {
  let lowPassed = 0
  return samples.map((value) => {
    lowPassed += 0.051 * (value - lowPassed)
    return value - lowPassed
  })
}

describe.each(CLICK_SOUNDS)("%s", (sound) => {
  it.each([true, false])("has one attack, at frame 0, when isAccented is %s", (isAccented) => {
    expect(findOnsetsMs(renderClick(sound, isAccented, 48_000))).toEqual([0])
  })

  it("ends in silence", () => {
    expect(renderClick(sound, true, 44_100).at(-1)).toBeCloseTo(0, 5)
  })

  it("is louder when accented", () => {
    const peaks = [false, true].map((isAccented) =>
      measurePeak(renderClick(sound, isAccented, 48_000))
    )

    expect(peaks).toEqual([expect.closeTo(0.6), expect.closeTo(0.9)])
  })
})

describe("reference tone", () => {
  it.each([41.2, 196, 442, 659.26])("sounds %d Hz within 1 cent", async (frequencyHz) => {
    const { services, renderAudio } = createOfflineServices(0.6)

    startReferenceTone(services, frequencyHz)

    const measuredHz = measureFrequencyHz(sliceAudio(await renderAudio(), 0.1, 0.6), frequencyHz)
    expect(Math.abs(1200 * Math.log2(measuredHz / frequencyHz))).toBeLessThan(1)
  })

  it("keeps a bass's low E above -26 dBFS through the high-pass of a phone speaker", async () => {
    const { services, renderAudio } = createOfflineServices(0.5)

    startReferenceTone(services, 41.2)

    expect(measureRms(applyHighPass(applyHighPass(await renderAudio())))).toBeGreaterThan(0.05)
  })

  it("is silent once stopped", async () => {
    const { services, advanceTime, renderAudio } = createOfflineServices(0.5)
    const stopTone = startReferenceTone(services, 440)
    await advanceTime(200)

    stopTone()

    expect(measurePeak(sliceAudio(await renderAudio(), 0.24, 0.5))).toBe(0)
  })

  it("reports an interruption", () => {
    const services = createFakeServices()
    const onAbort = jest.fn()
    startReferenceTone(services, 440, onAbort)

    services.audioOutput.emitInterruption()

    expect(onAbort).toHaveBeenCalledTimes(1)
  })
})

it("plays the chime softly", async () => {
  const { services, renderAudio } = createOfflineServices(1)

  playChime(services)

  expect(measurePeak(await renderAudio())).toBeCloseTo(0.4, 1)
})
