import { getLocalDate, getLocalTime } from '../../dates/timestamp';
import type { DoseLog, DoseStatus } from '../../doses/types';
import type { ProgressListener } from '../../progress';

import { formatCsv } from './formatCsv';
import type { CsvColumn } from './formatCsv';

export type DoseExportLabels = Record<
  | 'date'
  | 'scheduledTime'
  | 'medication'
  | 'dosage'
  | 'status'
  | 'actedAt'
  | 'asNeeded'
  | DoseStatus,
  string
>;

/** Returns CSV text with one row per dose, in the given order. */
export function exportDoses(
  doses: readonly DoseLog[],
  labels: DoseExportLabels,
  decimalSeparator: string,
  onProgress: ProgressListener,
): Promise<string[]> {
  const columns: CsvColumn<DoseLog>[] = [
    { header: labels.date, getCell: (dose) => dose.localDate },
    { header: labels.scheduledTime, getCell: (dose) => dose.reminderTime ?? labels.asNeeded },
    { header: labels.medication, getCell: (dose) => dose.medicationName },
    { header: labels.dosage, getCell: (dose) => dose.dosage },
    { header: labels.status, getCell: (dose) => labels[dose.status] },
    {
      header: labels.actedAt,
      getCell: ({ actedAt }) => actedAt && `${getLocalDate(actedAt)} ${getLocalTime(actedAt)}`,
    },
  ];
  return formatCsv(doses, columns, decimalSeparator, onProgress);
}
