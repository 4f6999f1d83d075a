import { renderStrike, type VibrationMode } from "./modal-synthesis"

/** MetronomePreset.sound is an index into this list. */
export const CLICK_SOUNDS = ["woodblock", "click", "beep", "cowbell"] as const

export type ClickSound = (typeof CLICK_SOUNDS)[number]

interface ClickTimbre {
  durationSec: number
  /** The accented form is higher by this frequency ratio. */
  accentRatio: number
  modes: VibrationMode[]
}

const ACCENTED_PEAK = 0.9
const NORMAL_PEAK = 0.6

const TIMBRES: Record<ClickSound, ClickTimbre> = {
  woodblock: {
    durationSec: 0.06,
    accentRatio: 4 / 3,
    modes: [
      { frequencyHz: 920, amplitude: 1, decaySec: 0.014 },
      { frequencyHz: 1690, amplitude: 0.4, decaySec: 0.007 },
      { frequencyHz: 2540, amplitude: 0.3, decaySec: 0.004 },
      { frequencyHz: 4150, amplitude: 0.2, decaySec: 0.002 },
    ],
  },
  click: {
    durationSec: 0.025,
    accentRatio: 5 / 4,
    modes: [
      { frequencyHz: 2150, amplitude: 1, decaySec: 0.005 },
      { frequencyHz: 3320, amplitude: 0.8, decaySec: 0.004 },
      { frequencyHz: 4870, amplitude: 0.6, decaySec: 0.002 },
      { frequencyHz: 7230, amplitude: 0.4, decaySec: 0.001 },
    ],
  },
  beep: {
    durationSec: 0.045,
    accentRatio: 3 / 2,
    modes: [{ frequencyHz: 1320, amplitude: 1, decaySec: 0.06 }],
  },
  cowbell: {
    durationSec: 0.18,
    accentRatio: 5 / 4,
    modes: [
      { frequencyHz: 562, amplitude: 1, decaySec: 0.05 },
      { frequencyHz: 845, amplitude: 0.9, decaySec: 0.04 },
      { frequencyHz: 1686, amplitude: 0.45, decaySec: 0.03 },
      { frequencyHz: 2535, amplitude: 0.35, decaySec: 0.02 },
      { frequencyHz: 3930, amplitude: 0.2, decaySec: 0.01 },
    ],
  },
}

/** Renders one click as mono PCM whose attack is at frame 0. */
export function renderClick(
  sound: ClickSound,
  isAccented: boolean,
  sampleRateHz: number
): Float32Array {
  const { durationSec, accentRatio, modes } = TIMBRES[sound]
  const frequencyRatio = isAccented ? accentRatio : 1
  return renderStrike(
    modes.map((mode) => ({ ...mode, frequencyHz: mode.frequencyHz * frequencyRatio })),
    { durationSec, peak: isAccented ? ACCENTED_PEAK : NORMAL_PEAK, sampleRateHz }
  )
}
