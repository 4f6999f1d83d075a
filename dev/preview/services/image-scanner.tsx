import decodeQrCode from "jsqr"
import { type ChangeEvent, type CSSProperties, type ReactElement, useState } from "react"

const SCANNER_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "grid",
  placeContent: "center",
  padding: "25%",
  background: "#18181b",
  color: "#fafafa",
  font: "15px/1.4 system-ui, sans-serif",
  textAlign: "center",
}

const INPUT_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  opacity: 0,
  cursor: "pointer",
}

async function decodeImage(file: File): Promise<string> {
  const image = await createImageBitmap(file)
  const context = new OffscreenCanvas(image.width, image.height).getContext("2d")
  if (context === null) throw new Error("OffscreenCanvas has no 2d context")

  // The decoder ignores alpha and would read a transparent background as black.
  context.fillStyle = "white"
  context.fillRect(0, 0, image.width, image.height)
  context.drawImage(image, 0, 0)
  const { data } = context.getImageData(0, 0, image.width, image.height)
  const qrCode = decodeQrCode(data, image.width, image.height)
  if (qrCode === null) throw new Error(`"${file.name}" contains no QR code`)
  return qrCode.data
}

/** Stands in for the camera: fills its parent and decodes the QR code in a chosen image. */
export function ImageScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false)

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    const file = event.target.files?.[0]
    if (file === undefined) return
    event.target.value = ""
    setHasFailed(false)
    decodeImage(file).then(onScan, () => setHasFailed(true))
  }

  return (
    <div style={SCANNER_STYLE}>
      {hasFailed ? "No QR code found. Choose another image" : "Choose an image of a QR code"}
      <input
        type="file"
        accept="image/*"
        aria-label="QR code image"
        style={INPUT_STYLE}
        onChange={handleChange}
      />
    </div>
  )
}
