import { range } from "es-toolkit/math"
import { InputOTP } from "heroui-native/input-otp"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { DirectionalView } from "@/components/ui/directional-view"
import { Field } from "@/components/ui/text-field"
import { normalizeDigits } from "@/localization/digits"
import { ROOM_CODE_LENGTH } from "@protocol/fields"

/** The input cuts text to this length before it reports it, so it leaves room for spaces and words. */
const MAX_PASTE_LENGTH = 100

interface RoomCodeFieldProps {
  code: string
  isUnknown: boolean
  onChange: (code: string) => void
  onFocus: () => void
}

function extractCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, "").slice(0, ROOM_CODE_LENGTH)
}

export function RoomCodeField({
  code,
  isUnknown,
  onChange,
  onFocus,
}: RoomCodeFieldProps): ReactNode {
  const { t } = useTranslation()
  const label = t("ensemble.roomCode")
  return (
    <Field label={label} errorMessage={isUnknown ? t("ensemble.unknownCode") : undefined}>
      <DirectionalView direction="ltr">
        <InputOTP
          value={code}
          maxLength={MAX_PASTE_LENGTH}
          isInvalid={isUnknown}
          onChange={(text) => onChange(extractCode(text))}
          onFocus={onFocus}
          pasteTransformer={extractCode}
          textInputProps={{
            inputAccessoryViewButtonLabel: t("common.done"),
            // The defaults make the system offer codes from text messages.
            autoComplete: "off",
            textContentType: "none",
            // The defaults are untranslated texts about passcodes.
            accessibilityLabel: label,
            accessibilityHint: undefined,
            accessibilityRole: undefined,
            accessibilityValue: undefined,
          }}
        >
          {range(ROOM_CODE_LENGTH).map((index) => (
            <InputOTP.Slot
              key={index}
              index={index}
              className="h-[60px] flex-1 rounded-2xl border border-border shadow-none"
            >
              <InputOTP.SlotValue
                animation={false}
                maxFontSizeMultiplier={1.4}
                className="text-[26px] leading-[32px]"
              />
              <InputOTP.SlotCaret />
            </InputOTP.Slot>
          ))}
        </InputOTP>
      </DirectionalView>
    </Field>
  )
}
