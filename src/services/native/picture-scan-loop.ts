import { delay } from "es-toolkit/promise"
import type { PictureRef } from "expo-camera"

import type { Unsubscribe } from "@/lib/emitter"

import type { QrDecoderModule } from "../../../modules/qr-decoder"
import type { ScannerViewProps } from "../qr-scanner"

const SCAN_INTERVAL_MS = 200
/** A single capture also fails when the camera restarts, for example after backgrounding. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 10

interface PictureScanOptions extends ScannerViewProps {
  takePicture: () => Promise<PictureRef>
  decoder: QrDecoderModule
}

/** Takes and decodes one in-memory picture after another until the returned function is called. */
export function startPictureScanLoop(options: PictureScanOptions): Unsubscribe {
  const { takePicture, decoder, onScan, onError } = options
  let isStopped = false
  let failureCount = 0

  async function scanPicture(): Promise<string | null> {
    try {
      const picture = await takePicture()
      const text = await decoder.decodePicture(picture).finally(() => picture.release())
      failureCount = 0
      return text
    } catch {
      failureCount += 1
      return null
    }
  }

  async function runLoop(): Promise<void> {
    while (!isStopped) {
      const text = await scanPicture()
      if (isStopped) return
      if (failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) return onError()
      if (text !== null) onScan(text)
      await delay(SCAN_INTERVAL_MS)
    }
  }

  void runLoop()
  return () => {
    isStopped = true
  }
}
