/** Absorbs binary representation error, such as 1.005 * 100 = 100.49999999999999. */
const ROUNDING_EPSILON = 1e-9;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

export interface NumberRange {
  min: number;
  max: number;
}

/** The only rounding for display and classification, so a figure and its category agree. */
export function roundHalfUp(value: number, fractionDigits = 0): number {
  const factor = 10 ** fractionDigits;
  return Math.floor(value * factor + 0.5 + ROUNDING_EPSILON) / factor;
}

/** Replaces the full-width forms that Japanese keyboards produce with their ASCII equivalents. */
function convertToHalfWidth(text: string): string {
  return text.replace(FULL_WIDTH_PATTERN, (character) =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}

/** Parses a non-negative number with a point or a comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = convertToHalfWidth(text).trim();
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText.replace(',', '.')) : null;
}

export function isWithinRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}
