import { toInstant } from '../domain/dates/timestamp';
import { createEmptyDiary } from '../domain/diary';
import type { Diary } from '../domain/diary';
import { createDefaultSettings } from '../domain/settings';

import type { StoreServices } from './types';

/** The diary of a first launch, with a new anonymousId. */
export function createInitialDiary({
  system,
  clock,
}: Pick<StoreServices, 'system' | 'clock'>): Diary {
  const createdAt = toInstant(clock.getNow().epochMs);
  return createEmptyDiary(createDefaultSettings(system.getLocale(), system.createId(), createdAt));
}
