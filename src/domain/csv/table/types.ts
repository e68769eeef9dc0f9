export interface CsvRow {
  /** One-based line of the file on which the row starts. */
  lineNumber: number;
  cells: string[];
}

export const MEASUREMENT_ROLES = [
  'systolic',
  'diastolic',
  'bloodPressure',
  'pulse',
  'glucose',
  'weight',
  'value',
] as const;

/** The roles that the user can give to a column. */
export const ASSIGNABLE_ROLES = [
  'ignored',
  'date',
  'time',
  ...MEASUREMENT_ROLES,
  'unit',
  'type',
  'mealContext',
  'person',
  'note',
] as const;

/** Columns that are read only from this app's own export. */
export const DETAIL_ROLES = [
  'position',
  'arm',
  'mood',
  'tag',
  'signalQuality',
  'durationSec',
  'inputUnits',
] as const;

export type ColumnRole =
  | (typeof ASSIGNABLE_ROLES)[number]
  | (typeof DETAIL_ROLES)[number]
  | 'timeZone'
  | 'meridiem'
  | 'height'
  | 'mealFlag'
  | 'controlFlag';

export interface Column {
  /** Empty when the column has no header. */
  header: string;
  role: ColumnRole;
  /** Non-empty cells from across the table. */
  sampleCells: string[];
}

/** A header and the rows below it. A file with a section per measurement has several tables. */
export interface CsvTable {
  columns: Column[];
  rows: CsvRow[];
  delimiter: string;
  isOwnExport: boolean;
}

export function isMeasurementRole(role: string | null): boolean {
  return MEASUREMENT_ROLES.some((measurementRole) => measurementRole === role);
}
