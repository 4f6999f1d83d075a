import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon"
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon"
import PauseIcon from "@hugeicons/core-free-icons/PauseIcon"
import PlayIcon from "@hugeicons/core-free-icons/PlayIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"
import { cn } from "tailwind-variants"

import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"

import type { NoteCursor } from "../use-note-cursor"

const MIN_WINDOW_WIDTH_FOR_ICONS = 360

interface StepButtonProps {
  direction: "previous" | "next"
  isDisabled: boolean
  onPress: () => void
}

function StepButton({ direction, isDisabled, onPress }: StepButtonProps): ReactNode {
  const { t } = useTranslation()
  const label = t(`common.${direction}`)
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICONS
  const isNext = direction === "next"
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      className={cn(
        "min-h-[54px] flex-1 items-center justify-center gap-1 rounded-full bg-default px-2",
        isNext ? "flex-row-reverse" : "flex-row"
      )}
    >
      {hasIcon && (
        <Icon icon={isNext ? ArrowRight01Icon : ArrowLeft01Icon} size={18} isDirectional />
      )}
      <Text
        variant="strong"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  )
}

interface NoteTransportProps {
  cursor: NoteCursor
  eventCount: number
}

export function NoteTransport({ cursor, eventCount }: NoteTransportProps): ReactNode {
  const { t } = useTranslation()
  const { eventIndex, isPlaying, selectEvent, togglePlayback } = cursor
  return (
    <>
      <StepButton
        direction="previous"
        isDisabled={eventIndex === 0}
        onPress={() => selectEvent(eventIndex - 1)}
      />
      <IconButton
        icon={isPlaying ? PauseIcon : PlayIcon}
        label={t(isPlaying ? "common.pause" : "fingering.play")}
        variant="primary"
        size={54}
        isIconFilled
        onPress={togglePlayback}
      />
      <StepButton
        direction="next"
        isDisabled={eventIndex === eventCount - 1}
        onPress={() => selectEvent(eventIndex + 1)}
      />
    </>
  )
}
