import type { ReactNode } from "react"
import { View, type ViewProps } from "react-native"
import { cn } from "tailwind-variants"

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View className={cn("rounded-2xl border border-border bg-surface p-4", className)} {...props} />
  )
}
