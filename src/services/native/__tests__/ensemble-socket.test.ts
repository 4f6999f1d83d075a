import { createEnsembleSocket } from "../ensemble-socket"

const CONNECTING = 0
const OPEN = 1

function openConnection(readyState: number) {
  const socket: Record<string, jest.Mock | null> = { send: jest.fn(), close: jest.fn() }
  const WebSocket = jest.fn(() => Object.assign(socket, { readyState }))
  Object.assign(globalThis, { WebSocket: Object.assign(WebSocket, { OPEN }) })
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() }
  const connection = createEnsembleSocket("wss://example.com").openConnection(handlers)
  return { connection, handlers, socket }
}

it("delivers text messages only", () => {
  const { handlers, socket } = openConnection(OPEN)

  socket.onmessage?.({ data: new ArrayBuffer(1) })
  socket.onmessage?.({ data: "pong" })

  expect(handlers.onMessage.mock.calls).toEqual([["pong"]])
})

it.each([
  [OPEN, 1],
  [CONNECTING, 0],
])("with readyState %i sends %i messages", (readyState, expectedCount) => {
  const { connection, socket } = openConnection(readyState)

  connection.send("ping")

  expect(socket.send).toHaveBeenCalledTimes(expectedCount)
})

it("reports a connection that the server closed", () => {
  const { handlers, socket } = openConnection(OPEN)

  socket.onclose?.()

  expect(handlers.onClose).toHaveBeenCalledTimes(1)
})

it("does not report a connection that the app closed", () => {
  const { connection, handlers, socket } = openConnection(OPEN)

  connection.close()
  socket.onclose?.()

  expect(handlers.onClose).not.toHaveBeenCalled()
})

it("closes again a socket that opens after the app closed it", () => {
  const { connection, socket } = openConnection(CONNECTING)

  connection.close()
  socket.onopen?.()

  expect(socket.close).toHaveBeenCalledTimes(2)
})
