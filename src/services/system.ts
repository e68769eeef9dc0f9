import type { DeviceLocale } from '../domain/settings';

export type HapticEffect = 'selection' | 'success' | 'warning';

/** The operating system's settings and small facilities. */
export interface System {
  appVersion: string;
  createId: () => string;
  getLocale: () => DeviceLocale;
  getFontScale: () => number;
  /** Returns the function that unsubscribes. */
  subscribeToFontScale: (listener: () => void) => () => void;
  openSettings: () => Promise<void>;
  playHaptic: (effect: HapticEffect) => void;
}
