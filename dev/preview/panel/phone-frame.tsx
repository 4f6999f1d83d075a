import BatteryFullIcon from "@hugeicons/core-free-icons/BatteryFullIcon"
import HeadphonesIcon from "@hugeicons/core-free-icons/HeadphonesIcon"
import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon"
import { HugeiconsIcon } from "@hugeicons/react-native"
import type { ReactElement, ReactNode } from "react"
import { useWindowDimensions } from "react-native"

import type { PreviewState } from "../store"

const SCREEN_SIZES_PX = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
}

/** The space that panel.css gives to the panel, the bezel and the margins. */
const RESERVED_WIDTH_PX = 580
const RESERVED_HEIGHT_PX = 56

const STATUS_ICON_PROPS = { color: "white", size: 17, strokeWidth: 2 }

function StatusBar({ state }: { state: PreviewState }): ReactElement {
  return (
    <div className="preview-status-bar" aria-hidden>
      <span>
        9:41
        {state.isDoNotDisturbOn && <HugeiconsIcon icon={Moon02Icon} {...STATUS_ICON_PROPS} />}
      </span>
      <span>
        {state.switches.headphones !== "off" && (
          <HugeiconsIcon icon={HeadphonesIcon} {...STATUS_ICON_PROPS} />
        )}
        <HugeiconsIcon icon={BatteryFullIcon} color="white" size={24} />
      </span>
    </div>
  )
}

interface PhoneFrameProps {
  /** Undefined until the app has loaded. */
  state: PreviewState | undefined
  children: ReactNode
}

/** Draws a phone around `children` and scales it to fit the window, keeping its layout size. */
export function PhoneFrame({ state, children }: PhoneFrameProps): ReactElement {
  const windowSize = useWindowDimensions()
  const orientation = state?.switches.orientation ?? "portrait"
  const { width, height } = SCREEN_SIZES_PX[orientation]
  const scale = Math.min(
    1,
    (windowSize.width - RESERVED_WIDTH_PX) / width,
    (windowSize.height - RESERVED_HEIGHT_PX) / height
  )

  return (
    <main style={{ width: width * scale, height: height * scale }}>
      <div
        className="preview-phone"
        data-orientation={orientation}
        style={{ width, height, transform: `scale(${scale})` }}
      >
        {children}
        {state !== undefined && orientation === "portrait" && <StatusBar state={state} />}
      </div>
    </main>
  )
}
