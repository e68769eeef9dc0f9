import type { MealContext } from '../../readings/types';
import { isMostly } from '../table/resolveRoles';
import type { Column, ColumnRole } from '../table/types';
import { parseMealContext } from '../vocabulary/mealTerms';
import { findUnit } from '../vocabulary/unitTerms';
import type { Unit } from '../vocabulary/unitTerms';

import { MAX_SCALED_PRESSURE } from './pressureValues';

export interface QuantityColumn {
  index: number;
  /** The unit that the header names. */
  unit: Unit | null;
}

export type SourceValues =
  | {
      kind: 'pressure';
      /** The column holds both pressures when diastolicIndex equals it. */
      systolicIndex: number | undefined;
      diastolicIndex: number | undefined;
      pulseIndex: number | undefined;
      /** Whether most pressures read like 13/8. */
      isScaled: boolean;
    }
  | { kind: 'glucose'; columns: QuantityColumn[]; context: MealContext | null }
  | { kind: 'weight'; columns: QuantityColumn[] }
  | { kind: 'value'; column: QuantityColumn };

/** The columns that together give one measurement. A row can hold several, such as morning and evening. */
export interface Source {
  values: SourceValues;
  dateIndex: number | undefined;
  timeIndex: number | undefined;
  meridiemIndex: number | undefined;
  noteIndexes: number[];
}

interface PositionedValues {
  index: number;
  values: SourceValues;
}

export function findColumnIndexes(columns: readonly Column[], ...roles: ColumnRole[]): number[] {
  return columns.flatMap(({ role }, index) => (roles.includes(role) ? [index] : []));
}

/**
 * Returns the candidate column that belongs to a measurement: the nearest one on the side where
 * the table puts such columns.
 */
function findCompanion(
  candidates: readonly number[],
  index: number,
  firstIndex: number,
): number | undefined {
  const precedes = (candidates[0] ?? 0) < firstIndex;
  return precedes
    ? candidates.filter((candidate) => candidate < index).at(-1)
    : (candidates.find((candidate) => candidate > index) ?? candidates.at(-1));
}

function isScaledPressureCell(cell: string): boolean {
  const leadingNumber = parseInt(cell, 10);
  return leadingNumber > 0 && leadingNumber <= MAX_SCALED_PRESSURE;
}

function planPressures(columns: readonly Column[]): PositionedValues[] {
  const systolicIndexes = findColumnIndexes(columns, 'systolic');
  const diastolicIndexes = findColumnIndexes(columns, 'diastolic');
  const pairCount = Math.max(systolicIndexes.length, diastolicIndexes.length);
  // A combined column beside the separate ones repeats them.
  const pairs =
    pairCount > 0
      ? Array.from({ length: pairCount }, (_, n) => [systolicIndexes[n], diastolicIndexes[n]])
      : findColumnIndexes(columns, 'bloodPressure').map((index) => [index, index]);
  const pairIndexes = pairs.map(
    ([systolicIndex, diastolicIndex]) => systolicIndex ?? diastolicIndex ?? 0,
  );

  const pulseIndexes = findColumnIndexes(columns, 'pulse');
  const findPulseIndex = (pairNumber: number): number | undefined =>
    pulseIndexes.length >= pairs.length
      ? pulseIndexes[pairNumber]
      : pulseIndexes.find(
          (index) =>
            index > (pairIndexes[pairNumber] ?? 0) &&
            index < (pairIndexes[pairNumber + 1] ?? Infinity),
        );
  const pressures = pairs.map(([systolicIndex, diastolicIndex], pairNumber) => ({
    index: pairIndexes[pairNumber] ?? 0,
    values: {
      kind: 'pressure' as const,
      systolicIndex,
      diastolicIndex,
      pulseIndex: findPulseIndex(pairNumber),
      isScaled: isMostly(columns[systolicIndex ?? -1]?.sampleCells ?? [], isScaledPressureCell),
    },
  }));
  const lonePulses = pulseIndexes
    .filter((index) => !pressures.some(({ values }) => values.pulseIndex === index))
    .map((index) => ({
      index,
      values: {
        kind: 'pressure' as const,
        systolicIndex: undefined,
        diastolicIndex: undefined,
        pulseIndex: index,
        isScaled: false,
      },
    }));
  return [...pressures, ...lonePulses];
}

/** Columns that differ only in their unit, such as kg and lb, hold one measurement. */
function planQuantities(
  columns: readonly Column[],
  kind: 'glucose' | 'weight',
): PositionedValues[] {
  const groups: { index: number; columns: QuantityColumn[]; context: MealContext | null }[] = [];
  for (const index of findColumnIndexes(columns, kind)) {
    const header = columns[index]?.header ?? '';
    const unit = findUnit(header);
    const context = parseMealContext(header);
    const group = groups.find(
      (candidate) =>
        unit !== null &&
        candidate.context === context &&
        candidate.columns.every((column) => column.unit !== null && column.unit !== unit),
    );
    if (group) group.columns.push({ index, unit });
    else groups.push({ index, columns: [{ index, unit }], context });
  }
  return groups.map(({ index, ...group }) => ({ index, values: { kind, ...group } }));
}

/** Returns the table's sources from left to right. */
export function planSources(columns: readonly Column[]): Source[] {
  const measurements = [
    ...planPressures(columns),
    ...planQuantities(columns, 'glucose'),
    ...planQuantities(columns, 'weight'),
    ...findColumnIndexes(columns, 'value').map((index) => ({
      index,
      values: {
        kind: 'value' as const,
        column: { index, unit: findUnit(columns[index]?.header ?? '') },
      },
    })),
  ].sort((first, second) => first.index - second.index);
  const firstIndex = measurements[0]?.index ?? 0;
  const noteIndexes = findColumnIndexes(columns, 'note');
  const hasNotePerSource = measurements.length > 1 && noteIndexes.length === measurements.length;

  return measurements.map(({ index, values }, sourceIndex) => ({
    values,
    dateIndex: findCompanion(findColumnIndexes(columns, 'date'), index, firstIndex),
    timeIndex: findCompanion(findColumnIndexes(columns, 'time'), index, firstIndex),
    meridiemIndex: findCompanion(findColumnIndexes(columns, 'meridiem'), index, firstIndex),
    noteIndexes: hasNotePerSource ? noteIndexes.slice(sourceIndex, sourceIndex + 1) : noteIndexes,
  }));
}
