import { type ReactNode, useEffect } from "react"
import { type AccessibilityActionEvent, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { clamp, type SharedValue, useSharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { useServices } from "@/services/context"

import { getRotationTurns } from "./dial-geometry"

const DEFAULT_MIN_GRIP_RADIUS_RATIO = 0.62
const MAX_GRIP_RADIUS_RATIO = 1.1

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }]

interface DialControlProps {
  /** The name of the value and its reading, for screen readers. */
  label: string
  valueText: string
  value: number
  min: number
  max: number
  step?: number
  /** How much one clockwise turn adds to the value. */
  valuePerTurn: number
  onChange: (value: number) => void
  /** Diameter in points. */
  size: number
  /** A touch nearer to the centre than this share of the radius is left to buttons and scrolling. */
  minGripRadiusRatio?: number
  /** Receives the unrounded value on the UI thread during a drag, and undefined after it. */
  dragValue?: SharedValue<number | undefined>
  /** The drawing. Buttons go beside this control, not inside it. */
  children: ReactNode
}

/** Makes a round drawing adjustable, by dragging along its rim and by screen reader. */
export function DialControl({
  label,
  valueText,
  value,
  min,
  max,
  step = 1,
  valuePerTurn,
  onChange,
  size,
  minGripRadiusRatio = DEFAULT_MIN_GRIP_RADIUS_RATIO,
  dragValue,
  children,
}: DialControlProps): ReactNode {
  const { device } = useServices()
  const radius = size / 2
  const touchPoint = useSharedValue({ x: 0, y: 0 })
  const unroundedValue = useSharedValue(value)
  // A worklet that captured `value` would be sent to the UI thread again at every step of a drag.
  const sharedValue = useSharedValue(value)
  useEffect(() => sharedValue.set(value), [sharedValue, value])

  function changeValue(nextValue: number): void {
    device.triggerHaptic("step")
    onChange(nextValue)
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    changeValue(clamp(value + (nativeEvent.actionName === "increment" ? step : -step), min, max))
  }

  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onTouchesDown(({ changedTouches: [{ x, y }] }, stateManager) => {
      const radiusRatio = Math.hypot(x - radius, y - radius) / radius
      if (radiusRatio < minGripRadiusRatio || radiusRatio > MAX_GRIP_RADIUS_RATIO) {
        stateManager.fail()
      }
    })
    .onBegin(({ x, y }) => {
      touchPoint.set({ x: x - radius, y: y - radius })
      unroundedValue.set(sharedValue.get())
    })
    .onUpdate(({ x, y }) => {
      const point = { x: x - radius, y: y - radius }
      const previousValue = unroundedValue.get()
      const valueChange = getRotationTurns(touchPoint.get(), point) * valuePerTurn
      const nextValue = clamp(previousValue + valueChange, min, max)
      touchPoint.set(point)
      unroundedValue.set(nextValue)
      dragValue?.set(nextValue)

      const stepCount = Math.round(nextValue / step)
      if (stepCount !== Math.round(previousValue / step))
        scheduleOnRN(changeValue, stepCount * step)
    })
    .onFinalize(() => dragValue?.set(undefined))

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        // React Native derives the adjustable trait on iOS from this name only, not from role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={{ width: size, height: size }}
      >
        {children}
      </View>
    </GestureDetector>
  )
}
