import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon"
import FileMusicIcon from "@hugeicons/core-free-icons/FileMusicIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { TabHeader } from "@/components/ui/header"
import { LoadingState } from "@/components/ui/loading-state"
import { ReadErrorState } from "@/components/ui/read-error-state"
import { Screen } from "@/components/ui/screen"

import { useScores } from "../queries"
import { useImportActions } from "../use-import-actions"
import { AddScoreButton } from "./add-score-button"
import { ScoreList } from "./score-list"

function EmptyLibraryState(): ReactNode {
  const { t } = useTranslation()
  const { importFiles, importSamples } = useImportActions()
  return (
    <EmptyState
      icon={FileMusicIcon}
      title={t("scores.empty.title")}
      message={t("scores.empty.message")}
    >
      <Button label={t("scores.import")} icon={FileImportIcon} onPress={importFiles} />
      <Button label={t("scores.trySample")} variant="link" onPress={importSamples} />
    </EmptyState>
  )
}

export function ScoresScreen(): ReactNode {
  const { t } = useTranslation()
  const { data: scores = [], status, refetch } = useScores()
  const hasScores = scores.length > 0
  return (
    <Screen>
      <TabHeader title={t("tabs.scores")} actions={hasScores && <AddScoreButton />} />
      {status === "pending" && <LoadingState />}
      {status === "error" && <ReadErrorState onRetry={() => void refetch()} />}
      {status === "success" && (hasScores ? <ScoreList scores={scores} /> : <EmptyLibraryState />)}
    </Screen>
  )
}
