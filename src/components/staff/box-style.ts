import type { ViewStyle } from "react-native"

import type { Box, EngravedSystem, MeasureBox } from "@/music/engraving/types"
import { STAFF_SPACE } from "@/music/engraving/units"

const HIGHLIGHT_MARGIN_SPACES = 1.5

type BoxStyle = Pick<ViewStyle, "position" | "top" | "width" | "height" | "transform">

/** Places a view at `box`. It uses a transform, since a right-to-left app swaps `left` for `right`. */
export function getBoxStyle({ x, y, width, height }: Box): BoxStyle {
  return { position: "absolute", top: y, width, height, transform: [{ translateX: x }] }
}

/** Returns the box of `measure`, extended beyond its outer staff lines. */
export function getHighlightBox(system: EngravedSystem, { x, y, width, height }: MeasureBox): Box {
  const margin = HIGHLIGHT_MARGIN_SPACES * STAFF_SPACE * system.pathScale
  return { x, y: y - margin, width, height: height + 2 * margin }
}
