import { type ReactNode, useState } from "react"
import { cn } from "tailwind-variants"

import { DirectionalView } from "@/components/ui/directional-view"

export interface ViewportSize {
  width: number
  height: number
}

interface StaffViewportProps {
  className?: string
  children: (size: ViewportSize) => ReactNode
}

/** Measures the space for a staff, and lays its content out left to right in every language. */
export function StaffViewport({ className, children }: StaffViewportProps): ReactNode {
  const [size, setSize] = useState<ViewportSize>()
  return (
    <DirectionalView
      direction="ltr"
      testID="staff"
      className={cn("overflow-hidden", className)}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can report an empty layout.
        if (layout.width === 0 || layout.height === 0) return
        setSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) })
      }}
    >
      {size && children(size)}
    </DirectionalView>
  )
}
