import { LegendList } from "@legendapp/list/react-native"
import { intersection, xor } from "es-toolkit/array"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { CheckboxRow } from "@/components/ui/checkbox-row"
import { ScreenFooter } from "@/components/ui/screen"
import { useGoBack } from "@/components/ui/use-go-back"
import { SelectionHeader } from "@/modules/scores/ui/parts/selection-header"
import type { FoundScore } from "@/music/musicxml/find-scores"

import type { ScanResult } from "../scan-files"
import { OtherFiles } from "./chooser-sections"
import { FoundScoreSummary } from "./found-score-summary"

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
            <CheckboxRow
              isChecked={checkedScores.includes(item)}
              onChange={() => setCheckedScores((scores) => xor(scores, [item]))}
              className="px-5"
            >
              <FoundScoreSummary foundScore={item} detail={item.fileName} />
            </CheckboxRow>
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
