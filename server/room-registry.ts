import { randomInt } from "node:crypto"

import { ROOM_CODE_LENGTH } from "@protocol/fields"
import type { ClientMessage, Message } from "@protocol/messages"

import { type Peer, sendError, sendMessage } from "./peer"
import { type CloseReason, Room, type ServerClock } from "./room"

const MAX_ROOM_COUNT = 2000
const MAX_ROOM_COUNT_PER_ADDRESS = 200

/** The rules of the protocol, with no socket and no timer of their own. */
export interface RoomRegistry {
  handleMessage: (peer: Peer, message: ClientMessage) => void
  handleDisconnect: (peer: Peer) => void
  findRoom: (code: string) => Room | undefined
  isInRoom: (peer: Peer) => boolean
  closeAllRooms: () => void
}

interface RoomLogger {
  info: (fields: object, message: string) => void
}

export function createRoomRegistry(clock: ServerClock, logger?: RoomLogger): RoomRegistry {
  const roomsByCode = new Map<string, Room>()
  const roomsByPeer = new Map<Peer, Room>()

  function generateUnusedCode(): string {
    const code = String(randomInt(10 ** ROOM_CODE_LENGTH)).padStart(ROOM_CODE_LENGTH, "0")
    return roomsByCode.has(code) ? generateUnusedCode() : code
  }

  function hasRoomCapacity(address: string): boolean {
    const ownRooms = [...roomsByCode.values()].filter((room) => room.hostAddress === address)
    return roomsByCode.size < MAX_ROOM_COUNT && ownRooms.length < MAX_ROOM_COUNT_PER_ADDRESS
  }

  function hostRoom(peer: Peer, request: Message<"host">): void {
    if (!hasRoomCapacity(peer.address)) return sendError(peer, "rate_limited")
    const code = generateUnusedCode()
    const room = new Room({ code, request, leaderPeer: peer, clock, onClose: deleteRoom })
    roomsByCode.set(code, room)
    roomsByPeer.set(peer, room)
    logger?.info({ roomCount: roomsByCode.size }, "room opened")

    function deleteRoom(reason: CloseReason): void {
      roomsByCode.delete(code)
      for (const memberPeer of room.listPeers()) roomsByPeer.delete(memberPeer)
      logger?.info({ reason, roomCount: roomsByCode.size }, "room closed")
    }
  }

  function joinRoom(peer: Peer, request: Message<"join">): void {
    const room = roomsByCode.get(request.code)
    if (room === undefined) return sendError(peer, "no_room")
    if (!room.admitPeer(peer, request)) return sendError(peer, "room_full")
    roomsByPeer.set(peer, room)
  }

  function handleMessage(peer: Peer, message: ClientMessage): void {
    const room = roomsByPeer.get(peer)
    room?.recordActivity(peer)
    switch (message.type) {
      case "ping":
        return sendMessage(peer, {
          type: "pong",
          t0: message.t0,
          serverNow: clock.getEpochMs(),
          leaderSeenAtEpochMs: room?.getLeaderSeenAtEpochMs(),
        })
      case "host":
        return room ? sendError(peer, "invalid_message") : hostRoom(peer, message)
      case "join":
        return room ? sendError(peer, "invalid_message") : joinRoom(peer, message)
      case "start":
        return room?.isLeader(peer) ? room.startRun(message) : sendError(peer, "not_leader")
      case "end":
        return room?.isLeader(peer) ? room.endRun() : sendError(peer, "not_leader")
      case "leave":
        roomsByPeer.delete(peer)
        return room?.removePeer(peer)
    }
  }

  return {
    handleMessage,
    handleDisconnect: (peer) => {
      roomsByPeer.get(peer)?.detachPeer(peer)
      roomsByPeer.delete(peer)
    },
    findRoom: (code) => roomsByCode.get(code),
    isInRoom: (peer) => roomsByPeer.has(peer),
    closeAllRooms: () => {
      for (const room of roomsByCode.values()) room.close("server_shutdown")
    },
  }
}
