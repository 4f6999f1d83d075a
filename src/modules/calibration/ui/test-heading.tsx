import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"

export function TestHeading({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <View className="items-center gap-1.5">
      <Text
        role="heading"
        variant="headline"
        maxFontSizeMultiplier={1.3}
        className="max-w-[260px] text-center"
      >
        {title}
      </Text>
      <Text className="text-center text-muted">{hint}</Text>
    </View>
  )
}
