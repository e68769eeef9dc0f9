import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Language } from '../src/domain/settings';

const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');

/** Text that the operating system shows, so it is compiled into the native projects. */
export interface NativeStrings {
  appName: string;
  cameraPermission: string;
}

export function readNativeStrings(language: Language): NativeStrings {
  const filePath = path.join(LOCALES_DIRECTORY, language, 'native.json');
  if (language !== 'en' && !existsSync(filePath)) return readNativeStrings('en');
  return JSON.parse(readFileSync(filePath, 'utf8')) as NativeStrings;
}
