import { type ReactNode, useEffect } from "react"
import { useStore } from "zustand"

import type { QrScanner, ScannerViewProps } from "@/services/qr-scanner"

import type { PreviewStore } from "../store"
import { ImageScanner } from "./image-scanner"
import { createPreviewPermission } from "./permission"

interface PreviewScannerProps extends ScannerViewProps {
  store: PreviewStore
}

function PreviewScanner({ store, onScan, onError }: PreviewScannerProps): ReactNode {
  const isCameraMissing = useStore(store, (state) => state.switches.camera === "missing")

  useEffect(() => {
    if (isCameraMissing) onError()
  }, [isCameraMissing, onError])

  return isCameraMissing ? null : <ImageScanner onScan={onScan} />
}

export function createPreviewQrScanner(store: PreviewStore): QrScanner {
  return {
    ...createPreviewPermission(store, "camera"),
    ScannerView: (props) => <PreviewScanner store={store} {...props} />,
  }
}
