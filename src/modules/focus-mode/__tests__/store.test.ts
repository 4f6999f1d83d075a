import {
  type LaunchedServices,
  launchServices,
  relaunchServices,
} from "@dev/testing/launch-services"

import { getFocusStore } from "../store"
import { runTriggerTest } from "../trigger-test"
import { getFocusTriggers } from "../triggers"
import pendingStopFixture from "./fixtures/focus-mode-v1.json"

async function launchAfterSetup() {
  const services = await launchServices()
  getFocusStore(services).getState().completeSetup()
  await services.clock.advanceTime(0)
  return services
}

/** Requests 30 minutes of silence, and returns a function that releases it. */
async function requestSilence(services: LaunchedServices) {
  const releaseSilence = getFocusStore(services)
    .getState()
    .requestSilence(() => 30)
  await services.clock.advanceTime(0)
  return async () => {
    releaseSilence()
    await services.clock.advanceTime(0)
  }
}

async function switchApps({ appLifecycle, clock }: LaunchedServices) {
  appLifecycle.setForeground(false)
  appLifecycle.setForeground(true)
  await clock.advanceTime(0)
}

async function launchWithFailedStop() {
  const services = await launchAfterSetup()
  const releaseSilence = await requestSilence(services)
  services.focusMode.setOutcome("shortcut_missing")
  await releaseSilence()
  return services
}

function listTriggerTypes(services: LaunchedServices) {
  return services.focusMode.triggers.map(({ type }) => type)
}

describe("the start trigger", () => {
  it("does not fire before setup is done, and neither does the stop trigger", async () => {
    const services = await launchServices()

    const releaseSilence = await requestSilence(services)
    await releaseSilence()

    expect(services.focusMode.triggers).toEqual([])
  })

  it("does not fire again after a switch of apps", async () => {
    const services = await launchAfterSetup()
    await requestSilence(services)

    await switchApps(services)

    expect(listTriggerTypes(services)).toEqual(["start"])
  })

  it.each([
    ["succeeded", ["start", "stop"]],
    ["cancelled", ["start", "stop"]],
    ["shortcut_missing", ["start"]],
    ["access_denied", ["start"]],
  ] as const)("with the outcome %s leads to the triggers %j", async (outcome, expectedTypes) => {
    const services = await launchAfterSetup()
    services.focusMode.setOutcome(outcome)

    const releaseSilence = await requestSilence(services)
    await releaseSilence()

    expect(listTriggerTypes(services)).toEqual(expectedTypes)
  })

  it("does not fire before the pending stop is stored", async () => {
    const services = await launchAfterSetup()
    jest.spyOn(services.keyValueStorage, "setItem").mockReturnValue(new Promise(() => {}))

    await requestSilence(services)

    expect(services.focusMode.triggers).toEqual([])
  })

  it("does not report silence before its outcome is known", async () => {
    const services = await launchAfterSetup()
    jest.spyOn(services.focusMode, "fireStartTrigger").mockReturnValue(new Promise(() => {}))

    await requestSilence(services)

    expect(getFocusTriggers(services).statusStore.getState().isSilenced).toBe(false)
  })
})

describe("a pending stop", () => {
  it("is carried out at the launch after a kill during the start trigger", async () => {
    const services = await launchAfterSetup()
    jest.spyOn(services.focusMode, "fireStartTrigger").mockReturnValue(new Promise(() => {}))
    await requestSilence(services)

    expect(listTriggerTypes(await relaunchServices(services, "18:10:00"))).toEqual(["stop"])
  })

  it("is not repeated at the launch after it succeeded", async () => {
    const services = await launchAfterSetup()
    const releaseSilence = await requestSilence(services)
    await releaseSilence()

    expect(listTriggerTypes(await relaunchServices(services, "18:10:00"))).toEqual([])
  })

  it("is carried out although it could not be stored", async () => {
    const services = await launchAfterSetup()
    services.keyValueStorage.failWrites()

    const releaseSilence = await requestSilence(services)
    await releaseSilence()

    expect(listTriggerTypes(services)).toEqual(["start", "stop"])
  })

  it("waits for the foreground", async () => {
    const services = await launchAfterSetup()
    const releaseSilence = await requestSilence(services)
    services.appLifecycle.setForeground(false)
    await releaseSilence()
    expect(listTriggerTypes(services)).toEqual(["start"])

    await switchApps(services)

    expect(listTriggerTypes(services)).toEqual(["start", "stop"])
  })

  it("waits until the triggers are no longer deferred", async () => {
    const services = await launchAfterSetup()
    const releaseSilence = await requestSilence(services)
    const endDeferral = getFocusStore(services).getState().deferTriggers()
    await releaseSilence()
    await switchApps(services)
    expect(listTriggerTypes(services)).toEqual(["start"])

    endDeferral()
    await services.clock.advanceTime(0)

    expect(listTriggerTypes(services)).toEqual(["start", "stop"])
  })

  it("is tried again at the foreground after a failure", async () => {
    const services = await launchWithFailedStop()
    services.focusMode.setOutcome("succeeded")

    await switchApps(services)

    expect(services.focusMode.isDoNotDisturbOn()).toBe(false)
  })

  it("is not tried again by the return from its own failed Shortcut", async () => {
    const services = await launchAfterSetup()
    const releaseSilence = await requestSilence(services)
    const fireStop = jest.spyOn(services.focusMode, "fireStopTrigger")
    fireStop.mockImplementationOnce(async () => {
      services.appLifecycle.setForeground(false)
      services.appLifecycle.setForeground(true)
      return "shortcut_missing"
    })

    await releaseSilence()

    expect(fireStop).toHaveBeenCalledTimes(1)
  })

  it("survives a later start that fails", async () => {
    const services = await launchWithFailedStop()

    await requestSilence(services)

    expect(getFocusTriggers(services).isStopPending()).toBe(true)
  })

  it("is dropped once the user has turned Do Not Disturb off", async () => {
    const services = await launchWithFailedStop()

    getFocusTriggers(services).clearPendingStop()
    await switchApps(services)

    expect(listTriggerTypes(services)).toEqual(["start", "stop"])
  })

  it("opens from format version 1", async () => {
    const services = await launchServices("18:00:00", {
      "focus-mode/current": JSON.stringify(pendingStopFixture),
    })

    expect(getFocusTriggers(services).isStopPending()).toBe(true)
  })
})

describe("setup during practice", () => {
  it("silences the phone when it is completed", async () => {
    const services = await launchServices()
    await requestSilence(services)

    getFocusStore(services).getState().completeSetup()
    await services.clock.advanceTime(0)

    expect(services.focusMode.triggers).toEqual([{ type: "start", durationMin: 30 }])
  })

  it("silences the phone again after a test", async () => {
    const services = await launchAfterSetup()
    await requestSilence(services)

    void runTriggerTest(services, jest.fn())
    await services.clock.advanceTime(2000)

    expect(listTriggerTypes(services)).toEqual(["start", "start", "stop", "start"])
  })
})
