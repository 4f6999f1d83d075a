const expoPreset = require("jest-expo/jest-preset")

const ALIASES = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@dev/(.*)$": "<rootDir>/dev/$1",
  "^@protocol/(.*)$": "<rootDir>/protocol/$1",
}

const ASSET_TRANSFORM = { "\\.(musicxml|ogg)$": "<rootDir>/dev/testing/asset-path-transformer.js" }

const GESTURE_HANDLER_SOURCE = "<rootDir>/node_modules/react-native-gesture-handler/src"

/** Name prefixes of the packages that publish only ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  "@exodus/bytes",
  "@expo",
  "@hugeicons/react-native",
  "@lodev09",
  "@react-native",
  "encoding-sniffer",
  "expo",
  "heroui-native",
  "react-native",
  "standard-navigation",
  "uniwind",
]

const sharedOptions = {
  roots: ["<rootDir>"],
  modulePathIgnorePatterns: ["<rootDir>/build"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
}

module.exports = {
  // The first screen test in a worker compiles every route.
  testTimeout: 300_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  projects: [
    {
      ...sharedOptions,
      displayName: "rules",
      testMatch: ["**/__tests__/**/*.test.ts"],
      testEnvironment: "node",
      moduleNameMapper: ALIASES,
      transform: { ...ASSET_TRANSFORM, "\\.[jt]sx?$": "babel-jest" },
    },
    {
      ...sharedOptions,
      displayName: "screens",
      testMatch: ["**/__tests__/**/*.test.tsx"],
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver",
      setupFilesAfterEnv: ["<rootDir>/dev/testing/setup-screens.ts"],
      transform: ASSET_TRANSFORM,
      moduleNameMapper: {
        ...ALIASES,
        "^react-native-gesture-handler$": `${GESTURE_HANDLER_SOURCE}/index.ts`,
        "^react-native-gesture-handler/ReanimatedSwipeable$": `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable/index.ts`,
      },
    },
  ],
}
