import { getLinkingURL } from "expo-linking"
import { nanoid } from "nanoid/non-secure"

import { getImportPath, isFileUrl, SHARE_URL, SHORTCUT_CALLBACK_URL } from "./system-urls"

interface SystemPathEvent {
  path: string
  /** True when `path` launched the app. */
  initial: boolean
}

/** Maps a URL from the system to a route, or to null to stay on the current screen. */
export function redirectSystemPath({ path, initial }: SystemPathEvent): string | null {
  if (path.startsWith(SHORTCUT_CALLBACK_URL)) return initial ? "/" : null

  // The suffix makes a second share differ from the first, so an open Import screen receives it.
  if (path.startsWith(SHARE_URL)) return getImportPath(`${SHARE_URL}/${nanoid()}`)

  if (isFileUrl(path)) {
    // Android repeats the launch URL after a reload. `receiveFiles` clears expo-linking's copy.
    const isAlreadyReceived = initial && getLinkingURL() === null
    return isAlreadyReceived ? "/" : getImportPath(path)
  }
  return path
}
