import { uniq } from "es-toolkit/array"

/** Returns the members of `filePaths` that are inside `directoryPath`, at any depth. */
export function filterDescendantPaths(filePaths: string[], directoryPath: string): string[] {
  return filePaths.filter((filePath) => filePath.startsWith(`${directoryPath}/`))
}

/** Returns the names of the files and directories directly inside `directoryPath`. */
export function listChildNames(filePaths: string[], directoryPath: string): string[] {
  const childNames = filterDescendantPaths(filePaths, directoryPath).map(
    (filePath) => filePath.slice(directoryPath.length + 1).split("/")[0]
  )
  return uniq(childNames)
}
