import { clamp } from "es-toolkit/math"

/** A vertical extent in the list's content, in pixels. */
export interface Extent {
  top: number
  height: number
}

interface FollowGeometry {
  viewport: Extent
  /** The system under the cursor. */
  current: Extent
  /** The system that is played after it, which a repeat can put above it. */
  next: Extent
  /** The centre of the reader's own staves, from the top of `current`. */
  focusY: number
}

/**
 * Returns where the top of the current system belongs, from the top of the viewport, or undefined
 * when it and the next system are both in view. The page therefore moves as rarely as possible.
 */
export function getFollowOffset({
  viewport,
  current,
  next,
  focusY,
}: FollowGeometry): number | undefined {
  if (current.height > viewport.height) {
    return clamp(viewport.height / 2 - focusY, viewport.height - current.height, 0)
  }
  const top = Math.min(current.top, next.top)
  const bottom = Math.max(current.top + current.height, next.top + next.height)
  if (top >= viewport.top && bottom <= viewport.top + viewport.height) return undefined
  return bottom - top <= viewport.height ? current.top - top : 0
}
