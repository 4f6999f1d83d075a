import type { ReactNode } from "react"

import { useColor } from "@/components/ui/use-color"
import { containsMeasure, findNotesAtPosition } from "@/music/engraving/positions"
import type { EngravedSystem } from "@/music/engraving/types"
import { toNumber } from "@/music/notation/fraction"

import { NoteOverlay } from "./note-overlay"
import { listChangeBeats, listSoundingEvents } from "./sounding-events"
import type { StaffCursor } from "./system-cursor"
import { useIntervalIndex } from "./use-interval-index"

interface CurrentNotesProps extends StaffCursor {
  system: EngravedSystem
}

/** Colours the sounding notes of `system`. It renders only when one of them starts or ends. */
export function CurrentNotes({ system, events, position }: CurrentNotesProps): ReactNode {
  const color = useColor("link")
  const systemEvents = events.filter((event) => containsMeasure(system, event.measureIndex))
  const changeBeats = listChangeBeats(systemEvents)
  const changeIndex = useIntervalIndex(position, changeBeats) ?? 0
  const notes = listSoundingEvents(systemEvents, changeBeats[changeIndex]).flatMap(
    ({ partId, measureIndex, offsetBeats }) =>
      findNotesAtPosition(system, partId, { measureIndex, offsetBeats: toNumber(offsetBeats) })
  )
  return <NoteOverlay system={system} notes={notes} color={color} />
}
