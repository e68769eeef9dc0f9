import { memoizeByText } from '../memoizeByText';
import { isMostly } from '../table/resolveRoles';
import { isMeasurementRole } from '../table/types';
import type { CsvTable } from '../table/types';
import { findDayPeriod } from '../vocabulary/dayPeriodTerms';
import type { DayPeriod } from '../vocabulary/dayPeriodTerms';
import { SUMMARY_TERMS } from '../vocabulary/headerTerms';
import { toWords } from '../vocabulary/terms';

import { findColumnIndexes } from './planSources';
import { getCell } from './readValues';

type Row = readonly string[];

/** Reads the words that say what kind of row it is. */
export interface RowLabelReader {
  /** Returns a label such as `Average`, or null for a row of measurements. */
  readSummaryLabel: (row: Row) => string | null;
  readDayPeriod: (row: Row) => DayPeriod | null;
}

const LABEL_PATTERN = /^\D{1,30}$/;

export function createRowLabelReader({ columns, rows }: CsvTable): RowLabelReader {
  // A value that every row has, such as the meter `Nova Max`, labels none of them.
  const isConstant = (index: number): boolean =>
    rows.every(({ cells }) => cells[index] === rows[0]?.cells[index]);
  const labelIndexes = findColumnIndexes(
    columns,
    'ignored',
    'date',
    'time',
    'meridiem',
    'mealContext',
  );
  // To the right of the measurements, `Average` is a rating or a measuring mode.
  const measurementIndex = columns.findIndex(({ role }) => isMeasurementRole(role));
  const summaryIndexes = labelIndexes.filter(
    (index) => index < measurementIndex && !isConstant(index),
  );
  const periodIndexes = labelIndexes.filter(
    (index) =>
      index < measurementIndex ||
      isMostly(columns[index]?.sampleCells ?? [], (cell) => findDayPeriod(cell) !== null),
  );

  function createReader<TValue extends string>(
    indexes: readonly number[],
    parseLabel: (label: string) => TValue | null,
  ): (row: Row) => TValue | null {
    const parse = memoizeByText(parseLabel);
    return (row) => {
      for (const index of indexes) {
        const cell = getCell(row, index);
        const value = LABEL_PATTERN.test(cell) ? parse(cell) : null;
        if (value !== null) return value;
      }
      return null;
    };
  }

  return {
    readSummaryLabel: createReader(summaryIndexes, (label) =>
      SUMMARY_TERMS.test(toWords(label)) ? label : null,
    ),
    readDayPeriod: createReader(periodIndexes, findDayPeriod),
  };
}
