import { convertSecToFrames, measureRms } from "./signal"

interface Biquad {
  feedforward: [number, number, number]
  feedback: [number, number]
}

/** The K-weighting filters of ITU-R BS.1770 at 48 kHz: a high shelf and a high-pass. */
const K_WEIGHTING: Biquad[] = [
  {
    feedforward: [1.53512485958697, -2.69169618940638, 1.19839281085285],
    feedback: [-1.69065929318241, 0.73248077421585],
  },
  { feedforward: [1, -2, 1], feedback: [-1.99004745483398, 0.99007225036621] },
]
const LUFS_OFFSET = -0.691
/** About one note, and the time over which the ear integrates loudness. */
const WINDOW_SEC = 0.25

function applyBiquad(input: Float32Array, { feedforward, feedback }: Biquad): Float32Array {
  let firstState = 0
  let secondState = 0
  return input.map((value) => {
    const output = feedforward[0] * value + firstState
    firstState = feedforward[1] * value - feedback[0] * output + secondState
    secondState = feedforward[2] * value - feedback[1] * output
    return output
  })
}

/** Returns the K-weighted loudness of the first WINDOW_SEC of `samples`. */
export function measureLoudnessLufs(samples: Float32Array): number {
  const window = new Float32Array(convertSecToFrames(WINDOW_SEC))
  window.set(samples.subarray(0, window.length))
  return LUFS_OFFSET + 20 * Math.log10(measureRms(K_WEIGHTING.reduce(applyBiquad, window)))
}
