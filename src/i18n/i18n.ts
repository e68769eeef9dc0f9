// Hermes lacks Intl.PluralRules, which i18next reads when it picks a plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import type { i18n as I18n, TFunction } from 'i18next';

import type { Language } from '../domain/settings';

import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import pt from './locales/pt.json';
import ru from './locales/ru.json';
import tr from './locales/tr.json';
import uz from './locales/uz.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ru: 'Русский',
  uz: 'O‘zbekcha',
  tr: 'Türkçe',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  ja: '日本語',
};

const STRINGS: Record<Language, object> = { en, ru, uz, tr, de, fr, es, it, pt, ja };

const instanceByLanguage = new Map<Language, I18n>();

function createI18n(language: Language): I18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, [language]: { translation: STRINGS[language] } },
    initAsync: false,
    // React escapes its own text, and the report escapes when it writes HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, so the language in Settings is the only language state. */
export function getI18n(language: Language): I18n {
  const instance = instanceByLanguage.get(language) ?? createI18n(language);
  instanceByLanguage.set(language, instance);
  return instance;
}

/** For text outside React: notifications, reports and exports. */
export function getTranslator(language: Language): TFunction {
  return getI18n(language).t;
}
