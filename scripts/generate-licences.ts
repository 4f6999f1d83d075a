import { readdirSync, readFileSync, writeFileSync } from "node:fs"
import path from "node:path"

import { uniq, uniqBy } from "es-toolkit/array"
import { z } from "zod"

import soundfontNotice from "@/assets/samples/soundfont/notice.json"
import type { LicenceNotice } from "@/modules/settings/licence-notice"

import { PLATFORMS, readBundleSources } from "./phone-bundle-sources"

const OUTPUT_PATH = "src/assets/licences.generated.json"
const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//

const manifestSchema = z.object({ name: z.string(), license: z.string() })

function readText(filePath: string): string {
  return readFileSync(filePath, "utf8").replaceAll("\r\n", "\n").trim()
}

function readFontNotice(name: string, licencePath: string): LicenceNotice {
  return { name, licence: "OFL-1.1", text: readText(path.join("node_modules", licencePath)) }
}

function readPackageNotice(directory: string): LicenceNotice {
  const manifest = manifestSchema.parse(JSON.parse(readText(path.join(directory, "package.json"))))
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)(\.\w+)?$/i.test(fileName))
    .map((fileName) => readText(path.join(directory, fileName)))
  const text = texts.join("\n\n") || `https://spdx.org/licenses/${manifest.license}`
  return { name: manifest.name, licence: manifest.license, text }
}

function readLibraryNotices(): LicenceNotice[] {
  const directories = PLATFORMS.flatMap(readBundleSources)
    .map((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[1])
    .filter((directory) => directory !== undefined)
  const notices = [
    ...uniq(directories).map(readPackageNotice),
    // A Gradle dependency of modules/qr-decoder, which no source map names.
    {
      name: "ZXing",
      licence: "Apache-2.0",
      text: "Copyright ZXing authors\n\nhttps://www.apache.org/licenses/LICENSE-2.0",
    },
  ]
  return uniqBy(notices, ({ name }) => name).sort((a, b) => a.name.localeCompare(b.name, "en"))
}

const noticesByCategory: Record<string, LicenceNotice[]> = {
  sounds: [
    { name: "MS Basic (MuseScore General)", licence: "MIT", text: soundfontNotice.text },
    {
      name: "AliExpress Erhu",
      licence: "CC0-1.0",
      text: "Erhu recordings by D. Smolken (Karoryfer Samples), in builds that include them.",
    },
    {
      name: "Flute Dizi C",
      licence: "CC0-1.0",
      text: "Dizi recordings by Hypnotriod (Freesound pack 21613), in builds that include them.",
    },
  ],
  fonts: [
    readFontNotice("Bravura", "@vexflow-fonts/bravura/LICENSE.txt"),
    readFontNotice("Inter", "@expo-google-fonts/inter/LICENSE_FONT"),
    readFontNotice("Source Serif 4", "@expo-google-fonts/source-serif-4/LICENSE_FONT"),
  ],
  libraries: readLibraryNotices(),
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(noticesByCategory, null, 2)}\n`)
