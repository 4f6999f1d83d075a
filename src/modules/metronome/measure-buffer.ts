import { secondsInMinute } from "date-fns/constants"
import { memoize } from "es-toolkit/function"

import { CLICK_SOUNDS, type ClickSound, renderClick } from "@/playback/click-sounds"
import type { AudioGraphContext, PcmBuffer } from "@/services/audio-graph"

import { METER_DIVISIONS, type MetronomePreset } from "./preset"

/** A longer click is cut short, so clicks never overlap and each beat starts from silence. */
const MAX_CLICK_INTERVAL_RATIO = 0.8
const FADE_OUT_FRAME_COUNT = 256

/** Returns the first frame of division `index` when `frameCount` is split into `divisionCount`. */
export function getDivisionFrame(frameCount: number, divisionCount: number, index: number): number {
  return Math.round((index * frameCount) / divisionCount)
}

function truncateClick(click: Float32Array, maxFrameCount: number): Float32Array {
  if (click.length <= maxFrameCount) return click
  const truncatedClick = click.slice(0, maxFrameCount)
  for (let offset = 0; offset < FADE_OUT_FRAME_COUNT; offset++) {
    truncatedClick[maxFrameCount - 1 - offset] *= offset / FADE_OUT_FRAME_COUNT
  }
  return truncatedClick
}

/** Returns a function that renders one measure. It copies cached clicks, so it needs no JIT. */
export function createMeasureRenderer(
  context: AudioGraphContext
): (preset: MetronomePreset) => PcmBuffer {
  const { sampleRate } = context
  const getClicks = memoize((sound: ClickSound) => ({
    accent: renderClick(sound, true, sampleRate),
    normal: renderClick(sound, false, sampleRate),
  }))

  return ({ bpm, meter, accents, sound }) => {
    const durationSec = (METER_DIVISIONS[meter].beatCount * secondsInMinute) / bpm
    const frameCount = Math.round(durationSec * sampleRate)
    const maxClickFrameCount = Math.floor((MAX_CLICK_INTERVAL_RATIO * frameCount) / accents.length)
    const clicks = getClicks(CLICK_SOUNDS[sound])
    const buffer = context.createBuffer(1, frameCount, sampleRate)
    const samples = buffer.getChannelData(0)
    accents.forEach((accent, clickIndex) => {
      if (accent === "mute") return
      const startFrame = getDivisionFrame(frameCount, accents.length, clickIndex)
      samples.set(truncateClick(clicks[accent], maxClickFrameCount), startFrame)
    })
    return buffer
  }
}
