/** A frame is 46 ms long, and the next one starts 14.5 ms later. */
export const FRAME_SIZE = 512
export const FRAME_HOP_SIZE = 160

/** A frame is compared with the one this many before it, and rated once this many have followed. */
const LOOKBACK_FRAME_COUNT = 2
export const LOOKAHEAD_FRAME_COUNT = 6

/** The bins below hold only the microphone's DC offset and handling noise. */
const START_BIN = 2
const END_BIN = FRAME_SIZE / 2 - 2

/** Vibrato moves a harmonic by up to 20 cents between frames: one bin from here, two from there. */
const ONE_BIN_DRIFT_START = 45
const TWO_BIN_DRIFT_START = 135
/** A steady tone's magnitudes vary by this factor. */
const MIN_RISE_RATIO = 1.2

/** Levels count from a floor 30 dB below the recent peak, so the microphone's gain has no effect. */
const FLOOR_RATIO = 0.03
/** The recent peak falls by 15 dB per second, to -64 dBFS at the lowest. */
const PEAK_DECAY_PER_FRAME = 0.975
const MIN_PEAK_MAGNITUDE = 0.0006
/** Added to a frame's level, so that a rise from almost nothing to very little stays weak. */
const BASE_LEVEL = 5
/** A sound below this share of the recent peak (breath, key noise, an echo) is rated lower. */
const QUIET_RATIO = 0.33
/** A fall in power of 12 dB halves the strength. */
const RELEASE_EXPONENT = 0.25

interface Frame {
  spectrum: Float32Array
  peakMagnitude: number
  power: number
}

function createFrame(spectrum: Float32Array): Frame {
  let peakMagnitude = 0
  let power = Number.EPSILON
  for (let bin = START_BIN; bin < END_BIN; bin++) {
    const magnitude = spectrum[bin]
    power += magnitude * magnitude
    if (magnitude > peakMagnitude) peakMagnitude = magnitude
  }
  return { spectrum, peakMagnitude, power }
}

/** Returns the highest magnitude that vibrato can have moved to `bin`. */
function getNearbyMagnitude(spectrum: Float32Array, bin: number): number {
  if (bin < ONE_BIN_DRIFT_START) return spectrum[bin]
  const magnitude = Math.max(spectrum[bin - 1], spectrum[bin], spectrum[bin + 1])
  if (bin < TWO_BIN_DRIFT_START) return magnitude
  return Math.max(spectrum[bin - 2], magnitude, spectrum[bin + 2])
}

/** Returns the share of the first of `frames`, in log magnitude, that `earlier` does not have. */
function calculateNovelty(earlier: Frame, frames: readonly Frame[], floor: number): number {
  const [current, second, third] = frames.map((frame) => frame.spectrum)
  const previous = earlier.spectrum
  let newLevel = 0
  let totalLevel = BASE_LEVEL
  for (let bin = START_BIN; bin < END_BIN; bin++) {
    // What does not last for three frames, such as bow noise, counts half.
    const magnitude = (current[bin] + Math.min(current[bin], second[bin], third[bin])) / 2
    const level = Math.log(1 + magnitude / floor)
    totalLevel += level
    if (magnitude <= MIN_RISE_RATIO * previous[bin]) continue
    const steadyMagnitude = MIN_RISE_RATIO * getNearbyMagnitude(previous, bin)
    if (magnitude > steadyMagnitude) newLevel += level - Math.log(1 + steadyMagnitude / floor)
  }
  return newLevel / totalLevel
}

/**
 * Takes the next frame's spectrum, and rates the frame LOOKAHEAD_FRAME_COUNT before it from 0
 * (nothing new) to 1 (a sound out of silence).
 */
type OnsetStrengthMeter = (spectrum: Float32Array) => number

export function createOnsetStrengthMeter(): OnsetStrengthMeter {
  const frames: Frame[] = []
  let recentPeak = MIN_PEAK_MAGNITUDE

  return (spectrum) => {
    const latest = createFrame(spectrum)
    recentPeak = Math.max(
      latest.peakMagnitude,
      recentPeak * PEAK_DECAY_PER_FRAME,
      MIN_PEAK_MAGNITUDE
    )
    frames.push(latest)
    if (frames.length <= LOOKBACK_FRAME_COUNT + LOOKAHEAD_FRAME_COUNT) return 0

    const earlier = frames[0]
    const following = frames.slice(LOOKBACK_FRAME_COUNT)
    frames.shift()
    // The end of a note also spreads energy into new bins, but the power falls after it.
    const releaseWeight = Math.min(1, latest.power / earlier.power) ** RELEASE_EXPONENT
    const loudnessWeight = Math.min(1, following[1].peakMagnitude / (QUIET_RATIO * recentPeak))
    return (
      calculateNovelty(earlier, following, FLOOR_RATIO * recentPeak) *
      releaseWeight *
      loudnessWeight
    )
  }
}
