import { range } from "es-toolkit/math"
import { type ReactNode, useId } from "react"
import { View } from "react-native"
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg"

import { CARD_SIZE } from "./card-size"

export const STICKER_COLORS = {
  ink: "#1e1b4b",
  yellow: "#fde047",
  mint: "#5eead4",
  sky: "#bae6fd",
  shadow: "#1e1b4b47",
}

const RAY_COUNT = 12
const SCALLOP_COUNT = 20
const CONFETTI_COUNT_PER_STAR = 3

const SPARKLE_PATH = "M0-12Q2-2 12 0Q2 2 0 12Q-2 2-12 0Q-2-2 0-12Z"
const STRIP_PATH = "M-6-2.5h12a2.5 2.5 0 0 1 0 5h-12a2.5 2.5 0 0 1 0-5Z"
const DOT_PATH = "M-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0Z"

const { yellow, mint, sky } = STICKER_COLORS
const CONFETTI = [
  { d: SPARKLE_PATH, fill: "white", transform: "translate(300 58) scale(1.3)" },
  { d: STRIP_PATH, fill: yellow, transform: "translate(40 178) rotate(-35)" },
  { d: DOT_PATH, fill: mint, transform: "translate(312 250)" },
  { d: SPARKLE_PATH, fill: "white", transform: "translate(46 232)" },
  { d: STRIP_PATH, fill: mint, transform: "translate(252 30) rotate(30)" },
  { d: DOT_PATH, fill: sky, transform: "translate(54 128)" },
  { d: STRIP_PATH, fill: yellow, transform: "translate(330 100) rotate(60)" },
  { d: DOT_PATH, fill: yellow, transform: "translate(204 24)" },
  { d: STRIP_PATH, fill: sky, transform: "translate(26 258) rotate(40)" },
  { d: SPARKLE_PATH, fill: yellow, transform: "translate(330 286) scale(0.8)" },
  { d: SPARKLE_PATH, fill: yellow, transform: "translate(328 30) scale(0.6)" },
  { d: DOT_PATH, fill: "white", transform: "translate(20 146) scale(0.7)" },
  { d: STRIP_PATH, fill: "white", transform: "translate(336 222) rotate(-50)" },
  { d: SPARKLE_PATH, fill: mint, transform: "translate(24 120) scale(0.7)" },
  { d: DOT_PATH, fill: mint, transform: "translate(68 260) scale(0.8)" },
]

function formatPolarPoint(radius: number, turns: number): string {
  const angle = 2 * Math.PI * turns
  return `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`
}

function buildRay(rayIndex: number): string {
  const startPoint = formatPolarPoint(400, rayIndex / RAY_COUNT)
  const endPoint = formatPolarPoint(400, (rayIndex + 0.5) / RAY_COUNT)
  return `M0 0L${startPoint}L${endPoint}Z`
}

function buildScallop(scallopIndex: number): string {
  return `A20 20 0 0 1 ${formatPolarPoint(100, (scallopIndex + 1) / SCALLOP_COUNT)}`
}

const RAYS_PATH = range(RAY_COUNT).map(buildRay).join("")
const ROSETTE_PATH = `M100 0${range(SCALLOP_COUNT).map(buildScallop).join("")}Z`

/** The gradient, the rosette behind the accuracy, and confetti that grows with `stars`. */
export function ColorfulBackdrop({ stars }: { stars: number }): ReactNode {
  const gradientId = useId()
  return (
    <View className="absolute inset-0">
      <Svg {...CARD_SIZE} viewBox="0 0 360 450">
        <Defs>
          <LinearGradient id={gradientId} x1="0.1" y1="0" x2="0.9" y2="1">
            <Stop offset="0" stopColor="#6d28d9" />
            <Stop offset="0.5" stopColor="#cf1a6e" />
            <Stop offset="0.75" stopColor="#d92b3a" />
            <Stop offset="1" stopColor="#f97316" />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={450} fill={`url(#${gradientId})`} />
        <G transform="translate(180 152)">
          <Path d={RAYS_PATH} fill="white" fillOpacity={0.07} />
          <Circle r={136} fill="white" fillOpacity={0.1} />
          <Path d={ROSETTE_PATH} fill={STICKER_COLORS.shadow} transform="translate(0 8)" />
          <Path
            d={ROSETTE_PATH}
            fill={yellow}
            stroke="white"
            strokeWidth={5}
            strokeLinejoin="round"
          />
          <Circle r={89} fill="none" stroke="#facc15" strokeWidth={3} />
        </G>
        {CONFETTI.slice(0, stars * CONFETTI_COUNT_PER_STAR).map((shape) => (
          <Path key={shape.transform} {...shape} />
        ))}
      </Svg>
    </View>
  )
}
