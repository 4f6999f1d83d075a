import { memo, type ReactNode } from "react"

import { createNoteOverlay } from "@/music/engraving/positions"
import type { EngravedNote, EngravedSystem } from "@/music/engraving/types"

import { DrawingView } from "./drawing-view"

interface NoteOverlayProps {
  system: EngravedSystem
  notes: readonly EngravedNote[]
  color: string
}

/** Paints `notes` over their system in an SVG of their own, as Android redraws a changed SVG whole. */
export const NoteOverlay = memo(function NoteOverlay({
  system,
  notes,
  color,
}: NoteOverlayProps): ReactNode {
  const drawing = createNoteOverlay(system, notes)
  return drawing && <DrawingView drawing={drawing} color={color} />
})
