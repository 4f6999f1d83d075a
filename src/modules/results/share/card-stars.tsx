import StarIcon from "@hugeicons/core-free-icons/StarIcon"
import { HugeiconsIcon } from "@hugeicons/react-native"
import { range } from "es-toolkit/math"
import type { ReactNode } from "react"
import { View } from "react-native"

import { MAX_STAR_COUNT } from "../game-result"
import { toPoints } from "./card-size"

interface CardStarsProps {
  stars: number
  earnedColor: string
  emptyColor: string
}

export function CardStars({ stars, earnedColor, emptyColor }: CardStarsProps): ReactNode {
  return (
    <View className="flex-row" style={{ gap: toPoints(4) }}>
      {range(MAX_STAR_COUNT).map((starIndex) => {
        const color = starIndex < stars ? earnedColor : emptyColor
        return (
          <HugeiconsIcon
            key={starIndex}
            icon={StarIcon}
            size={toPoints(28)}
            color={color}
            fill={color}
          />
        )
      })}
    </View>
  )
}
