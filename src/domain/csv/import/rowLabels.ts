import { memoizeByText } from '../memoizeByText';
import { isMeasurementRole } from '../table/types';
import type { Column } from '../table/types';
import { findDayPeriod } from '../vocabulary/dayPeriodTerms';
import type { DayPeriod } from '../vocabulary/dayPeriodTerms';
import { SUMMARY_TERMS } from '../vocabulary/headerTerms';
import { toWords } from '../vocabulary/terms';

import { findColumnIndexes } from './planSources';
import { getCell } from './readValues';

type Row = readonly string[];

/** Reads the words to the left of a row's measurements, which say what kind of row it is. */
export interface RowLabelReader {
  /** Returns a label such as `Average`, or null for a row of measurements. */
  readSummaryLabel: (row: Row) => string | null;
  readDayPeriod: (row: Row) => DayPeriod | null;
}

const LABEL_PATTERN = /^\D{1,30}$/;

export function createRowLabelReader(columns: readonly Column[]): RowLabelReader {
  const measurementIndex = columns.findIndex(({ role }) => isMeasurementRole(role));
  const labelIndexes = findColumnIndexes(
    columns,
    'ignored',
    'date',
    'time',
    'meridiem',
    'mealContext',
  ).filter((index) => index < measurementIndex);

  function createReader<TValue extends string>(
    parseLabel: (label: string) => TValue | null,
  ): (row: Row) => TValue | null {
    const parse = memoizeByText(parseLabel);
    return (row) => {
      for (const index of labelIndexes) {
        const cell = getCell(row, index);
        const value = LABEL_PATTERN.test(cell) ? parse(cell) : null;
        if (value !== null) return value;
      }
      return null;
    };
  }

  return {
    readSummaryLabel: createReader((label) => (SUMMARY_TERMS.test(toWords(label)) ? label : null)),
    readDayPeriod: createReader(findDayPeriod),
  };
}
