import { range as createRange } from 'd3-array';

import { getLocalDate, getToday } from '../../domain/dates/timestamp';
import { calculateAdherence } from '../../domain/doses/adherence';
import type { DoseLog, MedicationChange } from '../../domain/doses/types';
import { formatSchedule, joinDetails } from '../../i18n/doseText';
import type { Formatter } from '../../i18n/formatter';
import { describeMedicationChange } from '../../i18n/medicationChange';
import type { ReportContent } from '../content';
import { groupItems } from '../groupItems';
import { createGap, createHeading } from '../layout/blocks';
import { createTable } from '../layout/table';
import type { Table, TableColumn, TableRow } from '../layout/table';
import type { ReportContext } from '../types';

/** More changes than this are listed two to a row, so that they stay on page 1. */
const MAX_FULL_WIDTH_CHANGE_COUNT = 4;

/** `93% · 28 of 30 doses`, and the number of as-needed doses, which adherence excludes. */
function describeDoses(doses: readonly DoseLog[], { t, formatPercent }: Formatter): string {
  const { percent, takenCount, dueCount } = calculateAdherence(doses);
  const asNeededCount = doses.filter(
    (dose) => dose.scheduledAt === null && dose.status === 'taken',
  ).length;
  const text = joinDetails([
    percent !== null && formatPercent(percent),
    percent !== null && t('medications.adherence.fraction', { takenCount, count: dueCount }),
    asNeededCount > 0 &&
      t('common.labelledValue', {
        label: t('medications.frequency.asNeeded'),
        value: asNeededCount,
      }),
  ]);
  return text || t('medications.adherence.none');
}

function describeAdherence(doses: readonly DoseLog[], { t, formatPercent }: Formatter): string {
  const { percent, takenCount, skippedCount, missedCount } = calculateAdherence(doses);
  if (percent === null) return t('medications.adherence.none');
  return joinDetails([
    t('common.labelledValue', {
      label: t('medications.adherence.title'),
      value: formatPercent(percent),
    }),
    t('medications.adherence.counts', { takenCount, skippedCount, missedCount }),
  ]);
}

/** Active medicines, then the paused and deleted ones whose doses count towards the total. */
function listMedicineRows({ medications, doses }: ReportContent, formatter: Formatter): TableRow[] {
  const dosesById = groupItems(doses, (dose) => dose.medicationId);
  const activeRows = medications
    .filter((medication) => medication.active)
    .map((medication) => ({
      cells: [
        medication.name,
        medication.dosage,
        formatSchedule(formatter, medication),
        describeDoses(dosesById.get(medication.id) ?? [], formatter),
      ],
    }));
  const inactiveRows = [...dosesById].flatMap(([medicationId, medicationDoses]): TableRow[] => {
    const medication = medications.find(({ id }) => id === medicationId);
    const lastDose = medicationDoses.at(-1);
    if (medication?.active || !lastDose) return [];
    const cells = [
      medication?.name ?? lastDose.medicationName,
      medication?.dosage ?? lastDose.dosage,
      formatter.t(`medications.history.changes.${medication ? 'paused' : 'stopped'}`),
      describeDoses(medicationDoses, formatter),
    ];
    return [{ cells, isMuted: true }];
  });
  return [...activeRows, ...inactiveRows];
}

export function createMedicineTable(content: ReportContent, context: ReportContext): Table {
  const { formatter, now, widthPx } = context;
  const { t, formatDate } = formatter;
  const title = t('report.document.medicinesOn', {
    date: formatDate(getToday(now), 'dayMonthYearShort'),
  });
  return createTable(
    createHeading(title, describeAdherence(content.doses, formatter), widthPx),
    [
      { title: t('medications.history.medicine'), weight: 22, style: 'strong' },
      { title: t('medications.editor.dosage'), weight: 14, style: 'small' },
      { title: t('report.document.schedule'), weight: 35, style: 'small' },
      { title: t('medications.adherence.title'), weight: 29, style: 'small' },
    ],
    listMedicineRows(content, formatter),
    widthPx,
  );
}

/** Numbered like the markers on the blood pressure chart. */
export function createChangeTable(
  changes: readonly MedicationChange[],
  { formatter: { t, formatDate }, widthPx }: ReportContext,
): Table {
  const changesPerRow = changes.length > MAX_FULL_WIDTH_CHANGE_COUNT ? 2 : 1;
  const changeColumns: TableColumn[] = [
    { title: '', weight: 4.5, style: 'value' },
    { title: t('common.date'), weight: 14.5, style: 'number' },
    { title: t('history.changes.legend'), weight: 100 / changesPerRow - 19, style: 'small' },
  ];
  const changeCells = changes.map((change, index) => [
    String(index + 1),
    formatDate(getLocalDate(change.changedAt), 'dayMonthYearShort'),
    describeMedicationChange(change, t),
  ]);
  const rows = createRange(0, changes.length, changesPerRow).map((index) => ({
    cells: changeCells.slice(index, index + changesPerRow).flat(),
  }));
  const columns = createRange(changesPerRow).flatMap(() => changeColumns);
  return createTable(createGap(10), columns, rows, widthPx);
}
