import { useMemo, useState } from "react"
import type { SharedValue } from "react-native-reanimated"

import { useCursorPosition } from "@/components/staff/use-cursor-position"
import { useIntervalIndex } from "@/components/staff/use-interval-index"
import { usePlaybackFailureNotice } from "@/components/ui/use-playback-failure-notice"
import { getEffectiveTempo } from "@/modules/scores/score"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { useCursorDelayMs } from "@/modules/settings/cursor-delay"
import { getTunerSettingsStore } from "@/modules/settings/tuner-settings"
import { toNumber } from "@/music/notation/fraction"
import type { PlaybackPart } from "@/playback/tracks"
import { useScorePlayer } from "@/playback/use-score-player"
import { useServices } from "@/services/context"

import type { PartFingering } from "./part-fingering"

export interface NoteCursor {
  /** Index into `PartFingering.events`. */
  eventIndex: number
  position: SharedValue<number>
  isPlaying: boolean
  selectEvent: (eventIndex: number) => void
  togglePlayback: () => void
}

/** The current note: the one selected, or the one that sounds. `events` must not be empty. */
export function useNoteCursor(
  { score, activePart, music }: OpenedScore,
  { events, chartInstrument, transposeSemitones }: PartFingering
): NoteCursor {
  const services = useServices()
  const player = useScorePlayer()
  const { status, failure } = player
  const [selectedIndex, setSelectedIndex] = useState(0)
  const onsets = useMemo(() => events.map((event) => toNumber(event.onsetBeats)), [events])
  const position = useCursorPosition({
    getBeats: (delayMs) => player.getPositionBeats(delayMs) ?? onsets[selectedIndex],
    isRunning: status === "playing",
    delayMs: useCursorDelayMs(),
  })
  const soundingIndex = useIntervalIndex(position, onsets) ?? selectedIndex
  const eventIndex = status === "idle" ? selectedIndex : soundingIndex
  const isPlaying = status === "playing" || status === "loading"

  usePlaybackFailureNotice(failure)

  function selectEvent(index: number): void {
    player.stop()
    setSelectedIndex(index)
  }

  /** Resolves with the part alone, as it sounds on the chosen instrument. */
  async function loadParts(): Promise<PlaybackPart[]> {
    const [part] = await music.loadPlaybackParts([activePart.id])
    const notes = part.notes
      .filter((note) => !note.isPercussion)
      .map((note) => ({ ...note, midiPitch: note.midiPitch + transposeSemitones }))
    return [{ instrument: chartInstrument, notes }]
  }

  function startPlayback(): void {
    const request = {
      timeline: music.timeline,
      loadParts,
      bpm: getEffectiveTempo(score),
      a4Hz: getTunerSettingsStore(services).getState().a4Hz,
    }
    void player.play(request, events[eventIndex].onsetBeats)
  }

  return {
    eventIndex,
    position,
    isPlaying,
    selectEvent,
    togglePlayback: isPlaying ? () => selectEvent(eventIndex) : startPlayback,
  }
}
