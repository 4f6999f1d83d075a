import { noop } from "es-toolkit/function"

import type { Services } from "@/services/services"
import {
  type ClientMessage,
  type Message,
  parseServerMessage,
  serializeMessage,
  type ServerMessage,
} from "@protocol/messages"

export const CONNECT_TIMEOUT_MS = 8000
/** Short enough to replace a half-open socket before the leader counts as lost. */
const SILENCE_TIMEOUT_MS = 5000
/** The samples that keep 60 phones within 25 ms of each other under 140 ms of jitter. */
const BURST_PING_COUNT = 80
/** TCP delivers in order, so closer pings would queue behind a slow one and add no information. */
const BURST_PING_INTERVAL_MS = 75
const PING_INTERVAL_MS = 1000

export type EntryRequest = Message<"host" | "join">

export interface Connection {
  send: (message: ClientMessage) => void
  close: () => void
}

export interface ConnectionHandlers {
  onMessage: (message: ServerMessage) => void
  /** Called when a socket fails or goes silent, but not after `close`. */
  onDrop: () => void
}

/** Opens one socket, sends `request`, and pings once the server has admitted it. */
export function openConnection(
  { clock, ensembleSocket }: Pick<Services, "clock" | "ensembleSocket">,
  request: EntryRequest,
  { onMessage, onDrop }: ConnectionHandlers
): Connection {
  let cancelPing = noop
  let cancelTimeout = clock.setTimeout(dropConnection, CONNECT_TIMEOUT_MS)
  const socket = ensembleSocket.openConnection({
    onOpen: () => sendMessage(request),
    onMessage: receiveText,
    onClose: dropConnection,
  })

  function sendMessage(message: ClientMessage): void {
    socket.send(serializeMessage(message))
  }

  function sendPing(pingNumber: number): void {
    sendMessage({ type: "ping", t0: clock.getMonotonicMs() })
    const delayMs = pingNumber < BURST_PING_COUNT ? BURST_PING_INTERVAL_MS : PING_INTERVAL_MS
    cancelPing = clock.setTimeout(() => sendPing(pingNumber + 1), delayMs)
  }

  function receiveText(text: string): void {
    const message = parseServerMessage(text)
    if (message === undefined) return
    cancelTimeout()
    cancelTimeout = clock.setTimeout(dropConnection, SILENCE_TIMEOUT_MS)
    if (message.type === "joined") sendPing(1)
    onMessage(message)
  }

  function closeConnection(): void {
    cancelPing()
    cancelTimeout()
    socket.close()
  }

  function dropConnection(): void {
    closeConnection()
    onDrop()
  }

  return { send: sendMessage, close: closeConnection }
}
