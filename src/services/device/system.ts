import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Dimensions } from 'react-native';

import type { DeviceLocale } from '../../domain/settings';
import type { HapticEffect, System } from '../system';

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

function getLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
    decimalSeparator: locales[0].decimalSeparator ?? '.',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}

export function createDeviceSystem(): System {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createId: randomUUID,
    getLocale,
    getFontScale: () => Dimensions.get('window').fontScale,
    subscribeToFontScale(listener) {
      const subscription = Dimensions.addEventListener('change', listener);
      return () => subscription.remove();
    },
    openSettings,
    playHaptic(effect) {
      // A phone without a vibration motor rejects; the feedback is optional.
      HAPTIC_PLAYERS[effect]().catch(() => undefined);
    },
  };
}
