import type { ReactNode } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import { tv, type VariantProps } from "tailwind-variants"

// React Native mirrors `text-left` in a right-to-left layout; the default alignment does not follow.
const getTextClassName = tv({
  base: "text-left font-normal text-foreground",
  variants: {
    variant: {
      numeral: "text-[64px] leading-[72px] font-semibold tracking-[-2px] tabular-nums",
      headline: "text-[26px] leading-[32px] font-semibold tracking-[-0.5px]",
      title: "text-[22px] leading-[28px] font-semibold tracking-[-0.4px]",
      strong: "text-[16px] leading-[22px] font-semibold",
      body: "text-[16px] leading-[22px]",
      label: "text-[14px] leading-[20px] font-semibold",
      detail: "text-[13px] leading-[18px] text-muted",
      section: "text-[12px] leading-[16px] font-semibold text-muted uppercase",
    },
  },
  defaultVariants: { variant: "body" },
})

const MAX_FONT_SCALE = 2

type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>

/** All app text. A numeral is large already, so it ignores the system text size. */
export function Text({ variant, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "numeral" ? 1 : MAX_FONT_SCALE}
      className={getTextClassName({ variant, className })}
      {...props}
    />
  )
}
