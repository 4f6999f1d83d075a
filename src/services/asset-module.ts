/** The value of an imported asset file: a registry id in a phone bundle, otherwise a URL or path. */
export type AssetModule = number | string
