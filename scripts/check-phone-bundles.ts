import { PLATFORMS, readBundleSources } from "./phone-bundle-sources"

const DEVELOPMENT_SOURCE_PATTERN = /^\/dev\//
const ENTRY_SOURCE = "/index.tsx"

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
