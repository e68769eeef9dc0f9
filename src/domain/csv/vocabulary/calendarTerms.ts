import type { Day, Month } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ja } from 'date-fns/locale/ja';
import { pt } from 'date-fns/locale/pt';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';
import { uz } from 'date-fns/locale/uz';

import { toWords } from './terms';

const LOCALES = [enUS, ru, uz, tr, de, fr, es, it, pt, ja];
const MIN_ABBREVIATION_LENGTH = 3;

/** Regional spellings that date-fns lacks, with their month numbers. */
const EXTRA_MONTH_NAMES = { mrz: 3, maerz: 3, jänner: 1, setiembre: 9, sentyabr: 9, oktyabr: 10 };

/** Ordinal suffixes, prepositions and words for "year" that can surround a date. */
const FILLER_WORDS =
  'st nd rd th er o of the at on de del a as las la le il alle ore um den am г года в yil y soat saat t';

function listMonthNames(): [string, number][] {
  const names = Object.entries(EXTRA_MONTH_NAMES);
  for (const { localize } of LOCALES) {
    for (let monthIndex = 0; monthIndex < 12; monthIndex += 1) {
      for (const context of ['formatting', 'standalone'] as const) {
        const name = localize.month(monthIndex as Month, { width: 'wide', context });
        names.push([name, monthIndex + 1]);
      }
    }
  }
  return names;
}

/** Maps every prefix of a month name to its number, or to null where two months share it. */
function createMonthIndex(): Map<string, number | null> {
  const monthByPrefix = new Map<string, number | null>();
  for (const [name, month] of listMonthNames()) {
    const word = toWords(name);
    for (let length = MIN_ABBREVIATION_LENGTH; length <= word.length; length += 1) {
      const prefix = word.slice(0, length);
      const isShared = monthByPrefix.has(prefix) && monthByPrefix.get(prefix) !== month;
      monthByPrefix.set(prefix, isShared ? null : month);
    }
  }
  return monthByPrefix;
}

function createIgnorableWords(): Set<string> {
  const words = [FILLER_WORDS, 'tues thur thurs'];
  for (const { localize } of LOCALES) {
    for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
      for (const width of ['wide', 'abbreviated', 'short'] as const) {
        words.push(localize.day(dayIndex as Day, { width }));
      }
    }
  }
  return new Set(toWords(words.join(' ')).split(' '));
}

let monthByPrefix: Map<string, number | null> | undefined;
let ignorableWords: Set<string> | undefined;

/** Returns 1 to 12 for a folded month name or abbreviation. */
export function findMonth(word: string): number | null {
  monthByPrefix ??= createMonthIndex();
  return monthByPrefix.get(word) ?? null;
}

/** Whether a folded word is a weekday or a filler, which does not change the date. */
export function isIgnorableDateWord(word: string): boolean {
  ignorableWords ??= createIgnorableWords();
  return ignorableWords.has(word);
}

// Regular expression sources for folded text. Uzbek writes TO and TK, Turkish ÖÖ and ÖS.
export const AM_SOURCE =
  'a\\.? ?m\\.?|vorm(?:ittags|\\.)?|morgens|o\\.?o\\.?|to|дп|утра|du matin|午前|朝';
export const PM_SOURCE =
  'p\\.? ?m\\.?|nachm(?:ittags|\\.)?|abends|o\\.?s\\.?|tk|пп|дня|вечера|du soir|午後|夕方';
