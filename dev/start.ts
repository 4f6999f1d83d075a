import { concurrently } from "concurrently"
import { retry } from "es-toolkit/function"

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8090"
const METRO_PORT = process.env.RCT_METRO_PORT ?? "8081"
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`
const POLL_INTERVAL_MS = 500
const BUNDLE_PATH_PATTERN = /src="([^"]+\.bundle[^"]*)"/

/** Expo then needs no network or account, and starts neither Bonjour nor standalone DevTools. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" }

const PROCESSES = [
  {
    name: "preview",
    command: `expo start --port ${PREVIEW_PORT} dev/preview`,
    env: EXPO_ENVIRONMENT,
  },
  { name: "phone", command: `expo start --dev-client --port ${METRO_PORT}`, env: EXPO_ENVIRONMENT },
  // Like Metro, it listens on every interface, so that a phone on the same network reaches it.
  {
    name: "server",
    command: "node --import tsx server/main.ts",
    env: { HOST: process.env.HOST ?? "0.0.0.0" },
  },
]

/** Requests the page's bundle, which makes Metro compile it before a browser asks. */
async function compilePreview(): Promise<void> {
  const page = await fetch(PREVIEW_URL)
  const bundlePath = BUNDLE_PATH_PATTERN.exec(await page.text())?.[1] ?? ""
  const bundle = await fetch(PREVIEW_URL + bundlePath)
  await bundle.arrayBuffer()
}

async function printAddressWhenReady(): Promise<void> {
  console.log("Compiling the preview. The first start can take two minutes.")
  await retry(compilePreview, { delay: POLL_INTERVAL_MS })
  console.log(`\nSordino is running. Open ${PREVIEW_URL}\n`)
}

concurrently(PROCESSES, { prefixColors: "auto", killOthersOn: ["failure", "success"] }).result.then(
  () => process.exit(0),
  () => process.exit(1)
)
void printAddressWhenReady()
