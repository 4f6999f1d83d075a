import { Dialog } from "heroui-native/dialog"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "./button"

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
  return (
    <Dialog isOpen={isOpen} onOpenChange={onCancel} className="absolute">
      <Dialog.Portal>
        <Dialog.Overlay isCloseOnPress={false} />
        <Dialog.Content isSwipeable={false} className="w-full max-w-[420px] gap-2 self-center">
          <Dialog.Title className="font-semibold">{title}</Dialog.Title>
          <Dialog.Description className="font-normal">{message}</Dialog.Description>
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
