import type { Diary } from '../../domain/diary';
import type { KeyValueStorage } from '../../services/storage';

import { createDiaryWriter } from './diaryWriter';
import type { DiaryWriter } from './diaryWriter';
import { CURRENT_FORMAT, migrateDiary } from './format';
import type { StorageFormat } from './format';
import { readStoredDiary } from './readStoredDiary';
import { parseRowName } from './rowKeys';

/** The writer exists only after a successful read, so a failed read can never lead to a write. */
export async function openDiary(
  storage: KeyValueStorage,
  emptyDiary: Diary,
  format: StorageFormat = CURRENT_FORMAT,
): Promise<{ diary: Diary; writer: DiaryWriter }> {
  const stored = await readStoredDiary(storage, emptyDiary, format);
  const diary = migrateDiary(stored.diary, stored.formatVersion, format);
  const writer = createDiaryWriter(storage, stored, format.version);
  if (stored.unparsableRows.length === 0) return { diary, writer };

  const newDamagedRows = stored.unparsableRows.map(({ key }) => parseRowName(key.rowName));
  return { diary: { ...diary, damagedRows: [...diary.damagedRows, ...newDamagedRows] }, writer };
}
