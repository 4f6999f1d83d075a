const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")

/** Creates the Metro configuration of the Expo project in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [__dirname]
  config.resolver.assetExts.push("ogg", "musicxml")

  // Uniwind resolves both paths against the working directory, which must be the repository root.
  return withUniwindConfig(config, {
    cssEntryFile: "./src/global.css",
    dtsFile: "./src/uniwind-types.d.ts",
  })
}

module.exports = { createMetroConfig }
