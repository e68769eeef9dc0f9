import { utf8toString } from '@exodus/bytes/utf8.js';
import { sum } from 'd3-array';
import { z } from 'zod';

import type { Diary } from '../diary';
import { forEachChunk } from '../progress';
import type { ProgressListener } from '../progress';

import {
  BACKUP_SETTINGS,
  BMI_ENTRY,
  BP_READING,
  DAMAGED_ROW,
  DOSE_LOG,
  GLUCOSE_READING,
  IMPORT_RECORD,
  INSTANT,
  MEDICATION,
  MEDICATION_CHANGE,
  MONITORING_PLAN,
  PULSE_READING,
} from './schemas';
import { FILE_PREFIX, FORMAT_NAME } from './serializeBackup';
import { BackupRefusalError } from './types';
import type { Backup, BackupFormat } from './types';

const UTF8_BYTE_ORDER_MARK = '\xEF\xBB\xBF';
const HEAD_BYTE_COUNT = 100;

const IDENTITY = z.object({ format: z.literal(FORMAT_NAME) });
const VERSION = z.object({ version: z.int().positive() });
const CONTENTS = z.object({ createdAt: INSTANT, diary: z.looseObject({}) });

/** The records are validated afterwards, in chunks. */
const RECORDS = z.custom<unknown[]>(Array.isArray);
const PARTITIONS = z
  .record(z.string(), RECORDS)
  .transform((months) => Object.values(months).flat());
const COLLECTIONS = z.object({
  bloodPressure: PARTITIONS,
  pulse: PARTITIONS,
  glucose: PARTITIONS,
  bmi: PARTITIONS,
  doses: PARTITIONS,
  medications: RECORDS,
  medicationChanges: RECORDS,
  monitoringPlans: RECORDS,
  imports: RECORDS,
});

function parseValue<TValue>(schema: z.ZodType<TValue>, value: unknown): TValue {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupRefusalError('invalid', z.prettifyError(result.error));
  return result.data;
}

function parseJson(fileBytes: Uint8Array): unknown {
  const hasByteOrderMark =
    String.fromCharCode(...fileBytes.subarray(0, 3)) === UTF8_BYTE_ORDER_MARK;
  const bytes = fileBytes.subarray(hasByteOrderMark ? UTF8_BYTE_ORDER_MARK.length : 0);
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTE_COUNT)).replace(/\s/g, '');
  const startsAsBackup = head.startsWith(FILE_PREFIX) || FILE_PREFIX.startsWith(head);
  // A large photo or video is refused without being decoded.
  if (!startsAsBackup && !head.startsWith('{')) {
    throw new BackupRefusalError('foreign', 'the file does not start with a JSON object');
  }
  try {
    return JSON.parse(utf8toString(bytes));
  } catch (error) {
    throw new BackupRefusalError(startsAsBackup ? 'incomplete' : 'foreign', String(error));
  }
}

function parseVersion(file: unknown, format: BackupFormat): number {
  if (!IDENTITY.safeParse(file).success) {
    throw new BackupRefusalError('foreign', `format is not ${FORMAT_NAME}`);
  }
  const { version } = parseValue(VERSION, file);
  if (version <= format.version) return version;
  throw new BackupRefusalError('newerVersion', `version=${version}; maximum is ${format.version}`);
}

/** A migration receives unvalidated data; its result is validated against the current schemas. */
function migrateContents(diary: object, version: number, format: BackupFormat): Diary {
  try {
    return format.migrate(diary as Diary, version);
  } catch (error) {
    throw new BackupRefusalError('invalid', `migration from version=${version}: ${String(error)}`);
  }
}

/** Validates the whole file. Rejects with BackupRefusalError. */
export async function parseBackup(
  bytes: Uint8Array,
  format: BackupFormat,
  onProgress: ProgressListener,
): Promise<Backup> {
  const file = parseJson(bytes);
  const version = parseVersion(file, format);
  const contents = parseValue(CONTENTS, file);
  const diary = migrateContents(contents.diary, version, format);
  const collections = parseValue(COLLECTIONS, diary);
  const recordCount = sum(Object.values(collections), (records) => records.length);
  let parsedCount = 0;

  async function parseRecords<TRecord extends { id: string }>(
    values: unknown[],
    schema: z.ZodType<TRecord>,
  ): Promise<TRecord[]> {
    // Six times faster without a JIT compiler; zod falls back where it cannot generate code.
    const compiledSchema = z.compile(schema);
    const recordsById = new Map<string, TRecord>();
    await forEachChunk(
      values,
      () => onProgress(parsedCount / recordCount),
      (chunk) => {
        for (const value of chunk) {
          const record = parseValue(compiledSchema, value);
          if (recordsById.has(record.id)) {
            throw new BackupRefusalError('invalid', `duplicate id=${record.id}`);
          }
          recordsById.set(record.id, record);
        }
        parsedCount += chunk.length;
      },
    );
    return [...recordsById.values()];
  }

  return {
    createdAt: contents.createdAt,
    settings: parseValue(BACKUP_SETTINGS, diary.settings),
    damagedRows: parseValue(z.array(DAMAGED_ROW), diary.damagedRows),
    bloodPressure: await parseRecords(collections.bloodPressure, BP_READING),
    pulse: await parseRecords(collections.pulse, PULSE_READING),
    glucose: await parseRecords(collections.glucose, GLUCOSE_READING),
    bmi: await parseRecords(collections.bmi, BMI_ENTRY),
    doses: await parseRecords(collections.doses, DOSE_LOG),
    medications: await parseRecords(collections.medications, MEDICATION),
    medicationChanges: await parseRecords(collections.medicationChanges, MEDICATION_CHANGE),
    monitoringPlans: await parseRecords(collections.monitoringPlans, MONITORING_PLAN),
    imports: await parseRecords(collections.imports, IMPORT_RECORD),
  };
}
