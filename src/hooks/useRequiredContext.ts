import { useContext } from 'react';
import type { Context } from 'react';

export function useRequiredContext<TValue>(context: Context<TValue | null>, name: string): TValue {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}
