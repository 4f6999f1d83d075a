import ArrowDown02Icon from "@hugeicons/core-free-icons/ArrowDown02Icon"
import ArrowUp02Icon from "@hugeicons/core-free-icons/ArrowUp02Icon"
import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon"
import MusicNote03Icon from "@hugeicons/core-free-icons/MusicNote03Icon"
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon"
import VolumeHighIcon from "@hugeicons/core-free-icons/VolumeHighIcon"
import VolumeLowIcon from "@hugeicons/core-free-icons/VolumeLowIcon"
import { round } from "es-toolkit/math"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "tailwind-variants"
import { useShallow } from "zustand/react/shallow"

import { Icon } from "@/components/ui/icon"
import { StatusPill } from "@/components/ui/status-pill"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/localization/formatters"
import { formatNoteWithOctave } from "@/localization/note-names"
import { convertMidiToFrequency } from "@/music/notation/pitch"

import { useTuner, useTunerSettings } from "../store"
import { getIntonation, getReferenceTarget, type Target } from "../target"
import { formatOffset } from "./format-offset"
import { LINE_HEIGHT_RATIO, PitchName } from "./pitch-name"

const INTONATION_PILLS = {
  flat: { icon: ArrowUp02Icon, tone: "warning" },
  sharp: { icon: ArrowDown02Icon, tone: "warning" },
  inTune: { icon: Tick02Icon, tone: "success" },
} as const

const SUFFIX_SIZE_RATIO = 0.38
/** Keeps the height of an empty label, so that the layout does not shift with each note. */
const BLANK_LINE = "\u00a0"

/** Returns the note to show while none is detected: the locked string or the sounding tone. */
function useIdleTarget(): Target | undefined {
  const [settings] = useTunerSettings()
  const lockedStringIndex = useTuner((state) => state.lockedStringIndex)
  const isTonePlaying = useTuner((state) => state.toneStatus === "playing")
  if (lockedStringIndex === undefined && !isTonePlaying) return undefined
  return getReferenceTarget(settings, lockedStringIndex)
}

export function NoteName({ fontSize }: { fontSize: number }): ReactNode {
  const { t } = useTranslation()
  const detectedPitch = useTuner(useShallow((state) => state.measurement?.target.displayedPitch))
  const intonation = useTuner(({ measurement }) => measurement && getIntonation(measurement.cents))
  const idleTarget = useIdleTarget()
  const pitch = detectedPitch ?? idleTarget?.displayedPitch
  return (
    <View
      className="items-center justify-center"
      style={{ minHeight: LINE_HEIGHT_RATIO * fontSize }}
    >
      {pitch === undefined ? (
        <Icon icon={MusicNote03Icon} size={0.7 * fontSize} color="track" />
      ) : (
        <View accessible role="img" aria-label={formatNoteWithOctave(pitch, t)}>
          <PitchName
            pitch={pitch}
            fontSize={fontSize}
            suffixFontSize={SUFFIX_SIZE_RATIO * fontSize}
            className={cn(intonation === "inTune" && "text-success", !intonation && "text-muted")}
          />
        </View>
      )}
    </View>
  )
}

/** Says which way to tune, or why there is no reading. */
export function TuningStatus(): ReactNode {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const cents = useTuner((state) => state.measurement?.cents)
  const isTooQuiet = useTuner((state) => state.isTooQuiet)
  const isTonePlaying = useTuner((state) => state.toneStatus === "playing")

  if (isTonePlaying) {
    return <StatusPill isLarge icon={VolumeHighIcon} tone="accent" label={t("tuner.status.tone")} />
  }
  if (isTooQuiet) {
    return <StatusPill isLarge icon={VolumeLowIcon} label={t("tuner.status.tooQuiet")} />
  }
  if (cents === undefined) {
    return <StatusPill isLarge icon={Mic01Icon} tone="accent" label={t("tuner.status.listening")} />
  }
  const intonation = getIntonation(cents)
  const offset = formatOffset(cents, formatters)
  const labels = [
    t(`tuner.status.${intonation}`),
    t("tuner.cents", { count: Math.abs(cents), offset }),
  ]
  return (
    <StatusPill isLarge {...INTONATION_PILLS[intonation]} label={formatters.joinDetails(labels)} />
  )
}

export function FrequencyLabel(): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const [{ a4Hz }] = useTunerSettings()
  const detectedHz = useTuner(({ measurement }) => measurement && round(measurement.frequencyHz, 1))
  const idleTarget = useIdleTarget()
  const frequencyHz =
    detectedHz ?? (idleTarget && convertMidiToFrequency(idleTarget.midiPitch, a4Hz))
  return (
    <Text
      maxFontSizeMultiplier={1.3}
      className="text-center text-[14px] leading-[18px] text-muted tabular-nums"
    >
      {frequencyHz === undefined
        ? BLANK_LINE
        : t("tuner.hertz", { frequency: formatNumber(frequencyHz, 1) })}
    </Text>
  )
}
