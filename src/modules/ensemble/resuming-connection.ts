import { noop } from "es-toolkit/function"
import { random } from "es-toolkit/math"

import type { Services } from "@/services/services"
import type { ServerMessage } from "@protocol/messages"

import {
  type Connection,
  type ConnectionHandlers,
  type EntryRequest,
  openConnection,
} from "./connection"

const INITIAL_BACKOFF_MS = 500
const MAX_BACKOFF_MS = 4000

export type EnsembleServices = Pick<Services, "appLifecycle" | "clock" | "ensembleSocket">

/** Randomised, so that the phones of one room do not all reconnect in the same instant. */
function getBackoffMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS)
  return random(maxDelayMs / 2, maxDelayMs)
}

/** Keeps a connection open until `close`, and rejoins with the resume token after each drop. */
export function openResumingConnection(
  services: EnsembleServices,
  initialRequest: EntryRequest,
  { onMessage, onDrop }: ConnectionHandlers
): Connection {
  let request = initialRequest
  let failureCount = 0
  let cancelBackoff = noop
  let connection = openSocket()

  // A socket rarely survives suspension, and a new one also brings a new burst of pings.
  const unsubscribe = services.appLifecycle.subscribe((isForeground) => {
    if (!isForeground) return
    replaceSocket()
    onDrop()
  })

  function openSocket(): Connection {
    return openConnection(services, request, { onMessage: handleMessage, onDrop: handleDrop })
  }

  function replaceSocket(): void {
    cancelBackoff()
    connection.close()
    connection = openSocket()
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === "joined") {
      const { code, resumeToken } = message
      request = { type: "join", code, nickname: request.nickname, part: request.part, resumeToken }
      failureCount = 0
    }
    onMessage(message)
  }

  function handleDrop(): void {
    cancelBackoff = services.clock.setTimeout(replaceSocket, getBackoffMs(failureCount))
    failureCount += 1
    onDrop()
  }

  return {
    send: (message) => connection.send(message),
    close: () => {
      unsubscribe()
      cancelBackoff()
      connection.close()
    },
  }
}
