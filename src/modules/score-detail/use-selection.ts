import { router, useLocalSearchParams } from "expo-router"

import { type MeasureSelection, parseSelection } from "./selection"

function saveSelection({
  startMeasureIndex,
  endMeasureIndex,
  pendingBound,
}: MeasureSelection): void {
  router.setParams({ startMeasureIndex, endMeasureIndex, pendingBound })
}

/** The selection lives in the route's parameters, so that another screen can open a loop here. */
export function useSelection(
  measureCount: number
): [MeasureSelection, (selection: MeasureSelection) => void] {
  return [parseSelection(useLocalSearchParams(), measureCount), saveSelection]
}
