import { SOURCES } from '../../../src/analysis';
import { formatDateTime } from '../../../src/i18n';
import en from '../../../src/i18n/en';
import nb from '../../../src/i18n/nb';

function flattenTranslations(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTranslations(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [key, new Set(text.match(/\{\{.*?\}\}/g))]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(nb)).toEqual(getPlaceholdersByKey(en));
});

test('no Norwegian text has a decimal point', () => {
  expect(flattenTranslations(nb).filter(([, text]) => /\d\.\d/.test(text))).toEqual([]);
});

test('every source says what it supports', () => {
  expect(Object.keys(en.sources.supports).sort()).toEqual(Object.keys(SOURCES).sort());
});

test.each([
  ['en', '5 Mar 2026, 14:30'],
  ['nb', '5. mars 2026 kl. 14:30'],
])('a date in %s is %s', (language, expected) => {
  expect(formatDateTime('2026-03-05T14:30:00', language)).toBe(expected);
});
