import { LegendList } from "@legendapp/list/react-native"
import { intersection, xor } from "es-toolkit/array"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { ScreenFooter } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useGoBack } from "@/components/ui/use-go-back"
import { SelectionHeader } from "@/modules/scores/ui/parts/selection-header"
import { ScoreRow } from "@/modules/scores/ui/score-row"
import type { FoundScore } from "@/music/musicxml/find-scores"

import type { ScanResult } from "../scan-files"
import { FailureRow } from "./failure-row"
import { FoundScoreRow } from "./found-score-row"

function Section({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null
  return (
    <View className="pb-2">
      <Text role="heading" variant="section" className="px-5 pt-5 pb-2">
        {title}
      </Text>
      {children}
    </View>
  )
}

function OtherFiles({ scanResult }: { scanResult: ScanResult }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Section title={t("import.existing.title")}>
        {scanResult.existingScores.map((score) => (
          <ScoreRow key={score.id} score={score} className="px-5" />
        ))}
      </Section>
      <Section title={t("import.failedFiles")}>
        {scanResult.failures.map((failure, failureIndex) => (
          <FailureRow key={failureIndex} failure={failure} />
        ))}
      </Section>
    </>
  )
}

const ESTIMATED_ROW_HEIGHT = 76

interface ScoreChooserProps {
  scanResult: ScanResult
  /** Receives the checked scores in list order. */
  onChoose: (foundScores: FoundScore[]) => void
}

/** Lists what a zip or a batch of files holds, for the user to pick the scores to import. */
export function ScoreChooser({ scanResult, onChoose }: ScoreChooserProps): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack("/scores")
  const { newScores } = scanResult
  const hasNewScores = newScores.length > 0
  const [checkedScores, setCheckedScores] = useState(newScores.length === 1 ? newScores : [])

  const header = (
    <View className="px-4">
      <SelectionHeader
        title={t("import.scoresToImport")}
        isAllSelected={checkedScores.length === newScores.length}
        onChangeAll={(isSelected) => setCheckedScores(isSelected ? newScores : [])}
      />
    </View>
  )

  return (
    <>
      <View className="w-full max-w-[640px] flex-1 self-center">
        <LegendList
          data={newScores}
          extraData={checkedScores}
          keyExtractor={(_, index) => String(index)}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          recycleItems
          style={{ flex: 1 }}
          ListHeaderComponent={hasNewScores ? header : null}
          ListFooterComponent={<OtherFiles scanResult={scanResult} />}
          renderItem={({ item }) => (
            <FoundScoreRow
              foundScore={item}
              isChecked={checkedScores.includes(item)}
              onToggle={() => setCheckedScores((scores) => xor(scores, [item]))}
            />
          )}
        />
      </View>
      <ScreenFooter>
        {hasNewScores ? (
          <Button
            label={t("common.next")}
            isDisabled={checkedScores.length === 0}
            onPress={() => onChoose(intersection(newScores, checkedScores))}
            className="flex-1"
          />
        ) : (
          <Button label={t("common.done")} onPress={goBack} className="flex-1" />
        )}
      </ScreenFooter>
    </>
  )
}
