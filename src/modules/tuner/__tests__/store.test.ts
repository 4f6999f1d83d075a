import { getTunerSettingsStore } from "@/modules/settings/tuner-settings"
import { createPitchTracker } from "@/music/detection/pitch-tracker"
import { createOfflineAudio, OFFLINE_SAMPLE_RATE_HZ } from "@dev/fakes/offline-audio"
import { createFakeServices } from "@dev/fakes/services"
import { launchServices, readLog } from "@dev/testing/launch-services"

import { getTunerStore } from "../store"
import { getInstrumentDefaults } from "../tunings"
import { synthesizeSilence, synthesizeTone } from "./synthesize-tone"

const A4_TONE = synthesizeTone(69, 700)

async function startViolinTuner() {
  const services = await launchServices()
  const { updateValues } = getTunerSettingsStore(services)
  const { getState } = getTunerStore(services)
  updateValues(getInstrumentDefaults("violin"))
  return { services, getState, updateValues, stopListening: getState().startListening() }
}

it("marks a string that is held in tune", async () => {
  const { getState } = await startViolinTuner()

  getState().processBuffer(A4_TONE)

  expect(getState().tunedStrings).toEqual({ 2: true })
})

it.each([
  ["clears the mark of a string that has slipped", 68.8, false],
  ["keeps the mark while a stopped note sounds", 71, true],
])("%s", async (_name, pitch, isTuned) => {
  const { getState } = await startViolinTuner()
  getState().processBuffer(A4_TONE)

  getState().processBuffer(synthesizeTone(pitch, 1000))

  expect(getState().tunedStrings).toEqual({ 2: isTuned })
})

it("clears the marks when A4 changes", async () => {
  const { getState, updateValues } = await startViolinTuner()
  getState().processBuffer(A4_TONE)

  updateValues({ a4Hz: 442 })

  expect(getState().tunedStrings).toEqual({})
})

it("unlocks the string when the instrument changes", async () => {
  const { getState, updateValues } = await startViolinTuner()
  getState().lockString(3)

  updateValues(getInstrumentDefaults("erhu"))

  expect(getState().lockedStringIndex).toBeUndefined()
})

it("sounds the locked string at the chosen A4", async () => {
  const { clock, audioOutput, renderAudio } = createOfflineAudio(0.5)
  const services = createFakeServices({ clock, audioOutput })
  getTunerSettingsStore(services).updateValues({ ...getInstrumentDefaults("cello"), a4Hz: 442 })
  const { lockString, startTone } = getTunerStore(services).getState()

  lockString(3)
  startTone()

  const buffer = { samples: await renderAudio(), sampleRateHz: OFFLINE_SAMPLE_RATE_HZ }
  expect(createPitchTracker().processBuffer(buffer).at(-1)?.frequencyHz).toBeCloseTo(221, 1)
})

it("ignores input while the reference tone sounds", async () => {
  const { getState } = await startViolinTuner()
  getState().processBuffer(A4_TONE)

  getState().startTone()
  getState().processBuffer(A4_TONE)

  expect(getState().measurement).toBeUndefined()
})

it("listens again 700 ms after the reference tone", async () => {
  const { getState } = await startViolinTuner()
  getState().startTone()
  getState().stopTone()

  const readingsCents = [400, 400, 400].map((durationMs) => {
    getState().processBuffer(synthesizeTone(69, durationMs))
    return getState().measurement?.cents
  })

  expect(readingsCents).toEqual([undefined, undefined, 0])
})

it("stops the reference tone when listening ends", async () => {
  const { services, getState, stopListening } = await startViolinTuner()
  getState().startTone()
  await services.clock.advanceTime(1000)

  stopListening()

  expect(services.audioOutput.getStartedSources()).toMatchObject([{ endTimeSec: 1.03 }])
})

it("logs from the first note to the last, without the idle time around them", async () => {
  const { services, getState, stopListening } = await startViolinTuner()

  for (const pauseMs of [120_000, 25_000, 25_000, 25_000, 300_000]) {
    await services.clock.advanceTime(pauseMs)
    getState().processBuffer(A4_TONE)
  }
  stopListening()

  expect(await readLog(services)).toEqual([{ source: "tuner", durationSec: 75 }])
})

it("logs nothing in silence", async () => {
  const { services, getState, stopListening } = await startViolinTuner()

  for (let bufferIndex = 0; bufferIndex < 10; bufferIndex++) {
    getState().processBuffer(synthesizeSilence(100))
    await services.clock.advanceTime(20_000)
  }
  stopListening()

  expect(await readLog(services)).toEqual([])
})
