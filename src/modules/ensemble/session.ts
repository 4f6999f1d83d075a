import { noop } from "es-toolkit/function"

import type { Message, ServerMessage } from "@protocol/messages"

import { appendRoundTrip, estimateOffsetMs, type OffsetBounds } from "./clock-offset"
import { CONNECT_TIMEOUT_MS, type EntryRequest } from "./connection"
import { type EnsembleServices, openResumingConnection } from "./resuming-connection"
import { type Failure, findFailure, reduceRoom, type Room, type Run } from "./room-state"

const LEADER_TIMEOUT_MS = 10_000

export type RunOptions = Pick<Run, "bpm" | "startMeasureIndex">

export interface SessionState {
  room: Room | undefined
  isConnected: boolean
  /** The server time at which scrolling paused. Undefined while the leader is present. */
  leaderLostAtEpochMs: number | undefined
}

export interface Session {
  /** Valid once the state has a room. */
  getServerEpochMs: () => number
  startRun: (options: RunOptions) => void
  endRun: () => void
  leaveRoom: () => void
}

interface SessionHandlers {
  onChange: (changes: Partial<SessionState>) => void
  /** The session is closed by then. */
  onFailure: (failure: Failure) => void
}

/** One stay in a room, from the request to leaving, over any number of sockets. */
export function openSession(
  services: EnsembleServices,
  request: EntryRequest,
  { onChange, onFailure }: SessionHandlers
): Session {
  const { clock } = services
  let room: Room | undefined
  let samples: OffsetBounds[] = []
  let offsetMs = 0
  let isConnected = false
  let isEndPending = false
  let cancelLeaderTimeout = noop
  const cancelEntryTimeout = clock.setTimeout(() => failSession("timeout"), CONNECT_TIMEOUT_MS)
  const connection = openResumingConnection(services, request, {
    onMessage: handleMessage,
    onDrop: () => {
      isConnected = false
      onChange({ isConnected })
    },
  })

  function getServerEpochMs(): number {
    return clock.getMonotonicMs() + offsetMs
  }

  function handleMessage(message: ServerMessage): void {
    const failure = findFailure(message, room !== undefined)
    if (failure !== undefined) return failSession(failure)
    if (message.type === "pong") return handlePong(message)
    if (message.type === "ended") isEndPending = false
    room = reduceRoom(room, message)
    if (isConnected) onChange({ room })
  }

  function handlePong(pong: Message<"pong">): void {
    samples = appendRoundTrip(samples, {
      sentAtMs: pong.t0,
      serverEpochMs: pong.serverNow,
      receivedAtMs: clock.getMonotonicMs(),
    })
    offsetMs = estimateOffsetMs(samples)
    restartLeaderTimeout(pong)
    if (!isConnected) completeHandshake()
  }

  /** The first pong follows the whole reply to a join, so `room` and the clock are now known. */
  function completeHandshake(): void {
    cancelEntryTimeout()
    isConnected = true
    if (isEndPending) connection.send({ type: "end" })
    onChange({ room, isConnected })
  }

  function restartLeaderTimeout({ serverNow, leaderSeenAtEpochMs }: Message<"pong">): void {
    cancelLeaderTimeout()
    const leaderLostAtEpochMs = (leaderSeenAtEpochMs ?? serverNow) + LEADER_TIMEOUT_MS
    const remainingMs = leaderLostAtEpochMs - getServerEpochMs()
    if (remainingMs <= 0) return onChange({ leaderLostAtEpochMs })
    cancelLeaderTimeout = clock.setTimeout(() => onChange({ leaderLostAtEpochMs }), remainingMs)
    onChange({ leaderLostAtEpochMs: undefined })
  }

  function leaveRoom(): void {
    cancelEntryTimeout()
    cancelLeaderTimeout()
    connection.send({ type: "leave" })
    connection.close()
  }

  function failSession(failure: Failure): void {
    leaveRoom()
    onFailure(failure)
  }

  return {
    getServerEpochMs,
    // A lost end is sent again after a reconnect. A lost start is not: it would come unannounced.
    startRun: (options) => connection.send({ type: "start", ...options }),
    endRun: () => {
      isEndPending = true
      connection.send({ type: "end" })
    },
    leaveRoom,
  }
}
