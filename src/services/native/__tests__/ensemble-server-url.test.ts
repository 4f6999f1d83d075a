import { getEnsembleServerUrl } from "../ensemble-server-url"

jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "192.168.1.20:8081" } }))

it.each([
  { isDevelopment: false, configuredUrl: "wss://example.com", expectedUrl: "wss://example.com" },
  { isDevelopment: true, configuredUrl: "wss://example.com", expectedUrl: "wss://example.com" },
  { isDevelopment: true, configuredUrl: "", expectedUrl: "ws://192.168.1.20:8787" },
  { isDevelopment: false, configuredUrl: "", expectedUrl: undefined },
])(
  'returns $expectedUrl for the setting "$configuredUrl" when __DEV__ is $isDevelopment',
  ({ isDevelopment, configuredUrl, expectedUrl }) => {
    Object.assign(globalThis, { __DEV__: isDevelopment })
    process.env.EXPO_PUBLIC_ENSEMBLE_URL = configuredUrl

    expect(getEnsembleServerUrl()).toBe(expectedUrl)
  }
)
