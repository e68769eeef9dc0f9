import type { DiaryContents } from '../test/fakes/diary';
import type { FakeServices } from '../test/fakes/services';

export const SAMPLE_NAMES = ['empty', 'sample', 'tenYears'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

export interface PreviewOptions {
  /** Starts on a diary in memory. Without it, and without contents, AsyncStorage is used. */
  sample?: SampleName;
  /** Replaces the same fields of the sample. */
  contents?: DiaryContents;
  /** Starts on these raw rows in memory, for the states of damaged storage. */
  storageRows?: [string, string][];
  failsReads?: boolean;
  /** The phone's language, and the language of a sample. */
  language?: string;
  fontScale?: number;
  platform?: 'ios' | 'android';
  /** ISO 8601. Defaults to the computer's time. */
  time?: string;
  timeZoneId?: string;
}

declare global {
  /** Set by Playwright before the page loads. */
  var previewOptions: PreviewOptions | undefined;
  /** Lets Playwright operate the fakes. */
  var previewFakes: FakeServices;
}

/** The control panel passes its options in the address; Expo Go has none. */
export function readPreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(globalThis.location?.search);
  return {
    sample: SAMPLE_NAMES.find((name) => name === parameters.get('sample')),
    ...globalThis.previewOptions,
  };
}
