import { useWindowDimensions } from "react-native"

import { type ChartInstrument, findChartInstrument } from "@/modules/fingering/instruments"
import type { Instrument } from "@/music/notation/instrument"

/** In a lower window the fingering chart would leave too little room for the notes. */
const MIN_WINDOW_HEIGHT = 640

/** Returns the fingering chart that the game can show for `instrument`, if any. */
export function useChartInstrument(instrument: Instrument): ChartInstrument | undefined {
  const { height } = useWindowDimensions()
  return height >= MIN_WINDOW_HEIGHT ? findChartInstrument(instrument) : undefined
}
