import { getAudioArbiter } from "../audio-arbiter"
import { createClockedServices } from "./fixtures"

function acquireFirstLease() {
  const services = createClockedServices()
  const arbiter = getAudioArbiter(services)
  const onRevoke = jest.fn()
  return { ...services, arbiter, onRevoke, lease: arbiter.acquireExclusive(onRevoke) }
}

it("revokes an exclusive lease when another is acquired", () => {
  const { arbiter, onRevoke } = acquireFirstLease()

  arbiter.acquireExclusive(jest.fn())

  expect(onRevoke.mock.calls).toEqual([["preempted"]])
})

it("keeps an exclusive lease when a shared one is acquired", () => {
  const { arbiter, lease } = acquireFirstLease()

  arbiter.acquireShared(jest.fn())

  expect(lease.isActive()).toBe(true)
})

it("revokes exclusive and shared leases on an interruption", () => {
  const { arbiter, audioOutput, onRevoke } = acquireFirstLease()
  arbiter.acquireShared(onRevoke)

  audioOutput.emitInterruption()

  expect(onRevoke.mock.calls).toEqual([["interrupted"], ["interrupted"]])
})

it.each([
  { idleMs: 2999, isRendering: true },
  { idleMs: 3000, isRendering: false },
])(
  "suspends the context 3 s after the last release: $idleMs ms",
  async ({ idleMs, isRendering }) => {
    const { lease, clock, audioOutput } = acquireFirstLease()

    lease.release()
    await clock.advanceTime(idleMs)

    expect(audioOutput.isRendering()).toBe(isRendering)
  }
)

it("keeps rendering for a lease acquired during the idle timeout", async () => {
  const { arbiter, lease, clock, audioOutput } = acquireFirstLease()
  lease.release()

  arbiter.acquireShared(jest.fn())
  await clock.advanceTime(5000)

  expect(audioOutput.isRendering()).toBe(true)
})

it("keeps rendering in the background while a lease is active", () => {
  const { appLifecycle, audioOutput } = acquireFirstLease()

  appLifecycle.setForeground(false)

  expect(audioOutput.isRendering()).toBe(true)
})

it("suspends without a timer when the last lease is released in the background", () => {
  const { lease, appLifecycle, audioOutput } = acquireFirstLease()
  appLifecycle.setForeground(false)

  lease.release()

  expect(audioOutput.isRendering()).toBe(false)
})
