import { Dialog } from "heroui-native/dialog"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native"

import { Button } from "./button"

/** Longer text scrolls, so that the buttons stay on screen at any text size. */
const MAX_TEXT_HEIGHT_RATIO = 0.5

interface ConfirmDialogProps {
  isOpen: boolean
  title: string
  message: string
  confirmLabel: string
  /** Defaults to "Cancel". */
  cancelLabel?: string
  isDestructive?: boolean
  onConfirm: () => void
  /** Called by the cancel button and by Android's back button. */
  onCancel: () => void
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation()
  const { height: windowHeight } = useWindowDimensions()

  useEffect(() => {
    if (isOpen) Keyboard.dismiss()
  }, [isOpen])

  return (
    <Dialog isOpen={isOpen} onOpenChange={onCancel} className="absolute">
      <Dialog.Portal>
        <Dialog.Overlay isCloseOnPress={false} />
        <Dialog.Content isSwipeable={false} className="w-full max-w-[420px] gap-2 self-center">
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="gap-2"
            style={{ maxHeight: windowHeight * MAX_TEXT_HEIGHT_RATIO }}
          >
            <Dialog.Title
              maxFontSizeMultiplier={1.7}
              className="text-left leading-[1.6] font-semibold"
            >
              {title}
            </Dialog.Title>
            <Dialog.Description
              maxFontSizeMultiplier={1.7}
              className="text-left leading-[1.6] font-normal"
            >
              {message}
            </Dialog.Description>
          </ScrollView>
          <View className="mt-4 flex-row flex-wrap-reverse gap-3">
            <Button
              label={cancelLabel ?? t("common.cancel")}
              variant="secondary"
              onPress={onCancel}
              className="max-w-full min-w-[110px] grow"
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={onConfirm}
              className="max-w-full min-w-[110px] grow"
            />
          </View>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  )
}
