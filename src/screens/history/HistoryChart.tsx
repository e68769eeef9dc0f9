import { useState } from 'react';
import type { ReactElement } from 'react';

import type { MarkerOptions } from '../../components/charts/ChartMarkers';
import { LineChart } from '../../components/charts/LineChart';
import type { ChartPoint } from '../../domain/charts/chartPoints';
import { isDateInRange } from '../../domain/dates/period';
import type { DateRange } from '../../domain/dates/period';
import { getLocalDate, getWallClockMs } from '../../domain/dates/timestamp';
import type { MedicationChange } from '../../domain/doses/types';
import type { Statistics } from '../../domain/readings/statistics';
import type { Metric } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { useAppSelector } from '../../hooks/useStore';

import { MedicationChangeSheet } from './MedicationChangeSheet';

interface HistoryChartProps {
  metric: Metric;
  range: DateRange;
  points: readonly ChartPoint[];
  statistics: Statistics;
}

/** The period's chart. Blood pressure also marks medication changes. */
export function HistoryChart({
  metric,
  range,
  points,
  statistics,
}: HistoryChartProps): ReactElement {
  const { t, formatDateRange } = useFormatter();
  const definition = useMetricDefinition(metric);
  const allChanges = useAppSelector((state) => state.diary.medicationChanges);
  const [selectedChanges, setSelectedChanges] = useState<readonly MedicationChange[] | null>(null);

  function getMarkerLabel(changes: readonly MedicationChange[]): string {
    const dates = changes.map((change) => getLocalDate(change.changedAt));
    const markerRange = { startDate: dates[0] ?? '', endDate: dates.at(-1) ?? '' };
    return t('history.changes.marker', { dates: formatDateRange(markerRange) });
  }

  const markers: MarkerOptions<MedicationChange> = {
    items: allChanges.filter((change) => isDateInRange(getLocalDate(change.changedAt), range)),
    legendLabel: t('history.changes.legend'),
    getWallClockMs: (change) => getWallClockMs(change.changedAt),
    getLabel: getMarkerLabel,
    onSelect: setSelectedChanges,
  };
  const summary = t('history.chartSummary', {
    name: definition.name,
    dates: formatDateRange(range),
    average: definition.formatValues(statistics.mean),
    lowest: definition.formatValues(statistics.min),
    highest: definition.formatValues(statistics.max),
  });

  return (
    <>
      <LineChart
        points={points}
        range={range}
        definition={definition}
        summary={summary}
        markers={metric === 'bloodPressure' ? markers : undefined}
      />
      {selectedChanges && (
        <MedicationChangeSheet changes={selectedChanges} onClose={() => setSelectedChanges(null)} />
      )}
    </>
  );
}
