import type { Instant } from './dates/timestamp';

export const LANGUAGES = ['en', 'ru', 'uz', 'tr', 'de', 'fr', 'es', 'it', 'pt', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const GLUCOSE_UNITS = ['mgDl', 'mmolL'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

/** The guideline whose home blood pressure threshold a guided week is compared with. */
export const HOME_GUIDELINES = ['accAha', 'eshNiceJsh'] as const;
export type HomeGuideline = (typeof HOME_GUIDELINES)[number];

export interface Settings {
  language: Language;
  unitSystem: UnitSystem;
  glucoseUnit: GlucoseUnit;
  disclaimerAccepted: boolean;
  analyticsEnabled: boolean;
  anonymousId: string;
  /** Whether notifications may name medicines. Null until the user has been asked. */
  showsMedicineNames: boolean | null;
  homeGuideline: HomeGuideline;
  updatedAt: Instant;
}

export interface DeviceLocale {
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: readonly string[];
  /** ISO 3166 code. */
  regionCode: string | null;
  uses24HourClock: boolean;
  decimalSeparator: string;
}

const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];
// prettier-ignore
const MMOL_REGIONS = [
  'AU', 'BY', 'CA', 'CH', 'CN', 'CZ', 'DK', 'EE', 'FI', 'GB', 'HK', 'HR', 'HU', 'IE', 'IS', 'KG',
  'KZ', 'LT', 'LV', 'MT', 'MY', 'NL', 'NO', 'NZ', 'RU', 'SE', 'SG', 'SI', 'SK', 'UA', 'UZ', 'ZA',
];

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

type RegionalLocale = Pick<DeviceLocale, 'languageCodes' | 'regionCode'>;

export function getRegionalDefaults(
  locale: RegionalLocale,
): Pick<Settings, 'language' | 'unitSystem' | 'glucoseUnit'> {
  const regionCode = locale.regionCode ?? '';
  return {
    language: locale.languageCodes.find(isLanguage) ?? 'en',
    unitSystem: IMPERIAL_REGIONS.includes(regionCode) ? 'imperial' : 'metric',
    glucoseUnit: MMOL_REGIONS.includes(regionCode) ? 'mmolL' : 'mgDl',
  };
}

/** The values that the first-launch screen starts with. */
export function createDefaultSettings(
  locale: RegionalLocale,
  anonymousId: string,
  updatedAt: Instant,
): Settings {
  return {
    ...getRegionalDefaults(locale),
    disclaimerAccepted: false,
    analyticsEnabled: true,
    anonymousId,
    showsMedicineNames: null,
    homeGuideline: 'accAha',
    updatedAt,
  };
}
