import type { Href } from "expo-router"

import type { MeasureSelection } from "./selection"

export function getGameHref(scoreId: string, selection: MeasureSelection = {}): Href {
  const { startMeasureIndex, endMeasureIndex } = selection
  return {
    pathname: "/score/[scoreId]/game",
    params: { scoreId, startMeasureIndex, endMeasureIndex },
  }
}
