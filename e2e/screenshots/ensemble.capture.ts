import type { Page } from "@playwright/test"

import { captureScreen } from "../support/capture-screen"
import { pressButtons } from "../support/controls"
import { fillJoinForm, hostRoom, importEnsembleScore, joinByCode, test } from "../support/ensemble"
import { runAction, setSwitches } from "../support/preview"
import { VIEWPORTS } from "../support/viewports"

async function captureState(page: Page, text: string, name: string) {
  await page.getByText(text).first().waitFor()
  await captureScreen(page, `ensemble-${name}`)
}

test("ensemble leader", async ({ server, page }) => {
  await page.goto(await importEnsembleScore(page, server.url))
  await pressButtons(page, "Open a room")
  await captureState(page, "Enter a nickname", "host")
  await hostRoom(page, "Conductor")
  await runAction(page, "ensembleMembers")
  await captureState(page, "4 of 60", "lobby")
  await pressButtons(page, "Close")
  await captureState(page, "Close the room?", "exit")
  await pressButtons(page, "Cancel")
  await pressButtons(page, "Tempo and starting bar")
  await pressButtons(page, "Bar 5")
  await captureState(page, "Tap a bar", "start-options")
  await pressButtons(page, "Start at 56 BPM")
  await captureState(page, "From bar 5", "countdown")
  await page.getByRole("timer").waitFor({ state: "hidden" })
  await captureState(page, "From bar 5", "playing")
  await pressButtons(page, "Stop")
  await page.setViewportSize(VIEWPORTS.small)
  await captureState(page, "Tap a bar", "small")
  await page.setViewportSize(VIEWPORTS.landscape)
  await captureState(page, "Tap a bar", "landscape")
})

test("ensemble member", async ({ server, page }) => {
  let isOnline = true
  await page.routeWebSocket(server.url, (client) => {
    client.connectToServer().onMessage((frame) => isOnline && client.send(frame))
  })
  await page.goto(await importEnsembleScore(page, server.url))
  await fillJoinForm(page, "Second desk")
  await page.getByLabel("Room code").fill("4827")
  await captureState(page, "Room code", "join")
  await joinByCode(page, "482719")
  await captureState(page, "No room has this code", "unknown-code")
  await pressButtons(page, "Scan QR code")
  await captureState(page, "Point the camera", "scanner")
  await setSwitches(page, { camera: "denied" })
  await captureState(page, "Camera access is off", "camera-denied")
  await pressButtons(page, "Type the code")
  await joinByCode(page, String(await runAction(page, "ensembleHost")).replace(/\D/g, ""))
  await captureState(page, "Waiting for leader", "waiting")
  await runAction(page, "ensembleRun", "99")
  await captureState(page, "Your score is shorter", "short-copy")
  await runAction(page, "ensembleRun")
  await captureState(page, "Waiting for leader", "stopped")
  await runAction(page, "ensembleRun", "24")
  await page.getByRole("timer").waitFor()
  isOnline = false
  await captureState(page, "Connection lost", "connection-lost")
  isOnline = true
  await page.getByText("Connection lost").waitFor({ state: "hidden" })
  await runAction(page, "ensembleHost")
  await captureState(page, "Room closed", "closed")
})

test("ensemble refusals", async ({ server, page }) => {
  const errorCodes = ["room_full", "rate_limited"]
  await page.routeWebSocket(server.url, (client) => {
    const errorCode = errorCodes.shift()
    if (errorCode) client.onMessage(() => client.send(JSON.stringify({ type: "error", errorCode })))
  })
  await page.goto(await importEnsembleScore(page, server.url))
  await fillJoinForm(page, "Second desk")
  await joinByCode(page, "482719")
  await captureState(page, "Room full", "full")
  await pressButtons(page, "Retry")
  await captureState(page, "The server is busy", "busy")
  await pressButtons(page, "Retry")
  await captureState(page, "Could not connect", "timeout")
  await setSwitches(page, { ensembleUrl: "" })
  await captureState(page, "Ensemble is not available", "unavailable")
})
