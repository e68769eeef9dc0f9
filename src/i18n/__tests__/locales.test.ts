import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../../domain/settings';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function readStrings(language) {
  const filePath = path.join(__dirname, `../locales/${language}.json`);
  return new Map(flattenStrings(JSON.parse(readFileSync(filePath, 'utf8'))));
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();
}

const english = readStrings('en');

describe.each(LANGUAGES)('%s', (language) => {
  it('has every key and every plural form, and no other key', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect([...readStrings(language).keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of the English text', () => {
    const mismatches = [...readStrings(language)].filter(
      ([key, text]) =>
        listPlaceholders(text) !==
        listPlaceholders(english.get(key.replace(PLURAL_SUFFIX, '_other'))),
    );

    expect(mismatches).toEqual([]);
  });

  it('has no empty text', () => {
    expect([...readStrings(language)].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
