import { type ReactNode, useState } from "react"
import { type LayoutRectangle, View } from "react-native"

import { ScreenContent } from "./screen"

interface TwoColumnContentProps {
  /** Draws the dial or gauge of the start column, given the space that it has in points. */
  renderDisplay: (bounds: LayoutRectangle) => ReactNode
  /** The controls of the end column, which scroll when they overflow. */
  children: ReactNode
  /** Pinned below the controls. */
  footer?: ReactNode
}

/** The content of a tool screen on a phone in landscape. */
export function TwoColumnContent({
  renderDisplay,
  children,
  footer,
}: TwoColumnContentProps): ReactNode {
  const [bounds, setBounds] = useState<LayoutRectangle>()
  return (
    <View className="flex-1 flex-row">
      <View
        onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
        className="ms-4 mb-2 w-[46%] justify-center"
      >
        {bounds && bounds.height > 0 && renderDisplay(bounds)}
      </View>
      <View className="flex-1">
        <ScreenContent className="justify-evenly gap-2 pt-0 pb-1">{children}</ScreenContent>
        {footer}
      </View>
    </View>
  )
}
