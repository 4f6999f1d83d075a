import { attemptAsync } from "es-toolkit/util"
import { nanoid } from "nanoid/non-secure"
import { createStore } from "zustand/vanilla"

import { getLocalDate } from "@/modules/practice-log/local-date"
import type { GameResult } from "@/modules/results/game-result"
import { saveResult } from "@/modules/results/repository"
import type { MeasureSelection } from "@/modules/score-detail/selection"
import { getSettingsStore } from "@/modules/settings/store"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

import type { Run, UnscoredReason } from "./run-state"
import { summarizeRun } from "./run-summary"

/** What the Result screen shows. */
export interface RunOutcome {
  result: GameResult
  /** An unscored outcome is never stored. */
  unscoredReason?: UnscoredReason
  selection?: MeasureSelection
  hasSaveFailed?: boolean
}

interface OutcomeState {
  /** The runs finished since the app started, by result id. */
  outcomes: Partial<Record<string, RunOutcome>>
  /** Publishes the outcome of `run` at once, and stores it if it is scored. Returns its result id. */
  recordRun: (run: Run) => string
  saveOutcome: (result: GameResult) => Promise<void>
}

function createResult(services: Services, { plan, judgments, outputType }: Run): GameResult {
  const { scoreId, partId, title, composer, partName, bpm, isRhythmOnly } = plan.setup
  const playedAt = new Date(services.clock.getEpochMs())
  return {
    id: nanoid(),
    scoreId,
    partId,
    playedAt: playedAt.toISOString(),
    localDate: getLocalDate(playedAt),
    mode: getSettingsStore(services).getState().gameMode,
    headphones: outputType !== "speaker",
    rhythmOnly: isRhythmOnly,
    title,
    composer,
    partName,
    tempoBpm: bpm,
    ...summarizeRun(plan, judgments),
  }
}

export const getOutcomeStore = defineSingleton((services) =>
  createStore<OutcomeState>()((setState, getState) => {
    function publishOutcome(outcome: RunOutcome): void {
      setState(({ outcomes }) => ({ outcomes: { ...outcomes, [outcome.result.id]: outcome } }))
    }

    return {
      outcomes: {},
      recordRun: (run) => {
        const { unscoredReason, plan } = run
        const result = createResult(services, run)
        publishOutcome({ result, unscoredReason, selection: plan.setup.selection })
        if (unscoredReason === undefined) void getState().saveOutcome(result)
        return result.id
      },
      saveOutcome: async (result) => {
        const [error] = await attemptAsync(() => saveResult(services, result))
        publishOutcome({ result, hasSaveFailed: error !== null })
      },
    }
  })
)
