import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins"

const DATABASE_SIZE_MB = 64

/** Raises AsyncStorage's Android limit from 6 MB, which years of game results would exceed. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB)
    )
    return modConfig
  })

export default withAsyncStorageSize
