import GuitarIcon from "@hugeicons/core-free-icons/GuitarIcon"
import PlayIcon from "@hugeicons/core-free-icons/PlayIcon"
import UserGroupIcon from "@hugeicons/core-free-icons/UserGroupIcon"
import VolumeHighIcon from "@hugeicons/core-free-icons/VolumeHighIcon"
import { router } from "expo-router"
import type { TFunction } from "i18next"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import { cn } from "tailwind-variants"

import { Button } from "@/components/ui/button"
import { Icon, type IconData } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import type { ScoreMeasure } from "@/music/notation/notation"

import { getGameHref } from "../game-route"
import { getPlayedMeasureNumbers, type MeasureSelection } from "../selection"

interface Action {
  icon: IconData
  label: string
  onPress: () => void
}

interface ScoreActionsProps {
  scoreId: string
  measures: readonly ScoreMeasure[]
  selection: MeasureSelection
  /** Omits the captions, for the header in landscape. */
  isCompact: boolean
  onListen: () => void
}

/** Returns undefined for a whole run, which is the only kind that is scored. */
function getPracticeLabel(
  { selection, measures }: ScoreActionsProps,
  t: TFunction
): string | undefined {
  const numbers = getPlayedMeasureNumbers(selection, measures)
  const isWholeRun = selection.startMeasureIndex === 0 && selection.endMeasureIndex === undefined
  if (numbers === undefined || isWholeRun) return undefined
  const isSingleMeasure = numbers.first === numbers.last
  return t(isSingleMeasure ? "scoreDetail.practiseBar" : "scoreDetail.practiseBars", numbers)
}

function CaptionedAction({ icon, label, onPress }: Action): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-[54px] min-w-11 shrink grow items-center gap-1 pt-1.5"
    >
      <Icon icon={icon} size={24} />
      <Text
        variant="label"
        maxFontSizeMultiplier={1.3}
        className="text-center text-[11px] leading-[16px] min-[360px]:text-[12px]"
      >
        {label}
      </Text>
    </Touchable>
  )
}

export function ScoreActions(props: ScoreActionsProps): ReactNode {
  const { t } = useTranslation()
  const { scoreId, selection, isCompact, onListen } = props
  const actions: Action[] = [
    { icon: VolumeHighIcon, label: t("scoreDetail.listenOnce"), onPress: startListening },
    {
      icon: GuitarIcon,
      label: t("scoreDetail.fingering"),
      onPress: () => router.navigate(`/score/${scoreId}/fingering`),
    },
    {
      icon: UserGroupIcon,
      label: t("scoreDetail.ensemble"),
      onPress: () => router.navigate(`/score/${scoreId}/ensemble`),
    },
  ]
  const ActionButton = isCompact ? IconButton : CaptionedAction
  const practiceLabel = getPracticeLabel(props, t)

  function startListening(): void {
    Keyboard.dismiss()
    onListen()
  }

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 min-[360px]:gap-x-3">
      <View className={cn("max-w-full flex-row", isCompact ? "gap-1" : "grow gap-1.5")}>
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
      </View>
      <Button
        label={practiceLabel ?? t("scoreDetail.play")}
        icon={practiceLabel === undefined ? PlayIcon : undefined}
        isIconFilled
        onPress={() => router.navigate(getGameHref(scoreId, selection))}
        className={
          isCompact
            ? "min-h-11 max-w-[220px]"
            : cn("grow-2 gap-1 px-2.5 py-1 min-[360px]:gap-2", practiceLabel && "basis-[112px]")
        }
      />
    </View>
  )
}
