import { useLocalSearchParams } from "expo-router"
import { type ReactNode, useEffect, useEffectEvent, useState } from "react"

import { DoubleTapGuard } from "@/components/ui/double-tap-guard"
import { Screen } from "@/components/ui/screen"
import { useGoBack } from "@/components/ui/use-go-back"
import { SAMPLE_SCORES_URL } from "@/modules/scores/import-sources"
import { useLongTask } from "@/modules/scores/use-long-task"
import type { FoundScore } from "@/music/musicxml/find-scores"
import { useServices } from "@/services/context"

import { openFiles } from "../open-files"
import { scanFiles, type ScanResult } from "../scan-files"
import { ExistingScoreState } from "./existing-score-state"
import { FailureState } from "./failure-state"
import { ImportHeader } from "./import-header"
import { ImportQueue } from "./import-queue"
import { SampleChooser } from "./sample-chooser"
import { ScanProgress } from "./scan-progress"
import { ScoreChooser } from "./score-chooser"

const FAILED_SCAN: ScanResult = {
  newScores: [],
  existingScores: [],
  failures: [{ code: "unreadable_file" }],
}

function countFiles({ newScores, existingScores, failures }: ScanResult): number {
  return newScores.length + existingScores.length + failures.length
}

interface ScanOutcomeProps {
  url: string
  scanResult: ScanResult
  onChoose: (foundScores: FoundScore[]) => void
}

function ScanOutcome({ url, scanResult, onChoose }: ScanOutcomeProps): ReactNode {
  const { existingScores, failures } = scanResult
  const Chooser = url === SAMPLE_SCORES_URL ? SampleChooser : ScoreChooser
  if (countFiles(scanResult) > 1) return <Chooser scanResult={scanResult} onChoose={onChoose} />
  if (existingScores.length > 0) return <ExistingScoreState score={existingScores[0]} />
  return failures.length > 0 && <FailureState failure={failures[0]} />
}

function ImportFlow({ url }: { url: string }): ReactNode {
  const services = useServices()
  const goBack = useGoBack("/scores")
  const scanTask = useLongTask<ScanResult>()
  const [chosenScores, setChosenScores] = useState<FoundScore[]>()

  const startScan = useEffectEvent(() =>
    scanTask.start(
      async (options) => scanFiles(services, await openFiles(services, url), options),
      {
        // Android repeats a share's URL after a reload, when its files have been delivered already.
        onSuccess: (result) => {
          if (countFiles(result) === 0) goBack()
        },
      }
    )
  )
  useEffect(() => startScan(), [])

  const scanResult = scanTask.error === null ? scanTask.result : FAILED_SCAN
  const isSingleNewScore = scanResult?.newScores.length === 1 && countFiles(scanResult) === 1
  const queuedScores = isSingleNewScore ? scanResult.newScores : chosenScores

  return (
    <DoubleTapGuard contentKey={chosenScores !== undefined} className="flex-1">
      {queuedScores === undefined ? (
        <>
          <ImportHeader />
          {scanResult === undefined ? (
            <ScanProgress progress={scanTask.progress} />
          ) : (
            <ScanOutcome url={url} scanResult={scanResult} onChoose={setChosenScores} />
          )}
        </>
      ) : (
        <ImportQueue foundScores={queuedScores} />
      )}
    </DoubleTapGuard>
  )
}

/** Imports the files that the `url` route parameter names. A new `url` starts a new import. */
export function ImportScreen(): ReactNode {
  const { url = "" } = useLocalSearchParams<{ url?: string }>()
  return (
    <Screen>
      <ImportFlow key={url} url={url} />
    </Screen>
  )
}
