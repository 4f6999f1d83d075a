import type { AssetModule } from "@/services/asset-module"
import type { SampleManifest, SampleManifests } from "@/services/sample-manifest"

// `require.context` bundles recorded/ when that directory exists. Only Metro implements it, so only
// the audio outputs of the entry points import this file.
const sampleModules = require.context("./", true, /\.(ogg|json)$/)

function readManifest(directory: keyof SampleManifests): SampleManifest {
  const moduleKey = `./${directory}/manifest.json`
  return sampleModules.keys().includes(moduleKey) ? sampleModules<SampleManifest>(moduleKey) : {}
}

export function getBundledManifests(): SampleManifests {
  return { soundfont: readManifest("soundfont"), recorded: readManifest("recorded") }
}

export function getSampleAsset(samplePath: string): AssetModule {
  return sampleModules<AssetModule>(`./${samplePath}`)
}
