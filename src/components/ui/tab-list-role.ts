import { type AccessibilityProps, Platform } from "react-native"

/** VoiceOver says "tab, 1 of 5" only inside a `tabbar`, a role that Android rejects. */
export const TAB_LIST_ROLE_PROPS: AccessibilityProps =
  Platform.OS === "ios" ? { role: undefined, accessibilityRole: "tabbar" } : { role: "tablist" }
