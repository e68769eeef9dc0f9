import type { DeviceLocale } from '../../src/domain/settings';
import type { HapticEffect, System } from '../../src/services/system';

export interface FakeSystem extends System {
  locale: DeviceLocale;
  openSettingsCount: number;
  playedHaptics: HapticEffect[];
  setFontScale: (fontScale: number) => void;
}

let idCount = 0;
const ID_PREFIX = Math.random().toString(16).slice(2, 10).padEnd(8, '0');

/** Has a uuid's form and length, and stays unique across reloads of the preview. */
function createId(): string {
  idCount += 1;
  return `${ID_PREFIX}-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createFakeSystem(locale: Partial<DeviceLocale> = {}): FakeSystem {
  const fontScaleListeners = new Set<() => void>();
  let fontScale = 1;
  const system: FakeSystem = {
    appVersion: '1.0.0',
    locale: {
      languageCodes: ['en'],
      regionCode: 'IN',
      uses24HourClock: true,
      decimalSeparator: '.',
      ...locale,
    },
    openSettingsCount: 0,
    playedHaptics: [],
    createId,
    getLocale: () => system.locale,
    getFontScale: () => fontScale,
    setFontScale(newFontScale) {
      fontScale = newFontScale;
      fontScaleListeners.forEach((listener) => listener());
    },
    subscribeToFontScale(listener) {
      fontScaleListeners.add(listener);
      return () => fontScaleListeners.delete(listener);
    },
    openSettings() {
      system.openSettingsCount += 1;
      return Promise.resolve();
    },
    playHaptic: (effect) => system.playedHaptics.push(effect),
  };
  return system;
}
