import { noop } from "es-toolkit/function"

import { getAudioArbiter } from "@/playback/audio-arbiter"
import { launchServices, readLog, relaunchServices } from "@dev/testing/launch-services"

import { getMetronomeStore } from "../store"
import storedPreset from "./fixtures/metronome-preset-v1.json"

/** Plays 4/4 at 100 BPM, with the first click at 100 ms. */
async function startMetronome() {
  const services = await launchServices()
  const { getState } = getMetronomeStore(services)
  getState().startMetronome("Metronome")
  await services.clock.advanceTime(0)
  return { ...services, services, getState }
}

it("opens a version 1 preset", async () => {
  const storedItems = { "metronome-preset/current": JSON.stringify(storedPreset) }
  const { getState } = getMetronomeStore(await launchServices("18:00:00", storedItems))

  await getState().loadPreset()

  expect(getState().preset).toEqual({
    bpm: 72,
    meter: "3/4",
    accents: ["accent", "mute", "normal"],
    sound: 3,
  })
})

it("saves a throttled change when the app is backgrounded", async () => {
  const { services, appLifecycle, clock, getState } = await startMetronome()
  getState().updatePreset({ bpm: 80 })
  getState().updatePreset({ bpm: 81 })

  appLifecycle.setForeground(false)
  await clock.advanceTime(0)

  const nextStore = getMetronomeStore(await relaunchServices(services, "19:00:00"))
  await nextStore.getState().loadPreset()
  expect(nextStore.getState().preset.bpm).toBe(81)
})

it("keeps edited accents when the current meter is selected again", async () => {
  const { getState } = await startMetronome()
  getState().updatePreset({ accents: ["mute", "accent", "mute", "accent"] })

  getState().selectMeter("4/4")

  expect(getState().preset.accents).toEqual(["mute", "accent", "mute", "accent"])
})

it("starts one source per 150 ms of a drag", async () => {
  const { audioOutput, clock, getState } = await startMetronome()
  const createSource = jest.spyOn(await audioOutput.resumeContext(), "createBufferSource")

  for (let bpm = 101; bpm < 160; bpm++) {
    getState().updatePreset({ bpm })
    await clock.advanceTime(10)
  }

  expect(createSource).toHaveBeenCalledTimes(4)
})

it("keeps playing in the background, where no timer fires", async () => {
  const { appLifecycle, audioOutput, clock } = await startMetronome()

  appLifecycle.setForeground(false)
  clock.advanceSuspendedTime(600_000)

  expect(audioOutput.isRendering()).toBe(true)
  expect(audioOutput.getActiveSources()).toMatchObject([{ endTimeSec: Infinity }])
  expect(audioOutput.getBackgroundPlayback()?.title).toBe("Metronome")
})

type Harness = Awaited<ReturnType<typeof startMetronome>>

it.each([
  ["the Stop button", ({ getState }: Harness) => getState().stopMetronome()],
  ["a call", ({ audioOutput }: Harness) => audioOutput.emitInterruption()],
  [
    "the notification",
    ({ audioOutput }: Harness) => audioOutput.getBackgroundPlayback()?.onStopRequest(),
  ],
  [
    "score playback",
    ({ services }: Harness) => void getAudioArbiter(services).acquireExclusive(noop),
  ],
])("stops for %s", async (_name, triggerStop) => {
  const harness = await startMetronome()
  await harness.clock.advanceTime(1000)

  triggerStop(harness)

  expect(harness.getState().status).toBe("stopped")
  expect(harness.audioOutput.getActiveSources()).toEqual([])
  expect(harness.audioOutput.getBackgroundPlayback()).toBeUndefined()
})

it("stays silent when it is stopped before the output has started", async () => {
  const services = await launchServices()
  const { getState } = getMetronomeStore(services)

  getState().startMetronome("Metronome")
  getState().stopMetronome()
  await services.clock.advanceTime(1000)

  expect(services.audioOutput.getStartedSources()).toEqual([])
})

it("has no position until the first click is audible", async () => {
  const { clock, getState } = await startMetronome()

  await clock.advanceTime(250)

  expect(getState().getPosition(200)).toBe(-1)
})

it("gives a delayed position from before a tempo change", async () => {
  const { clock, getState } = await startMetronome()
  await clock.advanceTime(1000)

  getState().updatePreset({ bpm: 300 })
  await clock.advanceTime(400)

  expect([getState().getPosition(0), getState().getPosition(250)]).toEqual([2.5, 1.75])
})

it("logs its playing time as practice", async () => {
  const { services, clock, getState } = await startMetronome()

  await clock.advanceTime(90_000)
  getState().stopMetronome()

  expect(await readLog(services)).toEqual([{ source: "metronome", durationSec: 90 }])
})
