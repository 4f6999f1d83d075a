import { Children, type ReactNode } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import { tv, type VariantProps } from "tailwind-variants"

import { Announcement, ChangeAnnouncement } from "./announcement"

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
      section: "text-[12px] leading-[18px] font-semibold text-muted uppercase",
    },
  },
})

export const MAX_FONT_SCALE = 2

/** Large text grows less than body text, as the system's own does, so that long words stay whole. */
const VARIANT_MAX_FONT_SCALES: Partial<Record<string, number>> = {
  numeral: 1,
  headline: 1.4,
  title: 1.6,
}

/** The letters of Arabic, Devanagari, Bengali and Thai, without their digits. */
const COMPLEX_SCRIPT_PATTERN = /[\u0620-\u064a\u0671-\u06d3\u0904-\u0939\u0985-\u09b9\u0e01-\u0e2e]/

/** A phone clips stacked marks that leave the line box, and letter spacing breaks joined letters. */
const COMPLEX_SCRIPT_CLASS_NAME = "leading-[1.6] tracking-normal"

/** With a `lineHeight`, a rounding error in the view's height makes iOS shrink text to 4 points. */
const FITTED_TEXT_STYLE = { lineHeight: undefined }

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child === "string")
    .join("")
}

type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>

/** All app text. With `role="alert"` or `aria-live`, screen readers speak it unprompted. */
export function Text({ variant = "body", className, style, ...props }: TextProps): ReactNode {
  const text = getPlainText(props.children)
  const scriptClassName = COMPLEX_SCRIPT_PATTERN.test(text) && COMPLEX_SCRIPT_CLASS_NAME
  return (
    <>
      <NativeText
        maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
        className={getTextClassName({ variant, className: [className, scriptClassName] })}
        style={[style, props.adjustsFontSizeToFit && FITTED_TEXT_STYLE]}
        {...props}
      />
      {props.role === "alert" && <Announcement message={text} />}
      {props["aria-live"] !== undefined && <ChangeAnnouncement message={text} />}
    </>
  )
}
