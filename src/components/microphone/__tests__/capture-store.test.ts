import { createFakeClock } from "@dev/fakes/clock"
import { createFakeServices } from "@dev/fakes/services"

import { createCaptureStore } from "../capture-store"

function createHarness() {
  const clock = createFakeClock()
  const services = createFakeServices({ clock })
  const store = createCaptureStore(services)
  async function readStatus() {
    await clock.advanceTime(0)
    return store.getState().status
  }
  return { ...services, clock, capture: store.getState(), readStatus }
}

it.each([
  ["granted", "capturing"],
  ["undetermined", "undetermined"],
  ["denied", "denied"],
] as const)("with permission %s, opens as %s", async (permission, expectedStatus) => {
  const { microphone, capture, readStatus } = createHarness()
  microphone.setPermission(permission)

  capture.open()

  expect(await readStatus()).toBe(expectedStatus)
})

it("captures once the prompt is accepted", async () => {
  const { microphone, capture, readStatus } = createHarness()
  microphone.setPermission("undetermined")
  capture.open()

  await capture.requestAccess()

  expect(await readStatus()).toBe("capturing")
})

it("reports an input that cannot be opened", async () => {
  const { microphone, capture, readStatus } = createHarness()
  microphone.setAvailable(false)

  capture.open()

  expect(await readStatus()).toBe("unavailable")
})

it("recovers on return from the system settings", async () => {
  const { microphone, appLifecycle, capture, readStatus } = createHarness()
  microphone.setPermission("denied")
  capture.open()
  await readStatus()

  appLifecycle.setForeground(false)
  microphone.setPermission("granted")
  appLifecycle.setForeground(true)

  expect(await readStatus()).toBe("capturing")
})

it("releases the microphone in the background", async () => {
  const { microphone, appLifecycle, capture, readStatus } = createHarness()
  capture.open()
  await readStatus()

  appLifecycle.setForeground(false)

  expect(microphone.isCapturing()).toBe(false)
})

it("releases a microphone that finishes opening after the capture was closed", async () => {
  const { microphone, capture, readStatus } = createHarness()
  const stopCapture = jest.fn()
  const closeCapture = capture.open()
  microphone.startCapture = async () => {
    closeCapture()
    return stopCapture
  }

  await readStatus()

  expect(stopCapture).toHaveBeenCalledTimes(1)
})

it("reopens an input that has delivered nothing for 3 s", async () => {
  const { microphone, clock, capture } = createHarness()
  const startCapture = jest.spyOn(microphone, "startCapture")
  capture.open()

  await clock.advanceTime(3000)

  expect(startCapture).toHaveBeenCalledTimes(2)
})
