import type { ReactNode } from "react"
import type { SharedValue } from "react-native-reanimated"
import { cn } from "tailwind-variants"

import { ContinuousStaff } from "@/components/staff/continuous-staff"
import { useColor } from "@/components/ui/use-color"
import type { ScoreSource } from "@/music/engraving/types"

import { findEventNoteIndex } from "../run-plan"
import type { Run } from "../run-state"
import { useCurrentIndex, useTimelinePosition } from "../use-run-position"

const STAFF_SCALE = 1.6

interface StaffViewProps extends Pick<Run, "plan" | "judgments"> {
  notation: ScoreSource
  position: SharedValue<number>
}

export function StaffView({ notation, plan, judgments, position }: StaffViewProps): ReactNode {
  const { partId, timeline, events } = plan.setup
  const staffCount = notation.parts.find(({ id }) => id === partId)?.measures.at(0)?.staves.length
  const timelinePosition = useTimelinePosition(plan, position)
  const currentNoteIndex = useCurrentIndex(position, plan.notes)
  const currentColor = useColor("link")
  const judgmentColors = {
    perfect: useColor("success"),
    good: useColor("warning"),
    miss: useColor("danger"),
  }

  function getEventColor(eventIndex: number): string | undefined {
    const noteIndex = findEventNoteIndex(plan, eventIndex, Math.max(0, currentNoteIndex))
    if (noteIndex === undefined) return undefined
    if (noteIndex < judgments.length) return judgmentColors[judgments[noteIndex].judgment]
    return noteIndex <= currentNoteIndex ? currentColor : undefined
  }

  return (
    <ContinuousStaff
      score={notation}
      partId={partId}
      timeline={timeline}
      events={events}
      position={timelinePosition}
      scale={STAFF_SCALE}
      getEventColor={getEventColor}
      hasCursorLine
      className={cn(
        "flex-1 border-y border-foreground/10 bg-foreground/5",
        staffCount === 1 && "max-h-[240px]"
      )}
    />
  )
}
