import { getLocalDate } from '../../dates/timestamp';
import { roundHalfUp } from '../../numbers';
import { sortRecords } from '../../partitions';
import type { ProgressListener } from '../../progress';
import { convertToPounds } from '../../readings/bmi';
import { convertFromMgDl } from '../../readings/glucose';
import { READING_SCHEME } from '../../readings/partitionScheme';
import type {
  BMIEntry,
  BPReading,
  GlucoseReading,
  PulseReading,
  Reading,
} from '../../readings/types';
import type { Settings } from '../../settings';
import { getExportLabel } from '../vocabulary/exportLabels';
import type { ExportLabelKey } from '../vocabulary/exportLabels';

import { formatCsv } from './formatCsv';
import type { CsvColumn } from './formatCsv';

export type ExportOptions = Pick<Settings, 'language' | 'unitSystem' | 'glucoseUnit'> & {
  decimalSeparator: string;
};

/** Any reading, with the fields of the other metrics absent. */
type ExportedReading = Reading &
  Partial<Omit<BPReading & PulseReading & GlucoseReading & Omit<BMIEntry, 'category'>, 'category'>>;

/**
 * Glucose and weight are always written unrounded in the stored unit, which is what an import
 * reads. A user of the other unit gets a rounded column in that unit before it.
 */
function createColumns({
  language,
  unitSystem,
  glucoseUnit,
}: ExportOptions): CsvColumn<ExportedReading>[] {
  const createColumn = (
    key: ExportLabelKey,
    unit: string | null,
    getCell: (reading: ExportedReading) => string | number | null | undefined,
  ): CsvColumn<ExportedReading> => ({
    header: getExportLabel(key, language) + (unit === null ? '' : ` (${unit})`),
    getCell: (reading) => getCell(reading) ?? null,
  });
  const createLabelColumn = (
    key: ExportLabelKey,
    getKey: (reading: ExportedReading) => ExportLabelKey | null | undefined,
  ): CsvColumn<ExportedReading> =>
    createColumn(key, null, (reading) => {
      const labelKey = getKey(reading);
      return labelKey && getExportLabel(labelKey, language);
    });

  const mmolColumn = createColumn('glucose', 'mmol/L', ({ valueMgDl }) =>
    valueMgDl === undefined ? null : roundHalfUp(convertFromMgDl(valueMgDl, 'mmolL'), 1),
  );
  const poundColumn = createColumn('weight', 'lb', ({ weightKg }) =>
    weightKg === undefined ? null : roundHalfUp(convertToPounds(weightKg), 1),
  );
  return [
    createColumn('date', null, ({ measuredAt }) => getLocalDate(measuredAt)),
    createColumn('time', null, ({ measuredAt }) => measuredAt.slice(11, 19)),
    createColumn('systolic', 'mmHg', ({ systolic }) => systolic),
    createColumn('diastolic', 'mmHg', ({ diastolic }) => diastolic),
    createColumn('pulse', 'bpm', ({ pulse, bpm }) => bpm ?? pulse),
    ...(glucoseUnit === 'mmolL' ? [mmolColumn] : []),
    createColumn('glucose', 'mg/dL', ({ valueMgDl }) => valueMgDl),
    createLabelColumn('mealContext', ({ context }) => context),
    ...(unitSystem === 'imperial' ? [poundColumn] : []),
    createColumn('weight', 'kg', ({ weightKg }) => weightKg),
    createColumn('height', 'cm', ({ heightCm }) => heightCm),
    createColumn('bmi', null, ({ bmi }) => (bmi === undefined ? null : roundHalfUp(bmi, 1))),
    createColumn('note', null, ({ note }) => note),
    createLabelColumn('position', ({ position }) => position),
    createLabelColumn('arm', ({ arm }) => arm),
    createLabelColumn('mood', ({ mood }) => mood),
    createLabelColumn('tag', ({ tag }) => tag),
    createLabelColumn('signalQuality', ({ signalQuality }) => signalQuality),
    createColumn('durationSec', null, ({ durationSec }) => durationSec || null),
    createLabelColumn('inputUnits', ({ inputUnits }) => inputUnits),
    // The prefix keeps a spreadsheet from reading +05:00 as a formula.
    createColumn('timeZone', null, ({ measuredAt }) => `UTC${measuredAt.slice(19)}`),
  ];
}

/** Returns CSV text with one row per reading of any metric, oldest first. */
export function exportReadings(
  readings: readonly Reading[],
  options: ExportOptions,
  onProgress: ProgressListener,
): Promise<string[]> {
  const sortedReadings: ExportedReading[] = sortRecords(readings, READING_SCHEME);
  return formatCsv(sortedReadings, createColumns(options), options.decimalSeparator, onProgress);
}
