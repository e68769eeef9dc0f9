import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Language } from '../src/domain/settings';

const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');

/** Text that the operating system shows, so it is compiled into the native projects. */
export interface NativeStrings {
  appName: string;
  cameraPermission: string;
}

export function readNativeStrings(language: Language): NativeStrings {
  const text = readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), 'utf8');
  return (JSON.parse(text) as { native: NativeStrings }).native;
}
