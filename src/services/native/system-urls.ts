// The URLs that the system opens the app with. The scheme is declared in app.config.ts.

/** expo-sharing reports every Android share as this URL and holds the files itself. */
export const SHARE_URL = "sordino://expo-sharing"

/** The prefix of the URLs with which iOS Shortcuts returns to the app. */
export const SHORTCUT_CALLBACK_URL = "sordino://shortcut-callback"

/** True for the URL of a local file: `content:` on Android, `file:` on iOS. */
export function isFileUrl(url: string): boolean {
  return url.startsWith("content:") || url.startsWith("file:")
}

/** Returns the path of the Import screen, whose `url` parameter then equals `url`. */
export function getImportPath(url: string): string {
  // expo-router decodes a parameter twice: when it parses the path and in useLocalSearchParams.
  return `/import?url=${encodeURIComponent(encodeURIComponent(url))}`
}
