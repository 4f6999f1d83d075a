import Search01Icon from "@hugeicons/core-free-icons/Search01Icon"
import { LegendList, type LegendListRef } from "@legendapp/list/react-native"
import { type ReactNode, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable"

import { EmptyState } from "@/components/ui/empty-state"
import { SearchField } from "@/components/ui/search-field"

import type { Score } from "../score"
import { searchScores } from "../score-list"
import { DeleteScoreDialog } from "./delete-score-dialog"
import { ScoreMenu } from "./score-menu"
import { SwipeableScoreRow } from "./swipeable-score-row"

const ESTIMATED_ROW_HEIGHT = 76

/** `score` stays set after its overlay closes, so that the overlay can animate out. */
interface OverlayState {
  score: Score
  openOverlay?: "menu" | "delete"
}

export function ScoreList({ scores }: { scores: Score[] }): ReactNode {
  const { t } = useTranslation()
  const listRef = useRef<LegendListRef>(null)
  const swipedRowRef = useRef<{ scoreId: string; row: SwipeableMethods | null }>(null)
  const [searchText, setSearchText] = useState("")
  const [{ score, openOverlay }, setOverlayState] = useState<OverlayState>({ score: scores[0] })
  const matchingScores = searchScores(scores, searchText, t)
  const closeOverlay = (): void => setOverlayState({ score })

  function changeSearchText(text: string): void {
    setSearchText(text)
    void listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }

  function replaceSwipedRow(scoreId: string, row: SwipeableMethods | null): void {
    if (swipedRowRef.current?.scoreId !== scoreId) swipedRowRef.current?.row?.close()
    swipedRowRef.current = { scoreId, row }
  }

  return (
    <View className="w-full max-w-[640px] flex-1 self-center">
      <View className="px-4 pt-2 pb-3">
        <SearchField
          label={t("scores.search")}
          clearLabel={t("scores.clearSearch")}
          value={searchText}
          onChange={changeSearchText}
        />
      </View>
      {matchingScores.length === 0 ? (
        // The limited height keeps the message above the keyboard.
        <View className="max-h-[300px] flex-1">
          <EmptyState
            icon={Search01Icon}
            title={t("scores.noMatch.title")}
            message={t("scores.noMatch.message")}
          />
        </View>
      ) : (
        <LegendList
          ref={listRef}
          data={matchingScores}
          keyExtractor={({ id }) => id}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          recycleItems={false}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          renderItem={({ item }) => (
            <SwipeableScoreRow
              score={item}
              onSwipeStart={(row) => replaceSwipedRow(item.id, row)}
              onOpenMenu={() => setOverlayState({ score: item, openOverlay: "menu" })}
              onRequestDelete={() => setOverlayState({ score: item, openOverlay: "delete" })}
            />
          )}
        />
      )}
      <ScoreMenu score={score} isOpen={openOverlay === "menu"} onClose={closeOverlay} />
      <DeleteScoreDialog score={score} isOpen={openOverlay === "delete"} onClose={closeOverlay} />
    </View>
  )
}
