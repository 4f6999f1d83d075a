/** Opens the browser's file dialog. Resolves with no files when the user cancels. */
export function openFileDialog(): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement("input")
    const handleClose = (): void => {
      resolve([...(input.files ?? [])])
      input.remove()
    }
    input.type = "file"
    input.multiple = true
    input.hidden = true
    input.addEventListener("change", handleClose)
    input.addEventListener("cancel", handleClose)
    document.body.append(input)
    input.click()
  })
}
