import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { useNotice } from "@/components/ui/use-notice"
import { useServices } from "@/services/context"
import { getStorageFaultStore } from "@/storage/fault-store"

/** Tells the user about each failed write, and once about unreadable values. */
export function StorageFaultNotices(): null {
  const { t } = useTranslation()
  const showNotice = useNotice()
  const { unreadableKeys, lastWriteFailure } = useStore(getStorageFaultStore(useServices()))
  const hasUnreadableValue = unreadableKeys.length > 0

  const showFault = useEffectEvent((fault: "unreadable" | "writeFailed") =>
    showNotice({
      title: t(`errors.${fault}.title`),
      message: t(`errors.${fault}.message`),
      isError: true,
    })
  )

  useEffect(() => {
    if (hasUnreadableValue) showFault("unreadable")
  }, [hasUnreadableValue])

  useEffect(() => {
    if (lastWriteFailure !== undefined) showFault("writeFailed")
  }, [lastWriteFailure])

  return null
}
