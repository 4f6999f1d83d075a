import { Camera, CameraView } from "expo-camera"
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react"
import { StyleSheet } from "react-native"

import { type QrDecoderModule, qrDecoderModule } from "../../../modules/qr-decoder"
import type { QrScanner, ScannerViewProps } from "../qr-scanner"
import { startPictureScanLoop } from "./picture-scan-loop"

function IosScannerView({ onScan, onError }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  )
}

interface AndroidScannerViewProps extends ScannerViewProps {
  decoder: QrDecoderModule
}

/** expo-camera's Android scanner is ML Kit, which sends metrics to Google, so it is not linked. */
function AndroidScannerView({ decoder, onScan, onError }: AndroidScannerViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null)
  const [isCameraReady, setIsCameraReady] = useState(false)
  const reportScan = useEffectEvent(onScan)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    const camera = cameraRef.current
    if (!isCameraReady || camera === null) return undefined
    return startPictureScanLoop({
      decoder,
      takePicture: () => camera.takePictureAsync({ pictureRef: true, shutterSound: false }),
      onScan: (text) => reportScan(text),
      onError: () => reportError(),
    })
  }, [decoder, isCameraReady])

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      animateShutter={false}
      pictureSize="1280x960"
      onCameraReady={() => setIsCameraReady(true)}
      onMountError={onError}
    />
  )
}

function ScannerView(props: ScannerViewProps): ReactElement {
  if (qrDecoderModule === null) return <IosScannerView {...props} />
  return <AndroidScannerView decoder={qrDecoderModule} {...props} />
}

export function createNativeQrScanner(): QrScanner {
  return {
    ScannerView,
    getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  }
}
