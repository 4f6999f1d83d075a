import { range } from "es-toolkit/math"

import { GUIDE_STEP_COUNT } from "../practice"
import { shareFile } from "../scores"
import type { Driver } from "./driver"

type Step = (driver: Driver, scoreId: string) => Promise<unknown>

export interface ScreenDefinition {
  name: string
  /** Lead from the previous screen in `SCREENS` to this one. */
  steps: Step[]
}

function openLink(path: string): Step {
  return (driver, scoreId) => driver.openLink(path.replace("[scoreId]", scoreId))
}

function press(...parameters: Parameters<Driver["press"]>): Step {
  return (driver) => driver.press(...parameters)
}

function waitForText(key: string): Step {
  return (driver) => driver.waitForText(key)
}

function defineScreen(name: string, ...steps: Step[]): ScreenDefinition {
  return { name, steps }
}

const closeSheet = press("common.close")

export const SCREENS = [
  defineScreen("practice", waitForText("focusSetup.banner.title")),
  defineScreen("log", press("tabs.log", "tab"), waitForText("log.today")),
  defineScreen("metronome", press("tabs.metronome", "tab"), waitForText("metronome.tap")),
  defineScreen("tuner", press("tabs.tuner", "tab"), waitForText("tuner.status.flat")),
  defineScreen("tuner-instruments", press("tuner.chromatic")),
  defineScreen("tuner-strings", press("instruments.violin", "radio"), waitForText("tuner.auto")),
  defineScreen(
    "microphone-denied",
    (driver) => driver.setSwitches({ microphone: "denied" }),
    waitForText("microphone.denied.title")
  ),
  defineScreen(
    "practice-running",
    (driver) => driver.setSwitches({ microphone: "granted" }),
    press("tabs.practice", "tab"),
    press("common.start"),
    waitForText("common.stop")
  ),
  defineScreen("scores", press("tabs.scores", "tab")),
  defineScreen("scores-menu", press("scores.options")),
  defineScreen("scores-delete", press("common.delete"), waitForText("scores.delete.message")),
  defineScreen(
    "import-samples",
    press("common.cancel"),
    press("scores.add"),
    press("scores.trySample"),
    ({ page }) => page.getByText("Amazing Grace").waitFor()
  ),
  defineScreen(
    "import-parts",
    ({ page }) => page.getByText("Amazing Grace").click(),
    waitForText("import.partsHint")
  ),
  defineScreen(
    "import-invalid",
    ({ page }) => shareFile(page, "Sonata.pdf", "%PDF-1.7"),
    waitForText("import.errors.invalid_musicxml.title")
  ),
  defineScreen("score-detail", openLink("/score/[scoreId]"), waitForText("scoreDetail.play")),
  defineScreen("score-menu", press("scoreDetail.menu")),
  defineScreen("past-results", press("scoreDetail.pastResults"), ({ page }) =>
    page.waitForURL(/results$/)
  ),
  defineScreen("fingering", openLink("/score/[scoreId]/fingering"), press("common.next")),
  defineScreen("fingering-guitar", press("instruments.guitar", "tab")),
  defineScreen("game", openLink("/score/[scoreId]/game"), waitForText("game.accuracy")),
  defineScreen("game-staff", press("game.modes.staff", "tab")),
  defineScreen("game-paused", press("common.pause"), waitForText("game.quit")),
  defineScreen(
    "result",
    press("game.quit"),
    openLink("/result/result-1"),
    waitForText("result.playAgain")
  ),
  defineScreen("share-classic", press("result.shareCard"), waitForText("share.showDate")),
  defineScreen("share-colorful", press("share.styles.colorful", "tab")),
  defineScreen("settings", openLink("/settings"), waitForText("settings.about")),
  defineScreen("settings-default-timer", press("settings.defaultTimer")),
  defineScreen(
    "language",
    closeSheet,
    openLink("/settings/language"),
    waitForText("settings.languageNote")
  ),
  defineScreen("privacy", openLink("/settings/privacy"), waitForText("privacy.storage.title")),
  defineScreen("licences", openLink("/settings/licences"), waitForText("settings.licences.sounds")),
  defineScreen(
    "audio-latency",
    openLink("/settings/audio-latency"),
    waitForText("calibration.tap.title")
  ),
  defineScreen(
    "visual-latency",
    openLink("/settings/visual-latency"),
    waitForText("calibration.visual.title")
  ),
  defineScreen("focus-setup-1", openLink("/focus-setup"), waitForText("focusSetup.step")),
  ...range(2, GUIDE_STEP_COUNT + 1).map((stepNumber) =>
    defineScreen(`focus-setup-${stepNumber}`, press("common.next"))
  ),
  defineScreen(
    "ensemble-join",
    openLink("/score/[scoreId]/ensemble"),
    press("ensemble.join", "tab")
  ),
  defineScreen("ensemble-host", press("ensemble.host", "tab"), (driver) =>
    driver.fillField("ensemble.nickname", "Maestro")
  ),
  defineScreen(
    "ensemble-lobby",
    press("ensemble.openRoom"),
    waitForText("ensemble.codeHint"),
    (driver) => driver.runAction("ensembleMembers")
  ),
  defineScreen("ensemble-score", press("ensemble.startOptions")),
]
