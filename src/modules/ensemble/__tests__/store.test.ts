import { createFakeAppLifecycle } from "@dev/fakes/app-lifecycle"
import { createFakeClock } from "@dev/fakes/clock"
import {
  createFakeEnsembleServer,
  createFakeEnsembleSocket,
  type FakeEnsembleServer,
} from "@dev/fakes/ensemble-socket"

import { createEnsembleStore } from "../store"

const HOST_REQUEST = { type: "host", nickname: "Ana", part: "Piano", bpm: 96 } as const

function createPhone(server: FakeEnsembleServer) {
  let sleepDurationMs = 0
  const socket = createFakeEnsembleSocket(server, () => 10)
  const appLifecycle = createFakeAppLifecycle()
  const clock = {
    ...server.clock,
    // Any use of the phone's wall clock would make a result NaN.
    getEpochMs: () => NaN,
    getMonotonicMs: () => server.clock.getMonotonicMs() - sleepDurationMs,
  }
  const store = createEnsembleStore({ appLifecycle, clock, ensembleSocket: socket })

  function resumeFromSleep(durationMs: number) {
    sleepDurationMs += durationMs
    appLifecycle.setForeground(false)
    appLifecycle.setForeground(true)
  }

  return { ...store, socket, resumeFromSleep }
}

/** Returns at server time 10 000, in a run that started at 6010. */
async function startRehearsal() {
  const clock = createFakeClock(0)
  const server = createFakeEnsembleServer(clock)
  const [leader, member] = [createPhone(server), createPhone(server)]
  leader.getState().enterRoom(HOST_REQUEST)
  await clock.advanceTime(1000)
  const { code } = leader.getState().room!
  member.getState().enterRoom({ type: "join", code, nickname: "Ben", part: "Viola" })
  leader.getState().startRun({ bpm: 96, startMeasureIndex: 0 })
  await clock.advanceTime(9000)
  return { clock, server, leader, member }
}

it.each([
  [7999, undefined],
  [8000, "timeout"],
])("after %i ms without a server, the failure is %s", async (elapsedMs, expectedFailure) => {
  const clock = createFakeClock()
  const phone = createPhone(createFakeEnsembleServer(clock))
  phone.socket.setOnline(false)

  phone.getState().enterRoom(HOST_REQUEST)
  await clock.advanceTime(elapsedMs)

  expect(phone.getState().failure).toBe(expectedFailure)
})

it("pings once a second after the burst", async () => {
  const { clock, member } = await startRehearsal()
  const earlierCount = member.socket.sentTexts.length

  await clock.advanceTime(30_000)

  expect(member.socket.sentTexts.length - earlierCount).toBe(30)
})

it.each(["leader", "member"] as const)("pauses 10 s after the %s goes offline", async (role) => {
  const { clock, ...phones } = await startRehearsal()
  phones[role].socket.setOnline(false)

  await clock.advanceTime(9900)
  expect(phones.member.getState().leaderLostAtEpochMs).toBeUndefined()
  await clock.advanceTime(100)
  expect(phones.member.getState().leaderLostAtEpochMs).toBe(19_975)
})

it("carries on when the leader returns", async () => {
  const { clock, leader, member } = await startRehearsal()
  leader.socket.setOnline(false)
  await clock.advanceTime(20_000)

  leader.socket.setOnline(true)
  await clock.advanceTime(12_000)

  expect(leader.getState().room?.role).toBe("leader")
  expect(member.getState().leaderLostAtEpochMs).toBeUndefined()
})

it("keeps the run and the member list throughout a reconnect", async () => {
  const { clock, member } = await startRehearsal()
  const observedStates = new Set<string>()
  member.subscribe(({ room }) =>
    observedStates.add(`${room?.run?.startAtEpochMs}, ${room?.members.length}`)
  )

  member.socket.resetConnections()
  await clock.advanceTime(2000)

  expect([...observedStates]).toEqual(["6010, 2"])
  expect(member.socket.getAttemptCount()).toBe(2)
})

it("returns to the server's time straight after the phone wakes", async () => {
  const { clock, member } = await startRehearsal()

  member.resumeFromSleep(6000)
  await clock.advanceTime(100)

  expect(member.getState().getServerEpochMs()).toBe(10_100)
})

it.each([
  ["learns of an end that it missed", "member"],
  ["receives an end that the leader requested offline", "leader"],
] as const)("%s", async (_name, offlineRole) => {
  const { clock, ...phones } = await startRehearsal()
  phones[offlineRole].socket.setOnline(false)
  phones.leader.getState().endRun()
  await clock.advanceTime(6000)

  phones[offlineRole].socket.setOnline(true)
  await clock.advanceTime(12_000)

  expect(phones.member.getState().room).toMatchObject({ role: "member" })
  expect(phones.member.getState().room?.run).toBeUndefined()
})

it("reports a closed room after the server restarts", async () => {
  const { clock, server, member } = await startRehearsal()

  server.registry = createFakeEnsembleServer(clock).registry
  member.socket.resetConnections()
  await clock.advanceTime(2000)

  expect(member.getState()).toMatchObject({ failure: "closed", room: undefined })
})

it("stops reconnecting after the user leaves", async () => {
  const { clock, member } = await startRehearsal()
  member.socket.resetConnections()
  await clock.advanceTime(100)

  member.getState().leaveRoom()
  member.resumeFromSleep(0)
  await clock.advanceTime(60_000)

  expect(member.socket.getAttemptCount()).toBe(1)
})
