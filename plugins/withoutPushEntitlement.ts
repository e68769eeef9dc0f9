import type { ConfigPlugin } from 'expo/config-plugins';
import { withEntitlementsPlist } from 'expo/config-plugins';

/**
 * expo-notifications adds the push entitlement, which local notifications do not need.
 * Mods run in reverse order of registration, so this plugin must be registered before that one.
 */
export const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
