import { type PropsWithChildren, type ReactNode, useRef } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { cn } from "tailwind-variants"

const GUTTER = 16

type LayoutProps = PropsWithChildren<{ className?: string }>

/** Returns one inset for both sides, because a right-to-left layout swaps left and right. */
export function useSideInset(): number {
  const { left, right } = useSafeAreaInsets()
  return Math.max(left, right)
}

/** A screen's root. It keeps content clear of the status bar and of a notch in landscape. */
export function Screen({ className, children }: LayoutProps): ReactNode {
  const insets = useSafeAreaInsets()
  const paddingHorizontal = useSideInset()
  return (
    <View
      className={cn("flex-1 bg-background", className)}
      style={{ paddingTop: insets.top, paddingHorizontal }}
    >
      {children}
    </View>
  )
}

interface ScreenContentProps extends LayoutProps {
  /** Set when neither a footer nor the tab bar lies between the content and the home indicator. */
  hasBottomInset?: boolean
  /** Scrolls to the end on a resize, so that the keyboard does not hide a field there. */
  isPinnedToEnd?: boolean
}

/** A column that fills the screen, scrolls when it overflows and stays narrow on a tablet. */
export function ScreenContent({
  hasBottomInset = false,
  isPinnedToEnd = false,
  className,
  children,
}: ScreenContentProps): ReactNode {
  const insets = useSafeAreaInsets()
  const scrollRef = useRef<ScrollView>(null)
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={() => {
        if (isPinnedToEnd) scrollRef.current?.scrollToEnd()
      }}
      className="flex-1"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: hasBottomInset ? insets.bottom : 0 }}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View className={cn("w-full max-w-[640px] grow gap-4 self-center px-4 pt-2 pb-4", className)}>
        {children}
      </View>
    </ScrollView>
  )
}

/** A row of actions pinned above the home indicator. */
export function ScreenFooter({ className, children }: LayoutProps): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <View
      className={cn("border-t border-border pt-3", className)}
      style={{ paddingBottom: Math.max(insets.bottom, GUTTER) }}
    >
      <View className="w-full max-w-[640px] flex-row items-center gap-3 self-center px-4">
        {children}
      </View>
    </View>
  )
}
