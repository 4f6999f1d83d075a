/** Returns the index of the last of the sorted `intervals` that starts at or before `value`, or 0. */
export function findIntervalIndex<Interval>(
  intervals: readonly Interval[],
  getStart: (interval: Interval) => number,
  value: number
): number {
  "worklet" // The staff cursor also calls this on the UI thread.
  let lowIndex = 0
  let highIndex = intervals.length - 1
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2)
    if (getStart(intervals[middleIndex]) <= value) lowIndex = middleIndex
    else highIndex = middleIndex - 1
  }
  return lowIndex
}
