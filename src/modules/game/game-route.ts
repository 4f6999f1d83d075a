import type { Href } from "expo-router"

import type { MeasureSelection } from "@/modules/score-detail/selection"

export function getGameHref(scoreId: string, selection: MeasureSelection = {}): Href {
  const { startMeasureIndex, endMeasureIndex } = selection
  return {
    pathname: "/score/[scoreId]/game",
    params: { scoreId, startMeasureIndex, endMeasureIndex },
  }
}
