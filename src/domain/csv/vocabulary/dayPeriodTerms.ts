import { compileTerms, toWords } from './terms';

export type DayPeriod = 'morning' | 'midday' | 'afternoon' | 'evening';

const DAY_PERIOD_TERMS: readonly (readonly [DayPeriod, RegExp])[] = [
  [
    'morning',
    compileTerms(
      'morning, утро, утром, ertalab*, sabah*, morgen, morgens, früh, vormittag*, matin, mañana',
      'mattina, mattino, manhã, 朝, 午前',
    ),
  ],
  [
    'midday',
    compileTerms('noon, midday, днём, kunduz*, öğle*, mittag, mittags, midi, mediodía, 昼'),
  ],
  ['afternoon', compileTerms('pm, afternoon, nachmittag*, tarde, pomeriggio, 午後')],
  [
    'evening',
    compileTerms(
      'evening, вечер, вечером, kechqurun*, akşam*, abend, abends, soir, noche, sera, noite, 夕, 晩, 夜',
    ),
  ],
];

/** Returns null when the text names no part of the day, or several, as in `AM/PM`. */
export function findDayPeriod(text: string): DayPeriod | null {
  const words = toWords(text).replace(/\b([ap]) m\b/g, '$1m');
  if (/\bam pm\b/.test(words)) return null;
  const matches = DAY_PERIOD_TERMS.filter(([, pattern]) => pattern.test(words));
  return matches.length === 1 ? (matches[0]?.[0] ?? null) : null;
}
