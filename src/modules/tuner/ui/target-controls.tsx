import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon"
import StopIcon from "@hugeicons/core-free-icons/StopIcon"
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import VolumeHighIcon from "@hugeicons/core-free-icons/VolumeHighIcon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { DirectionalView } from "@/components/ui/directional-view"
import { Icon } from "@/components/ui/icon"
import { Touchable } from "@/components/ui/touchable"
import { usePlaybackFailureNotice } from "@/components/ui/use-playback-failure-notice"
import { formatNoteWithOctave } from "@/localization/note-names"
import type { Pitch } from "@/music/notation/pitch"

import { useTuner, useTunerSettings } from "../store"
import { getIntonation, getReferenceTarget } from "../target"
import { parsePitchName } from "../tunings"
import { Chip } from "./chip"
import { PitchName } from "./pitch-name"

const BADGE_CLASS_NAME =
  "absolute -end-1.5 size-[22px] items-center justify-center rounded-full border-2 border-background"

/** Turning it off locks the string that is sounding, or else the first. */
export function AutoSwitch(): ReactNode {
  const { t } = useTranslation()
  const isAuto = useTuner((state) => state.lockedStringIndex === undefined)
  const stringIndex = useTuner((state) => state.measurement?.target.stringIndex ?? 0)
  const lockString = useTuner((state) => state.lockString)
  return (
    <Chip
      role="switch"
      label={t("tuner.auto")}
      icon={isAuto ? Tick02Icon : undefined}
      isChecked={isAuto}
      onPress={() => lockString(isAuto ? stringIndex : undefined)}
    />
  )
}

export function ToneSwitch(): ReactNode {
  const { t } = useTranslation()
  const [settings] = useTunerSettings()
  const lockedStringIndex = useTuner((state) => state.lockedStringIndex)
  const toneStatus = useTuner((state) => state.toneStatus)
  const startTone = useTuner((state) => state.startTone)
  const stopTone = useTuner((state) => state.stopTone)
  const note = formatNoteWithOctave(
    getReferenceTarget(settings, lockedStringIndex).displayedPitch,
    t
  )
  const isPlaying = toneStatus === "playing"

  usePlaybackFailureNotice(toneStatus === "failed" ? "output_unavailable" : undefined)

  return (
    <Chip
      role="switch"
      aria-label={t("tuner.playTone", { note })}
      label={note}
      icon={isPlaying ? StopIcon : VolumeHighIcon}
      isChecked={isPlaying}
      onPress={isPlaying ? stopTone : startTone}
    />
  )
}

export function StringButtons({ pitchNames }: { pitchNames: readonly string[] }): ReactNode {
  return (
    <DirectionalView
      direction="ltr"
      className={cn("flex-row justify-center", pitchNames.length > 5 ? "gap-1" : "gap-3")}
    >
      {pitchNames.map(parsePitchName).map((pitch, stringIndex) => (
        <StringButton key={stringIndex} pitch={pitch} stringIndex={stringIndex} />
      ))}
    </DirectionalView>
  )
}

function StringButton({ pitch, stringIndex }: { pitch: Pitch; stringIndex: number }): ReactNode {
  const { t } = useTranslation()
  const isLocked = useTuner((state) => state.lockedStringIndex === stringIndex)
  const isTuned = useTuner((state) => state.tunedStrings[stringIndex] === true)
  const lockString = useTuner((state) => state.lockString)
  const intonation = useTuner(({ measurement }) =>
    measurement?.target.stringIndex === stringIndex ? getIntonation(measurement.cents) : undefined
  )
  return (
    <Touchable
      role="switch"
      aria-label={t(isTuned ? "tuner.tunedString" : "tuner.string", {
        note: formatNoteWithOctave(pitch, t),
      })}
      aria-checked={isLocked}
      onPress={() => lockString(isLocked ? undefined : stringIndex)}
      className={cn(
        "aspect-square max-w-[60px] flex-1 items-center justify-center rounded-full border-2 border-default bg-default",
        isTuned && "border-success",
        isLocked && "border-link",
        intonation && "border-foreground bg-foreground",
        intonation === "inTune" && "border-success bg-success"
      )}
    >
      <PitchName
        pitch={pitch}
        fontSize={21}
        suffixFontSize={13}
        className={cn(intonation && "text-background")}
      />
      {isTuned && (
        <View className={cn(BADGE_CLASS_NAME, "-top-1.5 bg-success")}>
          <Icon icon={Tick02Icon} size={14} color="background" />
        </View>
      )}
      {isLocked && (
        <View className={cn(BADGE_CLASS_NAME, "-bottom-1.5 bg-accent")}>
          <Icon icon={SquareLock02Icon} size={12} color="accent-foreground" />
        </View>
      )}
    </Touchable>
  )
}
