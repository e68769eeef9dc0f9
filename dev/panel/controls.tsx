import type { ReactElement, ReactNode } from 'react';

import type { FakeServices } from '../../test/fakes/services';

export interface ControlsProps {
  fakes: FakeServices;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface ControlProps<TValue> {
  label: string;
  initialValue: TValue;
  onChange: (value: TValue) => void;
}

export function Checkbox({ label, initialValue, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={initialValue}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Select<TValue extends string>({
  label,
  initialValue,
  options,
  onChange,
}: ControlProps<TValue> & { options: readonly TValue[] }): ReactElement {
  return (
    <label>
      {label}
      <select
        defaultValue={initialValue}
        onChange={(event) => onChange(event.target.value as TValue)}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
