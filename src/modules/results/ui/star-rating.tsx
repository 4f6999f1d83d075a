import StarIcon from "@hugeicons/core-free-icons/StarIcon"
import { range } from "es-toolkit/math"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, { ZoomIn } from "react-native-reanimated"

import { Icon } from "@/components/ui/icon"

import { MAX_STAR_COUNT } from "../game-result"

const STAR_INTERVAL_MS = 160

interface StarRatingProps {
  stars: number
  /** The size of one star in points. */
  size?: number
  /** Brings the earned stars in one by one, unless Reduce Motion is on. */
  isAnimated?: boolean
}

export function StarRating({ stars, size = 14, isAnimated = false }: StarRatingProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="img"
      aria-label={t("result.stars", { stars, total: MAX_STAR_COUNT })}
      className="flex-row"
      style={{ gap: Math.round(size / 12) }}
    >
      {range(stars).map((starIndex) => (
        <Animated.View
          key={starIndex}
          entering={isAnimated ? ZoomIn.delay((starIndex + 1) * STAR_INTERVAL_MS) : undefined}
        >
          <Icon icon={StarIcon} size={size} color="star" fillOpacity={1} />
        </Animated.View>
      ))}
      {range(stars, MAX_STAR_COUNT).map((starIndex) => (
        <View key={starIndex} className="opacity-25">
          <Icon icon={StarIcon} size={size} fillOpacity={0.4} />
        </View>
      ))}
    </View>
  )
}
