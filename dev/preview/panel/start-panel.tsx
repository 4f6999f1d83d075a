import { registerRootComponent } from "expo"

import { loadSwitches } from "../switches"
import { PanelPage } from "./panel-page"

/** Wider than any phone in landscape. */
const MIN_PANEL_WINDOW_WIDTH_PX = 1000

export function isPanelWindow(): boolean {
  const isInsidePanelPage = window.frameElement !== null
  const isWide = window.innerWidth >= MIN_PANEL_WINDOW_WIDTH_PX
  return !isInsidePanelPage && isWide && loadSwitches().panel === "auto"
}

export function startPanel(): void {
  // The iframe consumes the URL. A reload then restarts the app without applying it again.
  const appUrl = location.href
  history.replaceState(null, "", "/")
  registerRootComponent(() => <PanelPage appUrl={appUrl} />)
}
