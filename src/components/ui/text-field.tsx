import { Input } from "heroui-native/input"
import type { ReactNode } from "react"
import { type TextInputProps, View } from "react-native"
import { cn } from "tailwind-variants"

import { MAX_FONT_SCALE, Text } from "./text"

interface FieldProps {
  label: string
  errorMessage?: string
  children: ReactNode
}

/** A form control with its label above and its error below. */
export function Field({ label, errorMessage, children }: FieldProps): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="section" className="px-1">
        {label}
      </Text>
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" variant="detail" className="px-1 text-danger">
          {errorMessage}
        </Text>
      )}
    </View>
  )
}

interface TextFieldProps extends TextInputProps, Omit<FieldProps, "children"> {
  /** Short text at the end of the input, such as a character count. */
  suffix?: string
}

export function TextField({ label, errorMessage, suffix, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={label} errorMessage={errorMessage}>
      <View className="justify-center">
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="secondary"
          isInvalid={errorMessage !== undefined}
          className={cn(
            "min-h-[52px] rounded-2xl border border-border bg-field px-4 font-normal text-[16px]",
            // HeroUI's `android:border-transparent` outranks a class without that prefix.
            errorMessage === undefined && "android:border-border",
            suffix !== undefined && "pe-16"
          )}
          {...props}
        />
        {suffix !== undefined && (
          <View className="absolute end-4">
            <Text variant="detail" maxFontSizeMultiplier={1.3}>
              {suffix}
            </Text>
          </View>
        )}
      </View>
    </Field>
  )
}
