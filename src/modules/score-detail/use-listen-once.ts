import { useEffect, useEffectEvent, useMemo } from "react"

import type { StaffCursor } from "@/components/staff/system-cursor"
import { useCursorPosition } from "@/components/staff/use-cursor-position"
import { usePlaybackFailureNotice } from "@/components/ui/use-playback-failure-notice"
import { getEffectiveTempo } from "@/modules/scores/score"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { useCursorDelayMs } from "@/modules/settings/cursor-delay"
import { getTunerSettingsStore } from "@/modules/settings/tuner-settings"
import type { Fraction } from "@/music/notation/fraction"
import { findPlayedSpan } from "@/music/timeline/played-span"
import { findPlayedMeasure } from "@/music/timeline/timeline"
import type { PlayerStatus } from "@/playback/score-player"
import { useScorePlayer } from "@/playback/use-score-player"
import { useServices } from "@/services/context"

import type { MeasureSelection } from "./selection"

export interface ListenOnce {
  status: PlayerStatus
  /** Defined from the start of playback until it is stopped or ends. */
  cursor: StaffCursor | undefined
  play: () => void
  pause: () => void
  resume: () => void
  stop: () => void
}

/** Plays the selection in every selected part. It and the score's tempo can change during playback. */
export function useListenOnce(
  { score, music, activePart }: OpenedScore,
  { startMeasureIndex, endMeasureIndex }: MeasureSelection
): ListenOnce {
  const services = useServices()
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

  usePlaybackFailureNotice(failure)

  const isLooping = endMeasureIndex !== undefined
  const span = useMemo(
    () => findPlayedSpan(timeline, startMeasureIndex ?? 0, endMeasureIndex),
    [timeline, startMeasureIndex, endMeasureIndex]
  )

  function startPlayback(startBeats?: Fraction): void {
    const request = {
      timeline,
      loadParts: () => music.loadPlaybackParts(music.notation.parts.map(({ id }) => id)),
      bpm,
      a4Hz: getTunerSettingsStore(services).getState().a4Hz,
      span,
      isLooping,
    }
    void player.play(request, startBeats)
  }

  // Running playback moves to a new selection, or stays in its measure when it is cleared.
  const applySelection = useEffectEvent(() => {
    if (status !== "playing" && status !== "loading") return player.stop()
    const currentMeasure = findPlayedMeasure(timeline, player.getPositionBeats() ?? 0)
    startPlayback(startMeasureIndex === undefined ? currentMeasure.startBeats : undefined)
  })
  useEffect(() => applySelection(), [startMeasureIndex, endMeasureIndex])

  const hasCursor = status !== "idle" && status !== "failed"
  const loop = isLooping ? span : undefined
  return {
    status,
    cursor: hasCursor
      ? { timeline, position, events: music.getNoteEvents(activePart.id), loop }
      : undefined,
    play: () => startPlayback(),
    pause: player.pause,
    resume: () => void player.resume(),
    stop: player.stop,
  }
}
