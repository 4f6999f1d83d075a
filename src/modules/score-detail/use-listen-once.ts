import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import type { StaffCursor } from "@/components/staff/system-cursor"
import { useCursorPosition } from "@/components/staff/use-cursor-position"
import { useNotice } from "@/components/ui/use-notice"
import { getEffectiveTempo } from "@/modules/scores/score"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { useCursorDelayMs } from "@/modules/settings/cursor-delay"
import { getTunerSettingsStore } from "@/modules/settings/tuner-settings"
import { findPlayedSpan } from "@/music/timeline/played-span"
import { findPlayedMeasure } from "@/music/timeline/timeline"
import type { PlayerStatus } from "@/playback/score-player"
import type { PlaybackFailure, PlaybackRequest } from "@/playback/transport-types"
import { useScorePlayer } from "@/playback/use-score-player"
import { useServices } from "@/services/context"

import type { MeasureSelection } from "./selection"

export interface ListenOnce {
  status: PlayerStatus
  /** Defined from the start of playback until it is stopped or ends. */
  cursor: StaffCursor | undefined
  play: (selection: MeasureSelection) => void
  pause: () => void
  resume: () => void
  stop: () => void
  /** Moves running playback to a changed selection, and ends paused playback. */
  applySelection: (selection: MeasureSelection) => void
}

/** Plays every kept part at the score's effective tempo, which can change meanwhile. */
export function useListenOnce({ score, music }: OpenedScore): ListenOnce {
  const { t } = useTranslation()
  const services = useServices()
  const showNotice = useNotice()
  const player = useScorePlayer()
  const { status, failure, setTempo } = player
  const { timeline } = music
  const bpm = getEffectiveTempo(score)
  const position = useCursorPosition({
    getBeats: (delayMs) => player.getPositionBeats(delayMs) ?? 0,
    isRunning: status === "playing",
    delayMs: useCursorDelayMs(),
  })

  useEffect(() => setTempo(bpm), [bpm, setTempo])

  const reportFailure = useEffectEvent((reason: PlaybackFailure) =>
    showNotice({ title: t(`playback.failure.${reason}`), isError: true })
  )
  useEffect(() => {
    if (failure !== undefined) reportFailure(failure)
  }, [failure])

  function createRequest({
    startMeasureIndex,
    endMeasureIndex,
  }: MeasureSelection): PlaybackRequest {
    return {
      timeline,
      bpm,
      parts: music.notation.parts.map((part) => music.getPlaybackPart(part.id)),
      a4Hz: getTunerSettingsStore(services).getState().a4Hz,
      span: findPlayedSpan(timeline, startMeasureIndex ?? 0, endMeasureIndex),
      isLooping: endMeasureIndex !== undefined,
    }
  }

  function applySelection(selection: MeasureSelection): void {
    if (status !== "playing" && status !== "loading") return player.stop()
    const currentMeasure = findPlayedMeasure(timeline, player.getPositionBeats() ?? 0)
    const isCleared = selection.startMeasureIndex === undefined
    void player.play(createRequest(selection), isCleared ? currentMeasure.startBeats : undefined)
  }

  return {
    status,
    cursor: status === "idle" || status === "failed" ? undefined : { timeline, position },
    play: (selection) => void player.play(createRequest(selection)),
    pause: player.pause,
    resume: () => void player.resume(),
    stop: player.stop,
    applySelection,
  }
}
