import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon, type IconData } from "./icon"
import { ScreenContent } from "./screen"
import { Text } from "./text"

interface EmptyStateProps {
  icon: IconData
  title: string
  message: string
  /** The buttons that lead out of this state. */
  children?: ReactNode
}

/** Fills a screen that has nothing to show: empty, denied or failed. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScreenContent className="items-center justify-center gap-2 px-6 pb-16">
      <View className="mb-3 size-[88px] items-center justify-center rounded-[26px] border border-border bg-default">
        <Icon icon={icon} size={44} color="muted" />
      </View>
      <Text role="heading" variant="title" className="max-w-[256px] text-center">
        {title}
      </Text>
      <Text className="max-w-[300px] text-center text-[14px] leading-[22px] text-muted">
        {message}
      </Text>
      <View className="mt-5 max-w-full min-w-[220px] gap-2">{children}</View>
    </ScreenContent>
  )
}
