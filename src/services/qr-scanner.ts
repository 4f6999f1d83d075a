import type { ComponentType } from "react"

import type { PermissionService } from "./permission"

export interface ScannerViewProps {
  /** Called with the text of each decoded QR code, repeatedly while it stays in view. */
  onScan: (text: string) => void
  /** Called when the camera cannot be opened. */
  onError: () => void
}

export interface QrScanner extends PermissionService {
  /** A camera preview that fills its parent and decodes on the device. */
  ScannerView: ComponentType<ScannerViewProps>
}
