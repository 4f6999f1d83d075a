import { clamp } from "es-toolkit/math"
import type { ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import Svg, { Circle, Path, Rect } from "react-native-svg"

import { useColor } from "@/components/ui/use-color"
import type { FocusPlatform } from "@/services/focus-mode"

const PHONE_WIDTH = 258
/** The phone continues below the lower edge of the picture. */
const VISIBLE_HEIGHT = 278
const TOP_MARGIN = 28
const BEZEL_WIDTH = 7
const CORNER_RADII = { ios: 38, android: 26 }
const FULL_SIZE_WINDOW_HEIGHT = 844
const MIN_SCALE = 0.6

interface PhoneIllustrationProps {
  platform: FocusPlatform
  /** The content of the drawn phone's screen. */
  children: ReactNode
}

/** Decorative: the text of each step says everything that its picture shows. */
export function PhoneIllustration({ platform, children }: PhoneIllustrationProps): ReactNode {
  const heightRatio = useWindowDimensions().height / FULL_SIZE_WINDOW_HEIGHT
  // The text below keeps its height, so the picture shrinks faster than the window.
  const scale = clamp(heightRatio ** 2, MIN_SCALE, 1)
  return (
    <View
      aria-hidden
      className="items-center justify-end overflow-hidden rounded-[28px] bg-tint"
      style={{ height: Math.round((VISIBLE_HEIGHT + TOP_MARGIN) * scale) }}
    >
      <View style={{ transform: [{ scale }], transformOrigin: "bottom" }}>
        <PhoneFrame platform={platform} />
        <View className="absolute inset-x-5 top-[50px] gap-2.5">{children}</View>
      </View>
    </View>
  )
}

function PhoneFrame({ platform }: { platform: FocusPlatform }): ReactNode {
  const bezelColor = useColor("bezel")
  const screenColor = useColor("display")
  const indicatorColor = useColor("track")
  return (
    <Svg width={PHONE_WIDTH} height={VISIBLE_HEIGHT}>
      <Rect
        x={BEZEL_WIDTH / 2}
        y={BEZEL_WIDTH / 2}
        width={PHONE_WIDTH - BEZEL_WIDTH}
        height={2 * VISIBLE_HEIGHT}
        rx={CORNER_RADII[platform]}
        fill={screenColor}
        stroke={bezelColor}
        strokeWidth={BEZEL_WIDTH}
      />
      {platform === "ios" ? (
        <Rect x={94} y={19} width={70} height={19} rx={9.5} fill={bezelColor} />
      ) : (
        <Circle cx={PHONE_WIDTH / 2} cy={28} r={7} fill={bezelColor} />
      )}
      <Path
        d="M38 28h24M192 28h2M207 28h13"
        stroke={indicatorColor}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  )
}
