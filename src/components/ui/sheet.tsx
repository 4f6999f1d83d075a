import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon"
import { BottomSheet, type BottomSheetRef } from "heroui-native/bottom-sheet"
import { type ReactNode, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { type LayoutChangeEvent, Keyboard, ScrollView, useWindowDimensions } from "react-native"

import { IconButton } from "./icon-button"
import { RevealRowContext } from "./sheet-scroll"

const MAX_BODY_HEIGHT_RATIO = 0.65

export interface SheetControlProps {
  title: string
  isOpen: boolean
  onClose: () => void
}

interface SheetProps extends SheetControlProps {
  /** Called once the sheet has left the screen. */
  onDismissed?: () => void
  children: ReactNode
}

/** A native bottom sheet as high as its content, which scrolls when it is long. */
export function Sheet({ title, isOpen, onClose, onDismissed, children }: SheetProps): ReactNode {
  const { t } = useTranslation()
  const { height: windowHeight } = useWindowDimensions()
  const sheetRef = useRef<BottomSheetRef>(null)
  const scrollRef = useRef<ScrollView>(null)
  const isPresentedRef = useRef(false)
  const maxBodyHeight = windowHeight * MAX_BODY_HEIGHT_RATIO

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return
    isPresentedRef.current = isOpen
    Keyboard.dismiss()
    void (isOpen ? sheetRef.current?.present() : sheetRef.current?.dismiss())
  }, [isOpen])

  function handleDismiss(): void {
    const isDismissedByGesture = isPresentedRef.current
    isPresentedRef.current = false
    if (isDismissedByGesture) onClose()
    onDismissed?.()
  }

  function revealRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const y = Math.max(0, layout.y - (maxBodyHeight - layout.height) / 2)
    scrollRef.current?.scrollTo({ y, animated: false })
  }

  return (
    <BottomSheet ref={sheetRef} scrollableRef={scrollRef} onDidDismiss={handleDismiss}>
      <BottomSheet.Content className="px-0 pb-4">
        <BottomSheet.Header className="flex-row items-center ps-5 pe-2">
          <BottomSheet.Title
            numberOfLines={2}
            className="flex-1 text-left leading-[1.6] font-semibold"
            maxFontSizeMultiplier={1.7}
          >
            {title}
          </BottomSheet.Title>
          <IconButton icon={Cancel01Icon} label={t("common.close")} onPress={onClose} />
        </BottomSheet.Header>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: maxBodyHeight }}
          contentContainerClassName="px-1"
        >
          <RevealRowContext value={revealRow}>{children}</RevealRowContext>
        </ScrollView>
      </BottomSheet.Content>
    </BottomSheet>
  )
}
