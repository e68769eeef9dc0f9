import { useMemo, useState } from 'react';

import type { LocalDate } from '../domain/dates/localDate';
import { addPeriods, getDateRange, isDateInRange } from '../domain/dates/period';
import type { DateRange, Period } from '../domain/dates/period';

import { useToday } from './useNow';

export interface PeriodSelection {
  period: Period;
  /** Keeps its reference until a bound changes. */
  range: DateRange;
  hasNext: boolean;
  setPeriod: (period: Period) => void;
  showPrevious: () => void;
  showNext: () => void;
  showDate: (date: LocalDate) => void;
}

export function usePeriodSelection(initialPeriod: Period = 'week'): PeriodSelection {
  const today = useToday();
  const [period, setPeriod] = useState(initialPeriod);
  /** Null follows today, also across midnight. */
  const [anchorDate, setAnchorDate] = useState<LocalDate | null>(null);
  const date = anchorDate ?? today;
  const range = useMemo(() => getDateRange(period, date), [period, date]);

  function showDate(newDate: LocalDate): void {
    setAnchorDate(isDateInRange(today, getDateRange(period, newDate)) ? null : newDate);
  }

  return {
    period,
    range,
    hasNext: range.endDate < today,
    setPeriod,
    showPrevious: () => showDate(addPeriods(date, period, -1)),
    showNext: () => showDate(addPeriods(date, period, 1)),
    showDate,
  };
}
