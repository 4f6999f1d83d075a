import { readdirSync, readFileSync } from "node:fs"
import { basename, join } from "node:path"

import { z } from "zod"

const RESOURCE_DIRECTORY = join(__dirname, "../src/localization/resources")

/** Expo writes each text into InfoPlist.strings without escaping it. */
const textSchema = z.string().regex(/^[^"\\]+$/)

const resourceSchema = z.object({
  permissions: z.object({ camera: textSchema, microphone: textSchema }),
})

type PermissionTexts = Record<"NSCameraUsageDescription" | "NSMicrophoneUsageDescription", string>

export function listLanguageTags(): string[] {
  return readdirSync(RESOURCE_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => basename(fileName, ".json"))
}

/** Reads the texts of the iOS permission prompts from the translations of `languageTag`. */
export function readPermissionTexts(languageTag: string): PermissionTexts {
  const json = readFileSync(join(RESOURCE_DIRECTORY, `${languageTag}.json`), "utf8")
  const { camera, microphone } = resourceSchema.parse(JSON.parse(json)).permissions
  return { NSCameraUsageDescription: camera, NSMicrophoneUsageDescription: microphone }
}
