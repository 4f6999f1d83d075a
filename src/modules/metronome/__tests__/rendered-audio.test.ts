import { createOfflineAudio, findOnsetsMs } from "@dev/fakes/offline-audio"
import { createFakeServices } from "@dev/fakes/services"

import type { Meter } from "../preset"
import { getMetronomeStore } from "../store"

const SAMPLE_RATE_HZ = 44_100
const MIN_ACCENT_PEAK = 0.75

/** The first click is at 100 ms. */
function startRecording(durationSec: number, bpm: number, meter: Meter = "4/4", sound = 0) {
  const { clock, audioOutput, advanceTime, renderAudio } = createOfflineAudio(
    durationSec,
    SAMPLE_RATE_HZ
  )
  const metronome = getMetronomeStore(createFakeServices({ clock, audioOutput })).getState()
  metronome.selectMeter(meter)
  metronome.updatePreset({ bpm, sound })
  metronome.startMetronome("Metronome")

  /** `pattern` has "X" for each accented click and "x" for each normal one. */
  async function renderClicks() {
    const samples = await renderAudio()
    const getPeak = (startMs: number) => {
      const startFrame = Math.round((startMs * SAMPLE_RATE_HZ) / 1000)
      return Math.max(...samples.subarray(startFrame, startFrame + 1000).map(Math.abs))
    }
    const onsetsMs = findOnsetsMs(samples, SAMPLE_RATE_HZ)
    return {
      getPeak,
      onsetsMs: onsetsMs.map(Math.round),
      intervalsMs: onsetsMs.slice(1).map((onsetMs, index) => onsetMs - onsetsMs[index]),
      pattern: onsetsMs.map((onsetMs) => (getPeak(onsetMs) > MIN_ACCENT_PEAK ? "X" : "x")).join(""),
    }
  }

  return { metronome, advanceTime, renderClicks }
}

it.each([
  { bpm: 30, meter: "4/4", sound: 0, expectedMs: 2000 },
  { bpm: 120, meter: "4/4", sound: 1, expectedMs: 500 },
  { bpm: 300, meter: "4/4", sound: 2, expectedMs: 200 },
  { bpm: 137, meter: "3/4", sound: 0, expectedMs: 437.956 },
  { bpm: 300, meter: "6/8", sound: 3, expectedMs: 66.667 },
] as const)(
  "keeps every interval within 0.1 ms at $bpm BPM in $meter",
  async ({ bpm, meter, sound, expectedMs }) => {
    const { renderClicks } = startRecording(0.1 + (13.5 * expectedMs) / 1000, bpm, meter, sound)

    const { intervalsMs } = await renderClicks()

    const errorsMs = intervalsMs.map((intervalMs) => Math.abs(intervalMs - expectedMs))
    expect(errorsMs).toHaveLength(13)
    expect(Math.max(...errorsMs)).toBeLessThan(0.1)
  }
)

it.each([
  ["during a click", 610, [100, 600, 1100, 1500, 1900, 2300]],
  ["between clicks", 850, [100, 600, 1100, 1500, 1900, 2300]],
  ["at the last moment for a beat", 1000, [100, 600, 1100, 1500, 1900, 2300]],
  ["too late for a beat", 1099, [100, 600, 1100, 1600, 2000, 2400]],
])("keeps the phase when the tempo changes %s", async (_name, changeTimeMs, expectedOnsetsMs) => {
  const { metronome, advanceTime, renderClicks } = startRecording(2.5, 120)

  await advanceTime(changeTimeMs)
  metronome.updatePreset({ bpm: 150 })

  expect(await renderClicks()).toMatchObject({ onsetsMs: expectedOnsetsMs, pattern: "XxxxXx" })
})

it("plays only the last of many tempos that are set within one beat", async () => {
  const { metronome, advanceTime, renderClicks } = startRecording(3.7, 30)

  for (let bpm = 31; bpm <= 120; bpm++) {
    await advanceTime(16)
    metronome.updatePreset({ bpm })
  }

  expect(await renderClicks()).toMatchObject({
    onsetsMs: [100, 2100, 2600, 3100, 3600],
    pattern: "XxxxX",
  })
})

it("speeds up steadily, in whole measures, during a drag", async () => {
  const { metronome, advanceTime, renderClicks } = startRecording(4, 100)

  for (let bpm = 101; bpm <= 300; bpm++) {
    await advanceTime(20)
    metronome.updatePreset({ bpm })
  }

  const { intervalsMs, pattern } = await renderClicks()
  expect(intervalsMs).toEqual([...intervalsMs].sort((first, second) => second - first))
  expect(pattern).toBe("XxxxXxxxXxxxX")
})

it.each([
  ["4/4", "3/4", [100, 700, 1300, 1900, 2500], "XxxXx"],
  ["4/4", "2/4", [100, 700, 1300, 1900, 2500], "XxXxX"],
  ["4/4", "6/8", [100, 700, 1300, 1500, 1700, 1900, 2100, 2300, 2500], "XxXxxXxxX"],
  ["6/8", "3/4", [100, 300, 500, 700, 900, 1100, 1300, 1900, 2500], "XxxXxxXxx"],
] as const)("keeps the beat from %s to %s", async (meter, nextMeter, onsetsMs, pattern) => {
  const { metronome, advanceTime, renderClicks } = startRecording(2.6, 100, meter)

  await advanceTime(750)
  metronome.selectMeter(nextMeter)

  expect(await renderClicks()).toMatchObject({ onsetsMs, pattern })
})

it("applies new accents within the measure", async () => {
  const { metronome, advanceTime, renderClicks } = startRecording(2.5, 120)

  await advanceTime(750)
  metronome.updatePreset({ accents: ["accent", "normal", "accent", "mute"] })

  expect(await renderClicks()).toMatchObject({ onsetsMs: [100, 600, 1100, 2100], pattern: "XxXX" })
})

it("changes from the woodblock to the longer cowbell on the next beat", async () => {
  const { metronome, advanceTime, renderClicks } = startRecording(2.5, 120)

  await advanceTime(750)
  metronome.updatePreset({ sound: 3 })

  const clicks = await renderClicks()
  expect(clicks).toMatchObject({ onsetsMs: [100, 600, 1100, 1600, 2100], pattern: "XxxxX" })
  expect(clicks.getPeak(680)).toBe(0)
  expect(clicks.getPeak(1180)).toBeGreaterThan(0.02)
})

it("stops a pending change together with the sounding measure", async () => {
  const { metronome, advanceTime, renderClicks } = startRecording(2.5, 120)

  await advanceTime(750)
  metronome.updatePreset({ bpm: 150 })
  metronome.stopMetronome()

  expect((await renderClicks()).onsetsMs).toEqual([100, 600])
})
