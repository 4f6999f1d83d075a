import { clamp } from "es-toolkit/math"

/** A vertical extent in the list's content, in pixels. */
export interface Extent {
  top: number
  height: number
}

interface AutoScrollGeometry {
  viewport: Extent
  /** The system under the cursor. */
  current: Extent
  /** The system that is played after it, which a repeat can put above it. */
  next: Extent
  /** The centre of the reader's own staves, from the top of `current`. */
  focusY: number
}

/** Scroll offsets are rounded to pixels. */
const TOLERANCE = 1

function isInView({ top, height }: Extent, viewport: Extent): boolean {
  return (
    top >= viewport.top - TOLERANCE && top + height <= viewport.top + viewport.height + TOLERANCE
  )
}

/**
 * Returns where the top of the current system belongs, from the top of the viewport, or undefined
 * when scrolling would show no more of it and the next system, so the page moves rarely.
 */
export function getAutoScrollOffset({
  viewport,
  current,
  next,
  focusY,
}: AutoScrollGeometry): number | undefined {
  if (current.height > viewport.height) {
    return clamp(viewport.height / 2 - focusY, viewport.height - current.height, 0)
  }
  const top = Math.min(current.top, next.top)
  const height = Math.max(current.top + current.height, next.top + next.height) - top
  if (isInView({ top, height }, viewport)) return undefined
  if (height <= viewport.height) return current.top - top
  return next.top < current.top && isInView(current, viewport) ? undefined : 0
}
