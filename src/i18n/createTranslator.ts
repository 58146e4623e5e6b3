// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './en';

export type Translator = i18n;

/** Each file of en/ is one namespace. `locale` decides how `{{count, number}}` is written. */
export function createTranslator(locale = 'en'): Translator {
  const translator = createInstance();
  void translator.init({
    lng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    // Strings are rendered as text, never as markup.
    interpolation: { escapeValue: false, defaultVariables: { locale } },
  });
  return translator;
}
