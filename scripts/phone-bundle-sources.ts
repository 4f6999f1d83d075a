import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

import { z } from "zod"

export const PLATFORMS = ["android", "ios"]

const EXPORT_DIRECTORY = "build/phone"

const sourceMapSchema = z.object({ sources: z.array(z.string()) })

/** Lists the files in the output of `npm run export:phone`, by path from the repository root. */
export function readBundleSources(platform: string): string[] {
  const directory = join(EXPORT_DIRECTORY, "_expo/static/js", platform)
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(join(directory, fileName), "utf8"))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources)
}
