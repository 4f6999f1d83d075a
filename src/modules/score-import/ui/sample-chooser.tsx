import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/icon"
import { ScreenContent } from "@/components/ui/screen"
import { Touchable } from "@/components/ui/touchable"
import type { FoundScore } from "@/music/musicxml/find-scores"

import type { ScanResult } from "../scan-files"
import { ChooserSection, OtherFiles } from "./chooser-sections"
import { FoundScoreSummary } from "./found-score-summary"

interface SampleChooserProps {
  scanResult: ScanResult
  onChoose: (foundScores: FoundScore[]) => void
}

/** Lists the sample scores. One tap chooses one. */
export function SampleChooser({ scanResult, onChoose }: SampleChooserProps): ReactNode {
  const { t } = useTranslation()
  return (
    <ScreenContent hasBottomInset className="gap-0 px-0 pt-0">
      <ChooserSection title={t("scores.trySample")}>
        {scanResult.newScores.map((sample) => (
          <Touchable
            key={sample.header.title}
            onPress={() => onChoose([sample])}
            className="flex-row items-center gap-3 px-5 py-2"
          >
            <FoundScoreSummary foundScore={sample} detail={sample.header.composer} />
            <Icon icon={ArrowRight01Icon} size={20} color="muted" isDirectional />
          </Touchable>
        ))}
      </ChooserSection>
      <OtherFiles scanResult={scanResult} />
    </ScreenContent>
  )
}
