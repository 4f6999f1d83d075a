import type { ReactNode } from "react"
import { View } from "react-native"

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string
  /** In [0, 1]. */
  progress: number
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const percentage = Math.round(progress * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-link" style={{ width: `${percentage}%` }} />
    </View>
  )
}
