import { nanoid } from "nanoid/non-secure"

import type { IncomingFile } from "@/services/incoming-files"
import type { Services } from "@/services/services"
import { defineSingleton } from "@/services/singleton"

// The Import screen's `url` parameter names its files. These are the URLs that the app itself makes.

export const SAMPLE_SCORES_URL = "sordino://sample-scores"

const getPickedFilesByUrl = defineSingleton(() => new Map<string, IncomingFile[]>())

/** Holds `files` for the Import screen and returns their URL. */
export function registerPickedFiles(services: Services, files: IncomingFile[]): string {
  const url = `sordino://picked-files/${nanoid()}`
  getPickedFilesByUrl(services).set(url, files)
  return url
}

/** Returns the files registered under `url`, once. */
export function consumePickedFiles(services: Services, url: string): IncomingFile[] | undefined {
  const pickedFilesByUrl = getPickedFilesByUrl(services)
  const files = pickedFilesByUrl.get(url)
  pickedFilesByUrl.delete(url)
  return files
}
