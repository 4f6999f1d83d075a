import type { Finger, Stop } from "../types"

const FIRST_FINGER_BARRE_COST = 1
const OTHER_FINGER_BARRE_COST = 4
const FOURTH_FINGER_COST = 0.6
/** On one fret, the lower finger normally takes the lower string. */
const REVERSED_ORDER_COST = 1

/** A finger that lies across strings would also stop a lower note between them. */
function isBarreBlocked(stops: readonly Stop[], first: Stop, second: Stop): boolean {
  return stops.some(
    ({ stringIndex, semitones }) =>
      semitones < first.semitones &&
      (stringIndex - first.stringIndex) * (stringIndex - second.stringIndex) < 0
  )
}

/**
 * Returns the cost of pressing the next of `stops` with `finger`, when `fingers` already press the
 * stops before it. Infinity means that no hand can.
 */
export function getChordCost(
  stops: readonly Stop[],
  fingers: readonly Finger[],
  finger: Finger,
  isFretted: boolean
): number {
  const stop = stops[fingers.length]
  let cost = 0
  let sharedStopCount = 0
  for (let index = 0; index < fingers.length; index++) {
    const other = stops[index]
    if (other.semitones === 0) continue
    const fingerDifference = finger - fingers[index]
    const semitoneDifference = stop.semitones - other.semitones
    if (fingerDifference * semitoneDifference < 0) return Infinity
    if (fingerDifference === 0) {
      if (semitoneDifference !== 0 || isBarreBlocked(stops, stop, other)) return Infinity
      sharedStopCount++
    } else if (
      semitoneDifference === 0 &&
      fingerDifference * (stop.stringIndex - other.stringIndex) < 0
    ) {
      cost += REVERSED_ORDER_COST
    }
  }
  if (!isFretted || stops.length === 1) return cost
  if (sharedStopCount === 1)
    cost += finger === 1 ? FIRST_FINGER_BARRE_COST : OTHER_FINGER_BARRE_COST
  return finger === 4 ? cost + FOURTH_FINGER_COST : cost
}
