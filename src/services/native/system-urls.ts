/** Returns the path of the Import screen for the files behind `url`. */
export function getImportPath(url: string): string {
  return `/import?url=${encodeURIComponent(url)}`
}
