import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon"
import MoreVerticalIcon from "@hugeicons/core-free-icons/MoreVerticalIcon"
import { type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { useServices } from "@/services/context"

import type { Score } from "../score"
import { ScoreRow } from "./score-row"

interface SwipeableScoreRowProps {
  score: Score
  onSwipeStart: (row: SwipeableMethods | null) => void
  onOpenMenu: () => void
  onRequestDelete: () => void
}

/** A list row whose end reveals Delete on a swipe. Its menu button offers the same without one. */
export function SwipeableScoreRow({
  score,
  onSwipeStart,
  onOpenMenu,
  onRequestDelete,
}: SwipeableScoreRowProps): ReactNode {
  const { t } = useTranslation()
  const isRtl = useServices().layoutDirection.isRtl()
  const swipeableRef = useRef<SwipeableMethods>(null)

  function requestDelete(): void {
    swipeableRef.current?.close()
    onRequestDelete()
  }

  // The action stays mounted behind a closed row, so it is hidden from screen readers.
  const renderDeleteAction = (): ReactNode => (
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={requestDelete}
      className="min-w-[88px] items-center justify-center gap-1 bg-danger-fill px-3"
    >
      <Icon icon={Delete02Icon} color="accent-foreground" />
      <Text variant="label" className="text-[13px] text-accent-foreground">
        {t("common.delete")}
      </Text>
    </Touchable>
  )

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipeStart(swipeableRef.current)}
      renderLeftActions={isRtl ? renderDeleteAction : undefined}
      renderRightActions={isRtl ? undefined : renderDeleteAction}
    >
      <View className="flex-row items-center bg-background pe-1.5">
        <ScoreRow score={score} onLongPress={onOpenMenu} className="flex-1 pe-0" />
        <Touchable
          aria-label={t("scores.options", { title: score.title })}
          onPress={onOpenMenu}
          className="size-11 items-center justify-center"
        >
          <Icon icon={MoreVerticalIcon} color="muted" fillOpacity={1} />
        </Touchable>
      </View>
    </Swipeable>
  )
}
