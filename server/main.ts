import { pino } from "pino"
import { z } from "zod"

import { startServer } from "./server"

const environmentSchema = z.object({
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  TRUST_PROXY: z.stringbool().default(false),
})

const logger = pino()

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve))
}

async function runServer(): Promise<void> {
  const { HOST: host, PORT: port, TRUST_PROXY } = environmentSchema.parse(process.env)
  const stopSignal = waitForStopSignal()
  const server = await startServer({ host, port, isProxyTrusted: TRUST_PROXY, logger })
  logger.info({ host, port: server.port }, "server listening")

  const signal = await stopSignal
  await server.stop()
  logger.info({ signal }, "server stopped")
}

runServer().catch((error: unknown) => {
  logger.fatal(error, "server failed")
  process.exitCode = 1
})
