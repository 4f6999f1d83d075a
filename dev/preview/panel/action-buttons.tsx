import { type ReactElement, useState } from "react"

import type { PreviewController } from "../controller"
import { openFileDialog } from "../file-dialog"

export function ActionButtons({ controller }: { controller: PreviewController }): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>()
  const [resultText, setResultText] = useState<string>()

  async function shareFile(): Promise<void> {
    const files = await openFileDialog()
    if (files.length > 0) controller.shareFiles(files)
  }

  async function eraseData(): Promise<void> {
    if (confirm("Erase this preview’s scores, log and settings?")) await controller.reinstallApp()
  }

  async function runCommand(command: () => unknown): Promise<void> {
    setErrorMessage(undefined)
    try {
      const result = await command()
      if (typeof result === "string") setResultText(result)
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
      {resultText !== undefined && <output>{resultText}</output>}
      {errorMessage !== undefined && <p role="alert">{errorMessage}</p>}
    </div>
  )
}
