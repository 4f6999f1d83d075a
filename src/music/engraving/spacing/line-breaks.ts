/** The widths of one drawn measure, in path units. */
export interface BreakItem {
  idealWidth: number
  minWidth: number
  /** Signatures and barlines in the middle of a line. */
  fixedWidth: number
  /** The same, with the indent, when the measure starts a line. */
  openingFixedWidth: number
  /** Courtesy signatures, when the measure ends a line. */
  closingWidth: number
  isLineStartForced: boolean
}

/** A compressed line is harder to read than one stretched by the same ratio. */
const COMPRESSION_WEIGHT = 5
const FINAL_LINE_WEIGHT = 0.4

function getLineCost(stretch: number, isFinalLine: boolean): number {
  const cost = Math.log(Math.max(stretch, 0.01)) ** 2
  if (stretch < 1) return cost * COMPRESSION_WEIGHT
  return isFinalLine ? cost * FINAL_LINE_WEIGHT : cost
}

/**
 * Returns the index of the first item of each line, minimising the total deviation from ideal
 * spacing. Only a line of one item can exceed `lineWidth`.
 */
export function chooseLineStarts(
  items: readonly BreakItem[],
  lineWidth: number,
  isScoreEnd: boolean
): number[] {
  const costs = [0, ...items.map(() => Infinity)]
  const previousStarts = costs.map(() => 0)
  for (let startIndex = 0; startIndex < items.length; startIndex++) {
    let fixedWidth = 0
    let idealWidth = 0
    let minWidth = 0
    for (let index = startIndex; index < items.length; index++) {
      const item = items[index]
      const isFirst = index === startIndex
      fixedWidth += isFirst ? item.openingFixedWidth : item.fixedWidth
      idealWidth += item.idealWidth
      minWidth += item.minWidth
      if (!isFirst && (item.isLineStartForced || fixedWidth + minWidth > lineWidth)) break
      const availableWidth = lineWidth - fixedWidth - item.closingWidth
      if (!isFirst && minWidth > availableWidth) continue
      const isFinalLine = isScoreEnd && index === items.length - 1
      const cost = costs[startIndex] + getLineCost(availableWidth / idealWidth, isFinalLine)
      if (cost < costs[index + 1]) {
        costs[index + 1] = cost
        previousStarts[index + 1] = startIndex
      }
    }
  }
  const starts: number[] = []
  for (let end = items.length; end > 0; end = previousStarts[end]) starts.push(previousStarts[end])
  return starts.reverse()
}
