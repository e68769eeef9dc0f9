import type { LocalDate } from '../../dates/localDate';
import { DATE_ORDERS } from '../cells/calendarDate';
import type { DateCandidates, DateOrder } from '../cells/calendarDate';

import type { ImportQuestions } from './types';

function countMeanings(date: DateCandidates, orders: readonly DateOrder[]): number {
  return new Set(orders.map((order) => date[order])).size;
}

/** Returns the order that every date of the file allows, or the question to ask. */
export function settleDateOrder(
  dates: readonly DateCandidates[],
  today: LocalDate,
): DateOrder | NonNullable<ImportQuestions['dateOrder']> {
  const validOrders = DATE_ORDERS.filter((order) => dates.every((date) => date[order] !== null));
  // Almost any 27.02.26 also reads as year first; a date in the future rules that reading out.
  // It never wins alone, because one mistyped day, as in 31.02.26, would select it.
  const isYearFirstPossible =
    validOrders.length > 1 &&
    !dates.some((date) => date.yearFirst !== date.dayFirst && (date.yearFirst ?? '') > today);
  const possibleOrders = validOrders.filter(
    (order) => order !== 'yearFirst' || isYearFirstPossible,
  );

  // With no order that fits every row, the file mixes orders and the user picks one.
  const options =
    possibleOrders.length > 0
      ? possibleOrders
      : DATE_ORDERS.filter((order) =>
          dates.some((date) => date[order] !== null && countMeanings(date, DATE_ORDERS) > 1),
        );
  const differingDates = dates.filter((date) => countMeanings(date, options) > 1);
  const example =
    differingDates.find((date) => options.every((order) => date[order] !== null)) ??
    differingDates[0];
  return example ? { options, example } : (options[0] ?? 'dayFirst');
}
