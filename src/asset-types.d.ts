declare module "*.musicxml" {
  import type { AssetModule } from "@/services/asset-module"

  const asset: AssetModule
  export default asset
}
