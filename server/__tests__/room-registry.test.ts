import { range } from "es-toolkit/math"

import { createFakeClock } from "@dev/fakes/clock"
import type { ClientMessage, Message, ServerMessage } from "@protocol/messages"

import { createRoomRegistry } from "../room-registry"

const HOST: ClientMessage = { type: "host", nickname: "Ana", part: "Piano", bpm: 96 }

function openRoom() {
  const clock = createFakeClock(1_000_000)
  const registry = createRoomRegistry(clock)

  function connectClient(firstMessage: ClientMessage, address = "school") {
    const messages: ServerMessage[] = []
    const peer = {
      address,
      send: (text: string) => messages.push(JSON.parse(text)),
      close: jest.fn(),
    }
    registry.handleMessage(peer, firstMessage)
    return {
      peer,
      messages,
      send: (message: ClientMessage) => registry.handleMessage(peer, message),
      disconnect: () => registry.handleDisconnect(peer),
      findLast: <Type extends ServerMessage["type"]>(type: Type) =>
        messages.findLast(
          (message): message is Message<Type> & ServerMessage => message.type === type
        ),
    }
  }

  const leader = connectClient(HOST)
  const { code } = leader.findLast("joined")!
  const joinRoom = (changes: Partial<Message<"join">> = {}) =>
    connectClient({ type: "join", code, nickname: "Ben", part: "Viola", ...changes })
  const rejoinRoom = (client: typeof leader) =>
    joinRoom({ nickname: "Other", resumeToken: client.findLast("joined")!.resumeToken })
  return { clock, leader, connectClient, joinRoom, rejoinRoom }
}

describe("joining", () => {
  it("replies to host with a six-digit code and the member list", () => {
    expect(openRoom().leader.messages).toEqual([
      {
        type: "joined",
        code: expect.stringMatching(/^\d{6}$/),
        role: "leader",
        bpm: 96,
        resumeToken: expect.any(String),
      },
      { type: "members", list: [{ nickname: "Ana", part: "Piano" }], count: 1 },
    ])
  })

  it("shows the others only a nickname and a part", () => {
    const { leader, joinRoom } = openRoom()
    joinRoom()

    expect(leader.findLast("members")?.list[1]).toEqual({ nickname: "Ben", part: "Viola" })
  })

  it("refuses the 61st member", () => {
    const { leader, joinRoom } = openRoom()
    range(59).forEach(() => joinRoom())

    expect(joinRoom().messages).toEqual([{ type: "error", errorCode: "room_full" }])
    expect(leader.findLast("members")?.count).toBe(60)
  })

  it("admits a newcomer to a full room after a member has dropped", () => {
    const { joinRoom } = openRoom()
    const [member] = range(59).map(() => joinRoom())
    member.disconnect()

    expect(joinRoom().findLast("members")?.count).toBe(60)
  })

  it.each(["start", "end"] as const)(
    "refuses %s from a member with the leader's nickname",
    (type) => {
      const member = openRoom().joinRoom({ nickname: "Ana", resumeToken: "guess" })
      member.send({ type })

      expect(member.messages.at(-1)).toEqual({ type: "error", errorCode: "not_leader" })
    }
  )

  it("refuses a second room on one connection", () => {
    const { leader } = openRoom()
    leader.send(HOST)

    expect(leader.findLast("error")?.errorCode).toBe("invalid_message")
  })

  it("refuses the 201st room of an address, and of that address only", () => {
    const { connectClient } = openRoom()
    range(199).forEach(() => connectClient(HOST))

    expect(connectClient(HOST).findLast("error")?.errorCode).toBe("rate_limited")
    expect(connectClient(HOST, "church").findLast("joined")?.role).toBe("leader")
  })
})

describe("rejoining", () => {
  it("replaces a half-open connection in a full room and keeps its nickname", () => {
    const { joinRoom, rejoinRoom } = openRoom()
    const [member] = range(59).map(() => joinRoom())

    const members = rejoinRoom(member).findLast("members")

    expect([members?.count, members?.list[1].nickname]).toEqual([60, "Ben"])
    expect(member.peer.close).toHaveBeenCalledTimes(1)
  })

  it("keeps the room when the leader returns within 60 s", async () => {
    const { clock, leader, rejoinRoom } = openRoom()
    leader.disconnect()
    await clock.advanceTime(59_999)

    const resumedLeader = rejoinRoom(leader)
    await clock.advanceTime(120_000)

    expect(resumedLeader.findLast("joined")?.role).toBe("leader")
    expect(resumedLeader.findLast("ended")).toBeUndefined()
  })

  it("ignores the leader's replaced connection", async () => {
    const { clock, leader, rejoinRoom } = openRoom()
    const resumedLeader = rejoinRoom(leader)

    leader.send({ type: "end" })
    leader.disconnect()
    await clock.advanceTime(120_000)

    expect(resumedLeader.findLast("ended")).toBeUndefined()
  })
})

describe("runs", () => {
  it("gives a late joiner the running countdown", async () => {
    const { clock, leader, joinRoom } = openRoom()
    leader.send({ type: "start" })
    await clock.advanceTime(30_000)

    expect(joinRoom().findLast("countdown")).toEqual({
      type: "countdown",
      startAtEpochMs: 1_005_000,
      bpm: 96,
      startMeasureIndex: 0,
    })
  })

  it("starts again from another measure at another tempo", () => {
    const { leader, joinRoom } = openRoom()
    const member = joinRoom()
    leader.send({ type: "start" })
    leader.send({ type: "end" })

    leader.send({ type: "start", bpm: 72.5, startMeasureIndex: 16 })

    expect(member.messages.slice(-2)).toEqual([
      { type: "ended", reason: "leader_ended" },
      { type: "countdown", startAtEpochMs: 1_005_000, bpm: 72.5, startMeasureIndex: 16 },
    ])
  })

  it("reports the time of the leader's last message in each pong", async () => {
    const { clock, joinRoom } = openRoom()
    const member = joinRoom()
    await clock.advanceTime(7000)

    member.send({ type: "ping", t0: 12.5 })

    expect(member.findLast("pong")).toEqual({
      type: "pong",
      t0: 12.5,
      serverNow: 1_007_000,
      leaderSeenAtEpochMs: 1_000_000,
    })
  })
})

describe("room lifetime", () => {
  it("deletes the room when the leader leaves", () => {
    const { leader, joinRoom } = openRoom()
    const member = joinRoom()

    leader.send({ type: "leave" })

    expect(member.findLast("ended")?.reason).toBe("leader_left")
    expect(joinRoom().findLast("error")?.errorCode).toBe("no_room")
  })

  it("deletes the room 60 s after the leader's connection drops", async () => {
    const { clock, leader, joinRoom } = openRoom()
    const member = joinRoom()

    leader.disconnect()
    await clock.advanceTime(60_000)

    expect(member.findLast("ended")?.reason).toBe("leader_timeout")
  })

  it.each([
    [599_999, "leader_ended"],
    [600_000, "expired"],
  ])("%i ms after the end, the last reason is %s", async (elapsedMs, expectedReason) => {
    const { clock, leader } = openRoom()
    leader.send({ type: "start" })
    leader.send({ type: "end" })

    await clock.advanceTime(elapsedMs)

    expect(leader.findLast("ended")?.reason).toBe(expectedReason)
  })

  it("keeps a room that starts again after the end", async () => {
    const { clock, leader, joinRoom } = openRoom()
    leader.send({ type: "end" })
    leader.send({ type: "start" })

    await clock.advanceTime(3_600_000)

    expect(joinRoom().findLast("joined")?.role).toBe("member")
  })
})
