import Constants from "expo-constants"

import { getDevelopmentServerUrl } from "./ensemble-socket"

/** Returns the address set at build time or, in development, the server on Metro's host. */
export function getEnsembleServerUrl(): string | undefined {
  const configuredUrl = process.env.EXPO_PUBLIC_ENSEMBLE_URL
  if (configuredUrl) return configuredUrl

  const metroHost = Constants.expoConfig?.hostUri
  if (!__DEV__ || metroHost === undefined) return undefined
  return getDevelopmentServerUrl(new URL(`http://${metroHost}`).hostname)
}
