import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "tailwind-variants"

import { DirectionalView } from "@/components/ui/directional-view"
import { Icon, type IconData } from "@/components/ui/icon"

import { HighlightedRow, Label, Placeholder } from "./parts"

interface ShortcutTileProps {
  icon?: IconData
  name?: string
  isHighlighted?: boolean
}

/** A tile of the Shortcuts library. Without `icon` and `name` it stands for any other shortcut. */
export function ShortcutTile({ icon, name, isHighlighted = false }: ShortcutTileProps): ReactNode {
  return (
    <View
      className={cn(
        "h-[74px] flex-1 items-start justify-between rounded-2xl p-2.5",
        isHighlighted ? "bg-accent" : "bg-surface"
      )}
    >
      {icon ? (
        <Icon icon={icon} color={isHighlighted ? "accent-foreground" : "muted"} fillOpacity={1} />
      ) : (
        <View className="size-5 rounded-md bg-track/70" />
      )}
      {name === undefined ? (
        <Placeholder width={56} />
      ) : (
        <Label
          className={cn("text-[12px] font-semibold", isHighlighted && "text-accent-foreground")}
        >
          {name}
        </Label>
      )}
    </View>
  )
}

const RTL_LETTER_PATTERN = /[\u05d0-\u06d3]/

/**
 * An action in the Shortcuts editor. Each `<b>` element of `sentence` is one of its parameters.
 * The direction follows `sentence`, which is English in a language that iOS lacks, such as Persian.
 */
export function ShortcutAction({
  icon,
  sentence,
}: {
  icon: IconData
  sentence: string
}): ReactNode {
  const segments = sentence
    .split(/<\/?b>/)
    .map((text, segmentIndex) => ({ text: text.trim(), isParameter: segmentIndex % 2 === 1 }))
    .filter(({ text }) => text !== "")
  return (
    <DirectionalView direction={RTL_LETTER_PATTERN.test(sentence) ? "rtl" : "ltr"}>
      <HighlightedRow className="flex-wrap gap-x-1 gap-y-1.5 py-3">
        <Icon icon={icon} size={18} color="link" fillOpacity={0.2} />
        {segments.map(({ text, isParameter }, segmentIndex) => (
          <View
            key={segmentIndex}
            className={cn("max-w-full", isParameter && "rounded-md bg-link/8 px-1 py-0.5")}
          >
            <Label className={cn("text-[12px]", isParameter && "text-link")}>{text}</Label>
          </View>
        ))}
      </HighlightedRow>
    </DirectionalView>
  )
}
