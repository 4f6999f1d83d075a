import { useEffect } from "react"

import { createEmitter } from "@/lib/emitter"
import type { QrScanner, ScannerViewProps } from "@/services/qr-scanner"

import { createFakePermission, type FakePermission } from "./permission"

export interface FakeQrScanner extends QrScanner, FakePermission {
  /** Reports `text` to each mounted `ScannerView`. */
  emitScan: (text: string) => void
  emitError: () => void
}

export function createFakeQrScanner(): FakeQrScanner {
  const scans = createEmitter<string>()
  const errors = createEmitter()

  function ScannerView({ onScan, onError }: ScannerViewProps): null {
    useEffect(() => scans.subscribe(onScan), [onScan])
    useEffect(() => errors.subscribe(onError), [onError])
    return null
  }

  return { ...createFakePermission(), ScannerView, emitScan: scans.emit, emitError: errors.emit }
}
