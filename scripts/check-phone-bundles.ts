import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

import { z } from "zod"

const EXPORT_DIRECTORY = "build/phone"
const PLATFORMS = ["android", "ios"]

/** Source maps name each file by its path from the repository root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/dev\//
const ENTRY_SOURCE = "/index.tsx"

const sourceMapSchema = z.object({ sources: z.array(z.string()) })

function readBundleSources(platform: string): string[] {
  const directory = join(EXPORT_DIRECTORY, "_expo/static/js", platform)
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(join(directory, fileName), "utf8"))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources)
}

function checkBundle(platform: string): void {
  const sources = readBundleSources(platform)
  // With another path format, the pattern would match nothing and the check would always pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source maps do not name ${ENTRY_SOURCE}`)
  }

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}`)
  }
  console.log(`${platform}: ${sources.length} sources, none from dev/`)
}

PLATFORMS.forEach(checkBundle)
