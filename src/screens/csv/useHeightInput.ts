import { useState } from 'react';

import { isWithinRange, parseDecimal } from '../../domain/numbers';
import { convertToCm, convertToImperialHeight, HEIGHT_LIMITS_CM } from '../../domain/readings/bmi';
import { getLatestReadings } from '../../domain/readings/queries';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import type { Formatter } from '../../i18n/formatter';

export type HeightUnit = 'cm' | 'ft' | 'in';
type HeightTexts = Record<HeightUnit, string>;

export interface HeightInput {
  texts: HeightTexts;
  isValid: boolean;
  showsError: boolean;
  setText: (unit: HeightUnit, text: string) => void;
  /** Returns the height in centimetres, or shows the error and returns null. */
  validate: () => number | null;
}

function formatTexts(heightCm: number | null, { formatNumber }: Formatter): HeightTexts {
  if (heightCm === null) return { cm: '', ft: '', in: '' };
  const { feet, inches } = convertToImperialHeight(heightCm);
  return {
    cm: formatNumber(heightCm, Number.isInteger(heightCm) ? 0 : 1),
    ft: String(feet),
    in: String(inches),
  };
}

function parseTexts(texts: HeightTexts, { unitSystem }: Formatter): number | null {
  if (unitSystem === 'metric') return parseDecimal(texts.cm);
  const feet = parseDecimal(texts.ft);
  const inches = texts.in.trim() === '' ? 0 : parseDecimal(texts.in);
  return feet === null || inches === null ? null : convertToCm({ feet, inches });
}

/** Starts with the height of the latest BMI entry, which stays unrounded until it is edited. */
export function useHeightInput(): HeightInput {
  const formatter = useFormatter();
  const storedHeightCm = useAppSelector(
    (state) => getLatestReadings(state.diary.bmi, 1)[0]?.heightCm ?? null,
  );
  const [editedTexts, setEditedTexts] = useState<HeightTexts | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const texts = editedTexts ?? formatTexts(storedHeightCm, formatter);
  const heightCm = editedTexts ? parseTexts(editedTexts, formatter) : storedHeightCm;
  const isValid = heightCm !== null && isWithinRange(heightCm, HEIGHT_LIMITS_CM);
  return {
    texts,
    isValid,
    showsError: wasSubmitted && !isValid,
    setText: (unit, text) => setEditedTexts({ ...texts, [unit]: text }),
    validate() {
      setWasSubmitted(true);
      return isValid ? heightCm : null;
    },
  };
}
