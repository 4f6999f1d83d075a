/** Calls `inspectFile` for each command-line path. A file that fails does not stop the others. */
export async function inspectFiles(
  usage: string,
  inspectFile: (filePath: string) => Promise<void>
): Promise<void> {
  const filePaths = process.argv.slice(2)
  if (filePaths.length === 0) {
    console.error(`Usage: ${usage}`)
    process.exitCode = 2
  }
  for (const filePath of filePaths) {
    await inspectFile(filePath).catch((error: unknown) => {
      console.error(`${filePath}: ${String(error)}`)
      process.exitCode = 1
    })
  }
}
