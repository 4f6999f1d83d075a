import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { noop } from "es-toolkit/function"
import { useFonts } from "expo-font"
import { type ReactElement, useState, useSyncExternalStore } from "react"

import type { PreviewController } from "../controller"
import { ControlPanel } from "./control-panel"
import { PhoneFrame } from "./phone-frame"

import "./panel.css"
import "./phone-frame.css"

/** Runs the app in an iframe, so that its sheets and window dimensions are those of a phone. */
export function PanelPage({ appUrl }: { appUrl: string }): ReactElement {
  useFonts({ Inter_400Regular, Inter_600SemiBold })
  const [controller, setController] = useState<PreviewController>()
  const [isRestarting, setIsRestarting] = useState(false)
  const state = useSyncExternalStore(
    (listener) => controller?.subscribe(listener) ?? noop,
    () => controller?.getState()
  )

  function connectApp(appWindow: Window | null): void {
    setController(appWindow?.preview)
    setIsRestarting(false)
    appWindow?.addEventListener("beforeunload", () => setIsRestarting(true))
  }

  return (
    <div className="preview-page">
      <PhoneFrame state={state}>
        <iframe
          title="Sordino"
          src={appUrl}
          onLoad={(event) => connectApp(event.currentTarget.contentWindow)}
        />
      </PhoneFrame>
      <aside className="preview-panel" aria-label="Preview controls" inert={isRestarting}>
        {controller && state && <ControlPanel controller={controller} state={state} />}
      </aside>
    </div>
  )
}
