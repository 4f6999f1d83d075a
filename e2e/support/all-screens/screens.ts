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

function pressControl(...parameters: Parameters<Driver["press"]>): Step {
  return (driver) => driver.press(...parameters)
}

function waitForText(key: string): Step {
  return (driver) => driver.waitForText(key)
}

function defineScreen(name: string, ...steps: Step[]): ScreenDefinition {
  return { name, steps }
}

const closeSheet = pressControl("common.close")

export const SCREENS = [
  defineScreen("practice", waitForText("focusSetup.banner.title")),
  defineScreen("log", pressControl("tabs.log", "tab"), waitForText("log.today")),
  defineScreen("metronome", pressControl("tabs.metronome", "tab"), waitForText("metronome.tap")),
  defineScreen("tuner", pressControl("tabs.tuner", "tab"), waitForText("tuner.status.flat")),
  defineScreen("tuner-instruments", pressControl("tuner.chromatic")),
  defineScreen(
    "tuner-strings",
    pressControl("instruments.violin", "radio"),
    waitForText("tuner.auto")
  ),
  defineScreen(
    "microphone-denied",
    (driver) => driver.setSwitches({ microphone: "denied" }),
    waitForText("microphone.denied.title")
  ),
  defineScreen(
    "practice-running",
    (driver) => driver.setSwitches({ microphone: "granted" }),
    pressControl("tabs.practice", "tab"),
    pressControl("common.start"),
    waitForText("common.stop")
  ),
  defineScreen("scores", pressControl("tabs.scores", "tab")),
  defineScreen("scores-menu", pressControl("scores.options")),
  defineScreen(
    "scores-delete",
    pressControl("common.delete"),
    waitForText("scores.delete.message")
  ),
  defineScreen(
    "import-samples",
    pressControl("common.cancel"),
    pressControl("scores.add"),
    pressControl("scores.trySample"),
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
  defineScreen("score-menu", pressControl("scoreDetail.menu")),
  defineScreen("past-results", pressControl("scoreDetail.pastResults"), ({ page }) =>
    page.waitForURL(/results$/)
  ),
  defineScreen("fingering", openLink("/score/[scoreId]/fingering"), pressControl("common.next")),
  defineScreen("fingering-guitar", pressControl("instruments.guitar", "tab")),
  defineScreen("game", openLink("/score/[scoreId]/game"), waitForText("game.accuracy")),
  defineScreen("game-staff", pressControl("game.modes.staff", "tab")),
  defineScreen("game-paused", pressControl("common.pause"), waitForText("game.quit")),
  defineScreen(
    "result",
    pressControl("game.quit"),
    openLink("/result/result-1"),
    waitForText("result.playAgain")
  ),
  defineScreen("share-classic", pressControl("result.shareCard"), waitForText("share.showDate")),
  defineScreen("share-colorful", pressControl("share.styles.colorful", "tab")),
  defineScreen("settings", openLink("/settings"), waitForText("settings.about")),
  defineScreen("settings-default-timer", pressControl("settings.defaultTimer")),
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
    defineScreen(`focus-setup-${stepNumber}`, pressControl("common.next"))
  ),
  defineScreen(
    "ensemble-join",
    openLink("/score/[scoreId]/ensemble"),
    pressControl("ensemble.join", "tab")
  ),
  defineScreen("ensemble-host", pressControl("ensemble.host", "tab"), (driver) =>
    driver.fillField("ensemble.nickname", "Maestro")
  ),
  defineScreen(
    "ensemble-lobby",
    pressControl("ensemble.openRoom"),
    waitForText("ensemble.codeHint"),
    (driver) => driver.runAction("ensembleMembers")
  ),
  defineScreen("ensemble-score", pressControl("ensemble.startOptions")),
]
