import { useEffect, useRef } from "react"
import { AccessibilityInfo, Platform } from "react-native"

interface AnnouncementProps {
  message: string
}

function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message)
}

/** Has the screen reader speak `message` when it appears or changes. `role="alert"` alone is silent. */
export function Announcement({ message }: AnnouncementProps): null {
  useEffect(() => announceMessage(message), [message])
  return null
}

/** Speaks each change of `message` on iOS, which ignores `aria-live`. */
export function ChangeAnnouncement({ message }: AnnouncementProps): null {
  const previousMessageRef = useRef(message)
  useEffect(() => {
    if (Platform.OS === "ios" && message !== previousMessageRef.current) announceMessage(message)
    previousMessageRef.current = message
  }, [message])
  return null
}
