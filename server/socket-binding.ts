import { randomUUID } from "node:crypto"

import type { Logger } from "pino"
import type { WebSocket } from "ws"

import type { FrameHandler, IdentifiedPeer } from "./frame-handler"
import { getIdleAction } from "./idle-policy"
import type { RoomRegistry } from "./room-registry"

const IDLE_CHECK_INTERVAL_MS = 5000
const MAX_BUFFERED_BYTE_COUNT = 1024 * 1024

interface SocketContext {
  registry: RoomRegistry
  handleFrame: FrameHandler
  logger: Logger
}

function createPeer(socket: WebSocket, address: string): IdentifiedPeer {
  return {
    id: randomUUID(),
    address,
    send: (text) => {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTE_COUNT) socket.terminate()
      else socket.send(text)
    },
    close: () => socket.close(),
  }
}

function terminateWhenIdle(socket: WebSocket, isInRoom: () => boolean): void {
  const openedAtMs = performance.now()
  const activity = { messageAtMs: openedAtMs, pongAtMs: openedAtMs, inRoomAtMs: openedAtMs }
  const timerId = setInterval(() => {
    if (isInRoom()) activity.inRoomAtMs = performance.now()
    const action = getIdleAction(activity, performance.now())
    if (action === "probe") socket.ping()
    if (action === "terminate") socket.terminate()
  }, IDLE_CHECK_INTERVAL_MS)

  socket.on("message", () => {
    activity.messageAtMs = performance.now()
  })
  socket.on("pong", () => {
    activity.pongAtMs = performance.now()
  })
  socket.on("close", () => clearInterval(timerId))
}

/** Connects an accepted socket to the room rules until it closes. */
export function bindSocket(
  socket: WebSocket,
  address: string,
  { registry, handleFrame, logger }: SocketContext
): void {
  const peer = createPeer(socket, address)
  terminateWhenIdle(socket, () => registry.isInRoom(peer))

  socket.on("message", (data, isBinary) => {
    if (socket.readyState !== socket.OPEN) return
    const text = !isBinary && Buffer.isBuffer(data) ? data.toString() : undefined
    handleFrame(peer, text).catch((error: unknown) => {
      logger.error(error, "frame handler failed")
      socket.terminate()
    })
  })
  // ws closes the socket itself after an oversized or malformed frame.
  socket.on("error", ({ message }) => logger.warn({ reason: message }, "socket failed"))
  socket.on("close", () => registry.handleDisconnect(peer))
}
