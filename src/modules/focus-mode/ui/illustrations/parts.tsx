import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { Icon, type IconData } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

type PartProps = PropsWithChildren<{ className?: string }>

/** A word in a picture, which keeps its size at any system text size. */
export function Label({ className, children }: PartProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={2}
      className={cn("shrink text-[13px] leading-[17px] font-medium", className)}
    >
      {children}
    </Text>
  )
}

export function ScreenTitle({ children }: PropsWithChildren): ReactNode {
  return <Label className="text-center text-[15px] leading-[20px] font-semibold">{children}</Label>
}

/** Stands for text that does not matter to the step. */
export function Placeholder({ width }: { width: number }): ReactNode {
  return <View className="h-2 rounded-full bg-track/70" style={{ width }} />
}

export function Row({ className, children }: PartProps): ReactNode {
  return (
    <View
      className={cn(
        "min-h-10 flex-row items-center gap-2.5 rounded-[14px] bg-surface px-3 py-1.5",
        className
      )}
    >
      {children}
    </View>
  )
}

export function PlaceholderRow({ icon, width }: { icon?: IconData; width: number }): ReactNode {
  return (
    <Row>
      {icon ? (
        <Icon icon={icon} size={18} color="muted" />
      ) : (
        <View className="size-6 rounded-full bg-track/70" />
      )}
      <Placeholder width={width} />
    </Row>
  )
}

/** The row that the step is about. */
export function HighlightedRow({ className, children }: PartProps): ReactNode {
  return (
    <View className="-m-1 rounded-[18px] bg-link/20 p-1">
      <Row className={cn("min-h-12 border-2 border-link px-2.5", className)}>{children}</Row>
    </View>
  )
}
