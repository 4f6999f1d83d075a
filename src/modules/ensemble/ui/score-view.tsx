import MusicNote01Icon from "@hugeicons/core-free-icons/MusicNote01Icon"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useCursorPosition } from "@/components/staff/use-cursor-position"
import { WrappedStaff } from "@/components/staff/wrapped-staff"
import { EmptyState } from "@/components/ui/empty-state"
import { getSelectedRange } from "@/modules/score-detail/selection"
import type { OpenedScore } from "@/modules/scores/ui/score-gate"
import { useSetting } from "@/modules/settings/store"

import type { Room } from "../room-state"
import type { RunDraft } from "../use-run-draft"
import type { RunStatus } from "../use-run-status"

interface ScoreViewProps {
  openedScore: OpenedScore
  room: Room
  status: RunStatus
  /** Present while the leader can tap the measure to start from. */
  draft: RunDraft | undefined
}

/** This member's part, which scrolls with the run. */
export function ScoreView({ openedScore, room, status, draft }: ScoreViewProps): ReactNode {
  const { activePart, music } = openedScore
  const { schedule, getRunEpochMs } = status
  const { t } = useTranslation()
  const [staffScale] = useSetting("staffScale")
  const position = useCursorPosition({
    getBeats: (delayMs) => schedule?.getBeats(getRunEpochMs(delayMs)) ?? 0,
    isRunning: schedule !== undefined,
    delayMs: 0,
  })

  if (room.run !== undefined && schedule === undefined) {
    return (
      <EmptyState
        icon={MusicNote01Icon}
        title={t("ensemble.shortCopy.title")}
        message={t("ensemble.shortCopy.message")}
      />
    )
  }
  return (
    <WrappedStaff
      score={music.notation}
      partIds={[activePart.id]}
      focusPartId={activePart.id}
      scale={staffScale}
      cursor={
        schedule && {
          timeline: music.timeline,
          position,
          events: music.getNoteEvents(activePart.id),
        }
      }
      selection={draft && getSelectedRange(draft)}
      onMeasurePress={draft && ((range) => draft.setStartMeasureIndex(range.firstMeasureIndex))}
    />
  )
}
