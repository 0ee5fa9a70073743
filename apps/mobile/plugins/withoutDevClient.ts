import { createRunOncePlugin, type ConfigPlugin } from "expo/config-plugins";

/**
 * Expo applies expo-dev-client's plugin to any project that can resolve the package, and npm hoists
 * it from dev/. That plugin runs once per name, so registering the name first turns it off.
 */
const withoutDevClient: ConfigPlugin = createRunOncePlugin((config) => config, "expo-dev-client");

export default withoutDevClient;
