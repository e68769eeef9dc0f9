import type { TFunction } from 'i18next';

import type { Column, ColumnRole, CsvTable } from '../../domain/csv/table/types';

const MAX_LISTED_NAME_COUNT = 6;

export function getColumnName({ header }: Column, columnIndex: number, t: TFunction): string {
  return header === '' ? t('csv.columns.unnamed', { number: columnIndex + 1 }) : header;
}

export function getRoleLabel(role: ColumnRole, t: TFunction): string {
  switch (role) {
    case 'date':
    case 'time':
      return t(`common.${role}`);
    case 'systolic':
    case 'diastolic':
    case 'weight':
    case 'height':
      return t(`readings.${role}`);
    case 'pulse':
    case 'glucose':
      return t(`readings.metric.${role}`);
    case 'ignored':
    case 'bloodPressure':
    case 'value':
    case 'unit':
    case 'type':
    case 'mealContext':
    case 'person':
    case 'note':
      return t(`csv.columns.role.${role}`);
    case 'mealFlag':
      return t('csv.columns.role.mealContext');
    default:
      return t('csv.columns.role.detail');
  }
}

/** Names the columns that hold data and are left out, so that none is dropped unnoticed. */
export function describeUnusedColumns(tables: readonly CsvTable[], t: TFunction): string {
  const names = tables.flatMap(({ columns }) =>
    columns.flatMap((column, index) =>
      column.role === 'ignored' && column.sampleCells.length > 0
        ? [getColumnName(column, index, t)]
        : [],
    ),
  );
  if (names.length === 0) return t('csv.columns.allUsed');
  const suffix = names.length > MAX_LISTED_NAME_COUNT ? '…' : '';
  return t('csv.columns.unused', {
    names: names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') + suffix,
  });
}
