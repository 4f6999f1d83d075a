import type { ReactNode } from "react"
import { View, type ViewProps } from "react-native"
import { LayoutDirection } from "uniwind"

interface DirectionalViewProps extends ViewProps {
  direction: "ltr" | "rtl"
}

/** A view whose content runs in `direction`, whatever the direction of the app's language. */
export function DirectionalView({ direction, style, ...props }: DirectionalViewProps): ReactNode {
  // LayoutDirection sets `direction` on a `display: contents` node, where Yoga ignores it.
  return (
    // oxlint-disable-next-line react/forbid-elements -- It still selects the `rtl:` class variants.
    <LayoutDirection rtl={direction === "rtl"}>
      <View style={[{ direction }, style]} {...props} />
    </LayoutDirection>
  )
}
