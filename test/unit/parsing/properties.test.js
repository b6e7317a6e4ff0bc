import * as fc from 'fast-check';
import { getAllowedUnits, isWithinHardLimits } from '../../../src/gas';
import { parseReport } from '../../../src/parsing';
import { REPORTS } from '../../fixtures/reports';
import { readGases } from './readGases';

const TEXT_VARIANTS = {
  'decimal commas': (text) => text.replace(/(?<![\d.])(\d+)\.(\d+)(?!\.?\d)/g, '$1,$2'),
  'decimal points': (text) => text.replace(/(\d),(\d)/g, '$1.$2'),
  'lower case': (text) => text.toLowerCase(),
  'upper case': (text) => text.toUpperCase(),
  'a title': (text) => `Copied for teaching\n${text}`,
  'spaces for tabs': (text) => text.replace(/\t/g, '   '),
  'tabs for spaces': (text) => text.replace(/ +/g, '\t'),
  'padded lines': (text) => text.replace(/^.*$/gm, '  $& '),
  'non-breaking spaces': (text) => text.replace(/ /g, '\u00a0'),
  'empty lines': (text) => text.replace(/\n/g, '\n\n'),
  'CRLF line ends': (text) => text.replace(/\n/g, '\r\n'),
  'CR line ends': (text) => text.replace(/\r?\n/g, '\r'),
  'decomposed letters': (text) => text.normalize('NFD'),
  'a byte order mark': (text) => `\ufeff${text}`,
};

const FRAGMENTS = [...new Set(REPORTS.flatMap(({ text }) => text.split(/([\s/()-])/)))];

const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  fc.string({
    unit: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.constantFrom(...' \t\n/(-')),
    maxLength: 300,
    size: 'max',
  }),
  fc.shuffledSubarray(REPORTS.flatMap(({ text }) => text.split('\n'))).map((lines) => lines.join('\n')),
);

test.each(Object.entries(TEXT_VARIANTS))('every report reads the same with %s', (name, applyVariant) => {
  const readVariant = (report) => ({ ...report, gases: readGases(applyVariant(report.text)) });
  expect(REPORTS.map(readVariant)).toEqual(REPORTS);
});

test('a report reads the same under any combination of variants', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...REPORTS),
      fc.subarray(Object.values(TEXT_VARIANTS)),
      (report, variants) => {
        const text = variants.reduce((variantText, applyVariant) => applyVariant(variantText), report.text);
        expect(readGases(text)).toEqual(report.gases);
      },
    ),
  );
});

test('no text makes the parser throw', () => {
  fc.assert(fc.property(anyText, (text) => Array.isArray(parseReport(text))));
});

test('every value is within the hard limits in an allowed unit', () => {
  const isValid = ({ analyte, value, unit }) =>
    getAllowedUnits(analyte)
      .filter((allowedUnit) => unit === null || allowedUnit === unit)
      .some((allowedUnit) => isWithinHardLimits({ analyte, value, unit: allowedUnit }));
  fc.assert(fc.property(anyText, (text) => parseReport(text).every((gas) => gas.values.every(isValid))));
});
