import { getI18n } from '../i18n';

const SYMBOL_KEYS = {
  'pCO₂': 'pCO2',
  'pO₂': 'pO2',
  'FiO₂': 'fio2',
  'HCO₃⁻': 'HCO3',
  'Na⁺': 'Na',
  'Cl⁻': 'Cl',
  'K⁺': 'K',
  AG: 'anionGap',
  'mmol/L': 'mmolPerLitre',
  'mEq/L': 'meqPerLitre',
  'mg/dL': 'mgPerDecilitre',
  'g/dL': 'gramsPerDecilitre',
  'g/L': 'gramsPerLitre',
  mmHg: 'mmHg',
  kPa: 'kPa',
  '×': 'times',
  ' / ': 'dividedBy',
  '+': 'plus',
  '−': 'minus',
  '±': 'plusOrMinus',
  '^': 'power',
  '=': 'equals',
  '≈': 'approximately',
  '<': 'lessThan',
  '>': 'greaterThan',
  '≤': 'atMost',
  '–': 'to',
  '(': 'openBracket',
  ')': 'closeBracket',
};

/** Replaces the symbols in `formula` with words, for a screen reader. */
export function convertFormulaToSpeech(formula, language) {
  const { t } = getI18n(language);
  let speech = formula.replaceAll('\n', '; ');
  for (const [symbol, key] of Object.entries(SYMBOL_KEYS)) {
    speech = speech.replaceAll(symbol, () => ` ${t(`speech.${key}`)} `);
  }
  return speech.replace(/ +/g, ' ').trim();
}
