import { Fragment, type ReactNode } from "react"

import { StackHeader } from "@/components/ui/header"
import { LoadingState } from "@/components/ui/loading-state"
import { ReadErrorState } from "@/components/ui/read-error-state"
import { Screen } from "@/components/ui/screen"
import { ImportError } from "@/music/musicxml/import-error"

import { getActivePart, getSelectedParts, type Score, type ScorePart } from "../score"
import type { ScoreMusic } from "../score-music"
import { useScoreMusic } from "../use-score-music"
import { DamagedScoreState } from "./damaged-score-state"
import { ScoreRecordGate } from "./score-record-gate"

export interface OpenedScore {
  score: Score
  /** The selected part that the user plays. */
  activePart: ScorePart
  /** Keeps its identity when the tempo, the title, the active part or the like changes. */
  music: ScoreMusic
}

interface ScoreGateProps {
  children: (openedScore: OpenedScore) => ReactNode
}

function MusicGate({ score, children }: ScoreGateProps & { score: Score }): ReactNode {
  const { data: music, error, refetch } = useScoreMusic(score)

  if (music !== undefined) {
    // The key discards screen state that refers to another score, or to a part that is not selected.
    const key = [score.id, ...getSelectedParts(score).map((part) => part.id)].join()
    const activePart = getActivePart(score)
    return <Fragment key={key}>{children({ score, activePart, music })}</Fragment>
  }

  const isDamaged = error instanceof ImportError
  return (
    <Screen>
      <StackHeader title={score.title} />
      {error === null && <LoadingState />}
      {isDamaged && <DamagedScoreState score={score} />}
      {error !== null && !isDamaged && <ReadErrorState onRetry={() => void refetch()} />}
    </Screen>
  )
}

/**
 * Opens the score that the `scoreId` route parameter names. Until it can render `children`, it
 * fills the screen with the loading, deleted or damaged state.
 */
export function ScoreGate({ children }: ScoreGateProps): ReactNode {
  return (
    <ScoreRecordGate>{(score) => <MusicGate score={score}>{children}</MusicGate>}</ScoreRecordGate>
  )
}
