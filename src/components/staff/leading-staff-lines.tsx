import type { ReactNode } from "react"

import { useColor } from "@/components/ui/use-color"
import type { EngravedSystem } from "@/music/engraving/types"

import { DrawingView } from "./drawing-view"

interface LeadingStaffLinesProps {
  header: EngravedSystem
  width: number
}

/** Empty staves left of the first tile: a slice of the header's lines, stretched to `width`. */
export function LeadingStaffLines({ header, width }: LeadingStaffLinesProps): ReactNode {
  const { height, pathScale } = header
  const sliceWidth = header.width / pathScale / 3
  const viewBox = `${sliceWidth} 0 ${sliceWidth} ${height / pathScale}`
  const staffLines = header.drawings.map((drawing) => drawing.paths.staffLines).join("")
  const color = useColor("foreground")
  return (
    <DrawingView
      drawing={{ x: -width, y: 0, width, height, viewBox, paths: { staffLines, symbols: "" } }}
      color={color}
    />
  )
}
