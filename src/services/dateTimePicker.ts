import type { ComponentType } from 'react';

import type { Language } from '../domain/settings';

/** Values are wall-clock milliseconds (see toWallClockMs), so no time zone can shift them. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  valueMs: number;
  maximumMs?: number;
  language: Language;
  uses24HourClock: boolean;
  onChange: (valueMs: number) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /**
   * A `dialog` picker opens its own window when mounted and calls onChange once, on confirmation.
   * An `inline` picker is a view that calls onChange on every change.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
