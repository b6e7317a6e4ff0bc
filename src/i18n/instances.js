import { createInstance } from 'i18next';
import en from './en';
import nb from './nb';

const TRANSLATIONS = { nb, en };

export const LANGUAGES = Object.keys(TRANSLATIONS);

const instances = {};

function createI18n(language) {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React renders interpolated values as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Returns the i18next instance fixed to `language`. */
export function getI18n(language) {
  instances[language] ??= createI18n(language);
  return instances[language];
}
