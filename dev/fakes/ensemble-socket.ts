import type { Clock } from "@/services/clock"
import type { EnsembleSocket, SocketConnection, SocketHandlers } from "@/services/ensemble-socket"
import { parseClientMessage } from "@protocol/messages"

import { type Peer, sendError } from "../../server/peer"
import { createRoomRegistry, type RoomRegistry } from "../../server/room-registry"

/** The server's own room rules, in process and on `clock`. */
export interface FakeEnsembleServer {
  clock: Clock
  registry: RoomRegistry
}

/** One phone's network path to a fake server. */
export interface FakeEnsembleSocket extends EnsembleSocket {
  server: FakeEnsembleServer
  /** Every frame that the client sent, oldest first. */
  sentTexts: string[]
  getAttemptCount: () => number
  /** While offline, frames are lost in both directions and neither end is told. */
  setOnline: (isOnline: boolean) => void
  /** Ends every connection, and tells both ends. */
  resetConnections: () => void
}

export function createFakeEnsembleServer(clock: Clock): FakeEnsembleServer {
  return { clock, registry: createRoomRegistry(clock) }
}

/** `getDelayMs` gives the one-way delay of each frame. */
export function createFakeEnsembleSocket(
  server: FakeEnsembleServer,
  getDelayMs: () => number = () => 0
): FakeEnsembleSocket {
  const { clock } = server
  const sentTexts: string[] = []
  const peers: Peer[] = []
  let isOnline = true

  /** Creates one direction of a connection. As in TCP, a frame never overtakes an earlier one. */
  function createChannel(): (deliverFrame: () => void) => void {
    let arrivalMs = 0
    return (deliverFrame) => {
      if (!isOnline) return
      arrivalMs = Math.max(arrivalMs, clock.getMonotonicMs() + Math.round(getDelayMs()))
      clock.setTimeout(deliverFrame, arrivalMs - clock.getMonotonicMs())
    }
  }

  function openConnection(initialHandlers: SocketHandlers): SocketConnection {
    const { registry } = server
    const sendToServer = createChannel()
    const sendToClient = createChannel()
    let handlers: SocketHandlers | undefined = initialHandlers

    function closeConnection(): void {
      handlers = undefined
      sendToServer(() => registry.handleDisconnect(peer))
    }

    function receiveText(text: string): void {
      const message = parseClientMessage(text)
      if (message === undefined) sendError(peer, "invalid_message")
      else registry.handleMessage(peer, message)
    }

    const peer: Peer = {
      address: "fake",
      send: (text) => sendToClient(() => handlers?.onMessage(text)),
      close: () =>
        sendToClient(() => {
          handlers?.onClose()
          closeConnection()
        }),
    }
    peers.push(peer)
    sendToServer(() => sendToClient(() => handlers?.onOpen()))

    return {
      send: (text) => {
        if (handlers === undefined) return
        sentTexts.push(text)
        sendToServer(() => receiveText(text))
      },
      close: closeConnection,
    }
  }

  return {
    isConfigured: true,
    openConnection,
    server,
    sentTexts,
    getAttemptCount: () => peers.length,
    setOnline: (isNowOnline) => {
      isOnline = isNowOnline
    },
    resetConnections: () => peers.forEach((peer) => peer.close()),
  }
}
