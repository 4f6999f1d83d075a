import { spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"

import { z } from "zod"

const START_TIMEOUT_MS = 30_000
const listeningLogSchema = z.object({ port: z.int() })

export interface ServerProcess {
  url: string
  /** Sends SIGTERM and resolves with the exit code. */
  stop: () => Promise<number | null>
}

/** Starts the ensemble server in its own process, on a free loopback port. */
export async function startServerProcess(): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  })
  const exitCode = new Promise<number | null>((resolve) => child.on("exit", resolve))
  const [firstLine] = await once(createInterface(child.stdout), "line", {
    signal: AbortSignal.timeout(START_TIMEOUT_MS),
  })
  const { port } = listeningLogSchema.parse(JSON.parse(firstLine))
  return {
    url: `ws://127.0.0.1:${port}`,
    stop: () => {
      child.kill("SIGTERM")
      return exitCode
    },
  }
}
