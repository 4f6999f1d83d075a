import { createFraction } from "@/music/notation/fraction"
import type { FakeServices } from "@dev/fakes/services"

import { getAudioArbiter } from "../audio-arbiter"
import { createScorePlayerStore } from "../score-player"
import { buildRequest, createClockedServices, createSolo } from "./fixtures"

async function createPlayer() {
  const services = createClockedServices()
  const request = await buildRequest(createSolo("Violin", "C4:4", "C4:4", "C4:4", "C6:4"))
  return { services, request, getPlayer: createScorePlayerStore(services).getState }
}

async function startPlayer() {
  const { services, request, getPlayer } = await createPlayer()
  await getPlayer().play(request)
  await services.clock.advanceTime(560)
  return { services, request, getPlayer }
}

it("is loading until the first samples are decoded", async () => {
  const { request, getPlayer } = await createPlayer()

  const pendingStart = getPlayer().play(request)
  const initialStatus = getPlayer().status
  await pendingStart

  expect([initialStatus, getPlayer().status]).toEqual(["loading", "playing"])
})

it("stays silent when it is stopped while the parts load", async () => {
  const { services, request, getPlayer } = await createPlayer()
  async function loadParts() {
    await new Promise<void>((resolve) => services.clock.setTimeout(resolve, 1000))
    return request.loadParts()
  }
  void getPlayer().play({ ...request, loadParts })

  getPlayer().stop()
  await services.clock.advanceTime(2000)

  expect(services.audioOutput.getStartedSources()).toEqual([])
})

it("becomes idle at the end of the score", async () => {
  const { services, getPlayer } = await startPlayer()

  await services.clock.advanceTime(8000)

  expect(getPlayer().status).toBe("idle")
})

it("resumes from the paused position", async () => {
  const { services, getPlayer } = await startPlayer()
  getPlayer().pause()
  await services.clock.advanceTime(10_000)

  await getPlayer().resume()
  await services.clock.advanceTime(560)

  expect(getPlayer().getPositionBeats()).toBeCloseTo(2)
})

it("has no position after stop", async () => {
  const { getPlayer } = await startPlayer()

  getPlayer().stop()

  expect(getPlayer().getPositionBeats()).toBeUndefined()
})

it("delays the position by the output latency", async () => {
  const { getPlayer } = await startPlayer()

  expect(getPlayer().getPositionBeats(200)).toBeCloseTo(0.6)
})

it("holds the position at the start until the first note reaches the output", async () => {
  const { request, getPlayer } = await startPlayer()

  await getPlayer().play(request, createFraction(8))

  expect(getPlayer().getPositionBeats(200)).toBe(8)
})

it.each<[string, (services: FakeServices) => unknown]>([
  ["a call", ({ audioOutput }) => audioOutput.emitInterruption()],
  ["unplugged headphones", ({ audioRoute }) => audioRoute.setOutputType("speaker")],
  ["backgrounding", ({ appLifecycle }) => appLifecycle.setForeground(false)],
  ["another feature", (services) => getAudioArbiter(services).acquireExclusive(jest.fn())],
])("pauses for %s", async (_, triggerEvent) => {
  const { services, getPlayer } = await startPlayer()

  triggerEvent(services)

  expect(getPlayer().status).toBe("paused")
})

it("leaves no fade to sound when rendering resumes after a call", async () => {
  const { services } = await startPlayer()

  services.audioOutput.emitInterruption()

  expect(services.audioOutput.getActiveSources()).toEqual([])
})

it("keeps playing when headphones are connected", async () => {
  const { services, getPlayer } = await startPlayer()

  services.audioRoute.setOutputType("bluetooth")

  expect(getPlayer().status).toBe("playing")
})

it("keeps the screen awake only while playing", async () => {
  const { services, getPlayer } = await startPlayer()
  const wasAwake = services.device.isScreenKeptAwake()

  getPlayer().pause()

  expect([wasAwake, services.device.isScreenKeptAwake()]).toEqual([true, false])
})

describe("failures", () => {
  it("fails when a sample of the opening cannot be decoded", async () => {
    const { services, request, getPlayer } = await createPlayer()
    services.audioOutput.setDecodeFailing(true)

    await getPlayer().play(request)

    expect(getPlayer()).toMatchObject({ status: "failed", failure: "sample_unavailable" })
  })

  it("fails when a later sample cannot be decoded", async () => {
    const { services, getPlayer } = await startPlayer()
    services.audioOutput.setDecodeFailing(true)

    await services.clock.advanceTime(5000)

    expect(getPlayer()).toMatchObject({ status: "failed", failure: "sample_unavailable" })
  })

  it("fails when the output cannot start", async () => {
    const { services, request, getPlayer } = await createPlayer()
    services.audioOutput.setResumeFailing(true)

    await getPlayer().play(request)

    expect(getPlayer()).toMatchObject({ status: "failed", failure: "output_unavailable" })
  })

  it("plays when retried after a failure", async () => {
    const { services, request, getPlayer } = await createPlayer()
    services.audioOutput.setDecodeFailing(true)
    await getPlayer().play(request)
    services.audioOutput.setDecodeFailing(false)

    await getPlayer().resume()

    expect(getPlayer()).toMatchObject({ status: "playing", failure: undefined })
  })
})
