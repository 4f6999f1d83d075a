import type { ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"

import { Icon, type IconData } from "./icon"
import { ScreenContent } from "./screen"
import { Text } from "./text"

/** In points, at the default text size. */
const MAX_TITLE_WIDTH = 256
const MAX_MESSAGE_WIDTH = 300

interface EmptyStateProps {
  icon: IconData
  title: string
  message: string
  /** The buttons that lead out of this state. */
  children?: ReactNode
}

/** Fills a screen that has nothing to show: empty, denied or failed. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { fontScale } = useWindowDimensions()
  return (
    <ScreenContent className="items-center justify-center gap-2 px-6 pb-16">
      <View className="mb-3 size-[88px] items-center justify-center rounded-[26px] border border-border bg-default">
        <Icon icon={icon} size={44} color="muted" />
      </View>
      <Text
        role="heading"
        variant="title"
        textBreakStrategy="balanced"
        lineBreakStrategyIOS="push-out"
        className="text-center"
        style={{ maxWidth: MAX_TITLE_WIDTH * fontScale }}
      >
        {title}
      </Text>
      <Text
        className="text-center text-[14px] leading-[22px] text-muted"
        style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}
      >
        {message}
      </Text>
      <View className="mt-5 max-w-full min-w-[220px] gap-2">{children}</View>
    </ScreenContent>
  )
}
