import { type ReactElement, useState } from "react"

import type { PreviewController } from "../controller"
import { openFileDialog } from "../file-dialog"

export function ActionButtons({ controller }: { controller: PreviewController }): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>()

  async function shareFile(): Promise<void> {
    const files = await openFileDialog()
    if (files.length > 0) controller.shareFiles(files)
  }

  async function eraseData(): Promise<void> {
    if (confirm("Erase this preview’s scores, log and settings?")) await controller.reinstallApp()
  }

  async function runCommand(command: () => Promise<void> | void): Promise<void> {
    setErrorMessage(undefined)
    try {
      await command()
    } catch (error) {
      setErrorMessage(String(error))
    }
  }

  const buttons = [
    { label: "Share a file", command: shareFile },
    ...controller.actions.map(({ name, label }) => ({
      label,
      command: () => controller.runAction(name),
    })),
    { label: "Interrupt audio", command: controller.interruptAudio },
    { label: "Restart", command: controller.restartApp },
    { label: "Erase data", command: eraseData },
  ]

  return (
    <div className="preview-buttons">
      {buttons.map(({ label, command }) => (
        <button key={label} type="button" onClick={() => void runCommand(command)}>
          {label}
        </button>
      ))}
      {errorMessage !== undefined && <p role="alert">{errorMessage}</p>}
    </div>
  )
}
