import { useEffect } from "react"
import { useStore } from "zustand"

import { useDeferredTriggers } from "@/modules/focus-mode/use-deferred-triggers"
import { useServices } from "@/services/context"

import type { LatencyTarget } from "./latency-settings"
import { type Calibration, getCalibrationStore } from "./store"

/** Returns the test of the calling screen. It is reset when `target` changes or the screen closes. */
export function useCalibration(target: LatencyTarget): Calibration {
  const calibration = useStore(getCalibrationStore(useServices()))
  const { resetTest } = calibration
  useDeferredTriggers()
  useEffect(() => () => resetTest(), [resetTest, target])
  return calibration
}
