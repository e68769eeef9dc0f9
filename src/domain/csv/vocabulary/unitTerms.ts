import { compileTerms, toWords } from './terms';

export const IMPORTED_GLUCOSE_UNITS = ['mgDl', 'mmolL', 'gL'] as const;
export type ImportedGlucoseUnit = (typeof IMPORTED_GLUCOSE_UNITS)[number];

export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** The units in which a pressure reads like 13/8. */
export const SCALED_PRESSURE_UNITS = ['cmHg', 'kPa'] as const;
export type ScaledPressureUnit = (typeof SCALED_PRESSURE_UNITS)[number];

export type Unit = ImportedGlucoseUnit | WeightUnit | 'mmHg' | 'bpm' | 'cm';

const UNIT_TERMS: readonly (readonly [Unit, RegExp])[] = [
  ['mgDl', compileTerms('mg dl, mg, мг дл')],
  ['mmolL', compileTerms('mmol l, mmol, ммоль л, ммоль')],
  ['gL', compileTerms('g l, г л')],
  ['kg', compileTerms('kg, kgs, weightkg, kilos, kilogram, kilograms, kilogramm, кг, キロ')],
  ['st', compileTerms('st, stone, stones')],
  [
    'lb',
    compileTerms(
      'lb, lbs, weightlb*, pound, pounds, фунт, фунты, фунтов, funt, livres, libra, libras, libbre, ポンド',
    ),
  ],
  ['mmHg', compileTerms('mm hg, мм рт ст, мм рт, mm sim ust')],
  ['bpm', compileTerms('bpm, beats min, count min, уд мин, lpm, ppm, spm, 拍 分, 回 分, 拍')],
  ['cm', compileTerms('cm, см, sm')],
];

/** Returns null when the text names no unit, or several, as in `Weight (kg/lb)`. */
export function findUnit(text: string): Unit | null {
  const words = toWords(text.replace(/1st/gi, ''));
  const matches = UNIT_TERMS.filter(([, pattern]) => pattern.test(words));
  return matches.length === 1 ? (matches[0]?.[0] ?? null) : null;
}

/** Returns the unit only when the text has no other word. */
export function parseUnit(text: string): Unit | null {
  const words = toWords(text);
  if (words === 'min') return /[/／⁻-]/.test(text) ? 'bpm' : null;
  return UNIT_TERMS.find(([, pattern]) => pattern.exec(words)?.[0] === words)?.[0] ?? null;
}

export function isGlucoseUnit(unit: Unit | null): unit is ImportedGlucoseUnit {
  return unit === 'mgDl' || unit === 'mmolL' || unit === 'gL';
}

export function isWeightUnit(unit: Unit | null): unit is WeightUnit {
  return unit === 'kg' || unit === 'lb' || unit === 'st';
}
