import type { CellReader } from './cellReader';
import { readPressure } from './readPressure';
import type { DraftValues, PressureComponent, Problem, SkippedRow } from './types';

interface PendingComponent extends PressureComponent {
  lineNumber: number;
}

/** Joins a systolic and a diastolic row of a table that has one value per row. */
export interface PressurePairer {
  /** Returns null until the other pressure with the same key has been added. */
  addComponent: (
    key: string,
    component: PendingComponent,
    row: readonly string[],
  ) => DraftValues | Problem | null;
  listUnpairedRows: () => SkippedRow[];
}

export function createPressurePairer(reader: CellReader): PressurePairer {
  const pendingByKey = new Map<string, PendingComponent[]>();
  return {
    addComponent(key, component, row) {
      const pending = pendingByKey.get(key) ?? [];
      pendingByKey.set(key, pending);
      // A key's pending components all have one role, since two roles would have been paired.
      const other = pending[0]?.role === component.role ? undefined : pending.shift();
      if (other === undefined) {
        pending.push(component);
        return null;
      }
      const [systolic, diastolic] =
        component.role === 'systolic' ? [component, other] : [other, component];
      return readPressure(reader, row, { systolic: systolic.cell, diastolic: diastolic.cell });
    },
    listUnpairedRows: () =>
      [...pendingByKey.values()]
        .flat()
        .map(({ lineNumber, cell }) => ({ lineNumber, reason: 'incompletePressure', text: cell })),
  };
}
