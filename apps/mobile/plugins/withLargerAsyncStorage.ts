import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

/** Android's default is 6 MB, and a list of 20,000 camps takes about 15 MB. Nothing is reserved. */
const LIMIT_MB = "100";

const withLargerAsyncStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      LIMIT_MB,
    );
    return mod;
  });

export default withLargerAsyncStorage;
