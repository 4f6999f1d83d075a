import { once } from "node:events"
import { createServer, type IncomingMessage, type ServerResponse } from "node:http"

import type { Logger } from "pino"
import { WebSocketServer } from "ws"

import { getClientAddress } from "./client-address"
import { createFrameHandler } from "./frame-handler"
import type { ServerClock } from "./room"
import { createRoomRegistry } from "./room-registry"
import { bindSocket } from "./socket-binding"

const MAX_FRAME_BYTE_COUNT = 4096
const MAX_SOCKET_COUNT = 15_000
const HTTP_IDLE_TIMEOUT_MS = 30_000
const SHUTDOWN_TIMEOUT_MS = 1000

/** Unlike Date.now(), this does not jump when the system time is corrected. */
const STEADY_CLOCK: ServerClock = {
  getEpochMs: () => Math.floor(performance.timeOrigin + performance.now()),
  setTimeout: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs)
    return () => clearTimeout(timerId)
  },
}

interface ServerOptions {
  host: string
  /** 0 selects a free port. */
  port: number
  /** Takes the client's address from X-Forwarded-For. */
  isProxyTrusted: boolean
  logger: Logger
}

export interface RunningServer {
  port: number
  /** Tells every room, closes every socket and frees the port. */
  stop: () => Promise<void>
}

function handleRequest({ method, url = "" }: IncomingMessage, response: ServerResponse): void {
  const isHealthCheck = (method === "GET" || method === "HEAD") && url.split("?")[0] === "/health"
  response.writeHead(isHealthCheck ? 200 : 404, { "content-type": "application/json" })
  response.end(JSON.stringify({ status: isHealthCheck ? "ok" : "not_found" }))
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host, port, isProxyTrusted, logger } = options
  const registry = createRoomRegistry(STEADY_CLOCK, logger)
  const handleFrame = createFrameHandler(registry)

  const httpServer = createServer(handleRequest)
  httpServer.maxConnections = MAX_SOCKET_COUNT
  httpServer.timeout = HTTP_IDLE_TIMEOUT_MS
  await once(httpServer.listen(port, host), "listening")

  const socketServer = new WebSocketServer({
    server: httpServer,
    path: "/",
    maxPayload: MAX_FRAME_BYTE_COUNT,
    // One frame per socket and event-loop turn: a flood cannot starve other sockets, and the
    // promises of one frame settle before the next frame, which keeps messages in order.
    allowSynchronousEvents: false,
  })
  socketServer.on("error", (error) => logger.error(error, "listener failed"))
  socketServer.on("connection", (socket, request) => {
    const forwardedFor = isProxyTrusted ? request.headers["x-forwarded-for"]?.toString() : undefined
    const address = getClientAddress({ remoteAddress: request.socket.remoteAddress, forwardedFor })
    bindSocket(socket, address, { registry, handleFrame, logger })
  })

  async function stopServer(): Promise<void> {
    registry.closeAllRooms()
    for (const socket of socketServer.clients) socket.close()
    const timerId = setTimeout(() => {
      for (const socket of socketServer.clients) socket.terminate()
    }, SHUTDOWN_TIMEOUT_MS)
    httpServer.close().closeAllConnections()
    await once(httpServer, "close")
    clearTimeout(timerId)
  }

  const boundAddress = httpServer.address()
  const isTcpAddress = boundAddress !== null && typeof boundAddress === "object"
  return { port: isTcpAddress ? boundAddress.port : port, stop: stopServer }
}
