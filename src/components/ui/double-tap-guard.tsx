import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"

import { useServices } from "@/services/context"

const DOUBLE_TAP_TIMEOUT_MS = 350

interface DoubleTapGuardProps {
  /** Changes when one control takes the position of another, as Stop does for Start. */
  contentKey: boolean | number
  className?: string
  children: ReactNode
}

/** Ignores touches briefly after `contentKey` changes, so that a double tap presses one control. */
export function DoubleTapGuard({
  contentKey,
  className,
  children,
}: DoubleTapGuardProps): ReactNode {
  const { clock } = useServices()
  const [touchableKey, setTouchableKey] = useState(contentKey)
  const isTouchable = contentKey === touchableKey

  useEffect(() => {
    if (isTouchable) return undefined
    return clock.setTimeout(() => setTouchableKey(contentKey), DOUBLE_TAP_TIMEOUT_MS)
  }, [clock, contentKey, isTouchable])

  return (
    <View className={className} style={{ pointerEvents: isTouchable ? "auto" : "none" }}>
      {children}
    </View>
  )
}
