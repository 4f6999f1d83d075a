import type { PropsWithChildren, ReactNode } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

const MIN_BOTTOM_PADDING = 8
const MAX_HEIGHT_RATIO = 0.6

interface ControlPanelProps extends PropsWithChildren {
  /** Stays in view when large text makes the rest scroll. */
  footer?: ReactNode
}

/** The controls below the staff. They take space from the music rather than cover it. */
export function ControlPanel({ footer, children }: ControlPanelProps): ReactNode {
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  return (
    <View
      className="-mx-px shrink rounded-t-3xl border border-b-0 border-border bg-surface"
      style={{
        maxHeight: height * MAX_HEIGHT_RATIO,
        paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING),
      }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-[760px] self-center px-4 pt-1.5"
      >
        {children}
      </ScrollView>
      {footer !== undefined && (
        <View className="w-full max-w-[760px] self-center px-4 pt-1.5">{footer}</View>
      )}
    </View>
  )
}
