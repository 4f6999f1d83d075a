import { readdirSync, rmSync, writeFileSync } from "node:fs"
import path from "node:path"

import type { SampleManifest, SampleManifests } from "@/services/sample-manifest"

import { reportBank } from "./bank-report"
import {
  buildSamples,
  type BuiltSample,
  type InstrumentSource,
  SAMPLES_DIRECTORY,
} from "./sample-builder"

/** `relativePath` is relative to src/assets/samples. */
export function writeJsonFile(relativePath: string, value: unknown): void {
  writeFileSync(path.join(SAMPLES_DIRECTORY, relativePath), `${JSON.stringify(value, null, 2)}\n`)
}

function deleteUnlistedSamples(bankName: string, samples: readonly BuiltSample[]): void {
  const listedPaths = new Set(
    samples.map(({ sample }) => path.join(SAMPLES_DIRECTORY, sample.path))
  )
  const bankDirectory = path.join(SAMPLES_DIRECTORY, bankName)
  for (const relativePath of readdirSync(bankDirectory, { recursive: true, encoding: "utf8" })) {
    const filePath = path.join(bankDirectory, relativePath)
    if (filePath.endsWith(".ogg") && !listedPaths.has(filePath)) rmSync(filePath)
  }
}

/** Replaces src/assets/samples/`bankName`, and reports the new bank's measurements. */
export function writeBank(
  bankName: keyof SampleManifests,
  sources: readonly InstrumentSource[]
): void {
  const bank: Record<string, BuiltSample[]> = {}
  const manifest: SampleManifest = {}
  for (const source of sources) {
    bank[source.name] = buildSamples(bankName, source)
    const samples = bank[source.name].map(({ sample }) => sample)
    manifest[source.name] = { releaseSec: source.releaseSec, samples }
  }
  writeJsonFile(`${bankName}/manifest.json`, manifest)
  deleteUnlistedSamples(bankName, Object.values(bank).flat())
  reportBank(bank)
}
