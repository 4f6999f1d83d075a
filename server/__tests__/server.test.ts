import { on, once } from "node:events"

import { range } from "es-toolkit/math"
import { pino } from "pino"
import { WebSocket } from "ws"

import { type RunningServer, startServer } from "../server"

const HOST = { type: "host", nickname: "Anastasia", part: "Piano", bpm: 96 }
const JOIN = { type: "join", nickname: "Benedikt", part: "Viola" }
const PING = { type: "ping", t0: 1 }

let server: RunningServer
let logLines: string[]

beforeEach(async () => {
  logLines = []
  const logger = pino({}, { write: (line) => logLines.push(line) })
  server = await startServer({ host: "127.0.0.1", port: 0, isProxyTrusted: false, logger })
})

afterEach(() => server.stop())

async function connectClient(headers = {}) {
  const socket = new WebSocket(`ws://127.0.0.1:${server.port}`, { headers })
  const frames = on(socket, "message")
  await once(socket, "open")

  async function readReply(): Promise<Record<string, string>> {
    const { value } = await frames.next()
    const message = JSON.parse(String(value[0]))
    return message.type === "members" ? readReply() : message
  }

  function sendRequest(message: object) {
    socket.send(JSON.stringify(message))
    return readReply()
  }

  return { socket, readReply, sendRequest }
}

async function hostRoom() {
  const leader = await connectClient()
  const { code, resumeToken } = await leader.sendRequest(HOST)
  return { leader, code, resumeToken, wrongCode: code === "000000" ? "000001" : "000000" }
}

async function sendWrongCodes(wrongCode: string, guessCount: number, headers = {}) {
  const client = await connectClient(headers)
  await Promise.all(range(guessCount).map(() => client.sendRequest({ ...JOIN, code: wrongCode })))
  return client
}

it.each([
  ["/health", 200],
  ["/rooms", 404],
])("answers GET %s with %i", async (path, expectedStatus) => {
  const response = await fetch(`http://127.0.0.1:${server.port}${path}`)

  expect(response.status).toBe(expectedStatus)
})

it.each([
  ["malformed", "{"],
  ["binary", Buffer.from(JSON.stringify(PING))],
])("refuses a %s frame and keeps the connection", async (_name, frame) => {
  const client = await connectClient()
  client.socket.send(frame)

  expect(await client.readReply()).toEqual({ type: "error", errorCode: "invalid_message" })
  expect(await client.sendRequest(PING)).toMatchObject({ type: "pong" })
})

it("closes a socket that sends more than 4 KiB in a frame", async () => {
  const { socket } = await connectClient()
  socket.send("x".repeat(4097))

  const [closeCode] = await once(socket, "close")

  expect(closeCode).toBe(1009)
})

it("closes a flooding socket and still serves another room", async () => {
  const { leader } = await hostRoom()
  const client = await connectClient()
  const closeEvent = once(client.socket, "close")

  const replies = await Promise.all(range(101).map(() => client.sendRequest(PING)))
  await closeEvent

  expect(replies.slice(99)).toMatchObject([{ type: "pong" }, { errorCode: "rate_limited" }])
  expect(await leader.sendRequest({ type: "start" })).toMatchObject({ type: "countdown" })
})

it("handles a join before a ping that directly follows it", async () => {
  const { code } = await hostRoom()
  const client = await connectClient()
  client.socket.send(JSON.stringify({ ...JOIN, code }))

  expect(await client.sendRequest(PING)).toMatchObject({ type: "joined" })
})

it("admits a full room from one address at once, after five typos each", async () => {
  const { code, wrongCode } = await hostRoom()
  const clients = await Promise.all(range(59).map(() => sendWrongCodes(wrongCode, 5)))

  const replies = await Promise.all(clients.map((client) => client.sendRequest({ ...JOIN, code })))

  expect(replies.filter(({ type }) => type === "joined")).toHaveLength(59)
})

it("refuses the 11th wrong code of one socket", async () => {
  const { wrongCode } = await hostRoom()
  const client = await sendWrongCodes(wrongCode, 10)

  const reply = await client.sendRequest({ ...JOIN, code: wrongCode })

  expect(reply).toEqual({ type: "error", errorCode: "rate_limited" })
})

describe("after 310 wrong codes from one address, each socket with its own X-Forwarded-For", () => {
  async function exhaustGuesses() {
    const room = await hostRoom()
    await Promise.all(
      range(31).map((index) =>
        sendWrongCodes(room.wrongCode, 10, { "x-forwarded-for": `192.0.2.${index}` })
      )
    )
    return { ...room, client: await connectClient() }
  }

  it("refuses a correct code too", async () => {
    const { client, code } = await exhaustGuesses()

    expect(await client.sendRequest({ ...JOIN, code })).toMatchObject({ errorCode: "rate_limited" })
  })

  it("still accepts a rejoin", async () => {
    const { client, code, resumeToken } = await exhaustGuesses()

    expect(await client.sendRequest({ ...JOIN, code, resumeToken })).toMatchObject({
      role: "leader",
    })
  })
})

it("logs a room without its nicknames, parts or addresses", async () => {
  const { leader } = await hostRoom()
  await leader.sendRequest({ type: "leave" })

  expect(logLines.map((line) => JSON.parse(line).msg)).toEqual(["room opened", "room closed"])
  expect(logLines.join()).not.toMatch(/Anastasia|Piano|127\.0\.0\.1/)
})
