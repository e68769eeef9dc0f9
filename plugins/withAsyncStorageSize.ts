import type { ConfigPlugin } from 'expo/config-plugins';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

/** Android's default of 6 MB is full after three years of heavy use. */
const DATABASE_SIZE_MB = 256;

export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
