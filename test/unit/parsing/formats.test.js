import { ANALYTES, getAllowedUnits } from '../../../src/gas';
import { PARSER_FORMATS } from '../../../src/parsing';
import { listLexiconEntries } from '../../../src/parsing/lexicon';
import { readGases } from './readGases';

const RADIOMETER_ROWS = 'pH 7.31\ncNa+ 140';

test('format ids are unique', () => {
  expect(new Set(PARSER_FORMATS.map((format) => format.id)).size).toBe(PARSER_FORMATS.length);
});

test('every label pattern names a known quantity', () => {
  const quantities = PARSER_FORMATS.flatMap((format) => format.labelPatterns.map((entry) => entry.quantity));
  expect(new Set(quantities)).toEqual(new Set([...ANALYTES, 'fio2']));
});

test('every unit hint maps to an allowed unit', () => {
  const units = PARSER_FORMATS.flatMap((format) => Object.values(format.unitHints));
  expect(ANALYTES.flatMap(getAllowedUnits)).toEqual(expect.arrayContaining(units));
});

test('no lexicon pattern has a capture group', () => {
  const hasCaptureGroup = ({ pattern }) => new RegExp(`${pattern.source}|`).exec('').length > 1;
  expect(listLexiconEntries().filter(hasCaptureGroup)).toEqual([]);
});

test('a format that is switched off loses only its own labels', () => {
  expect(readGases(RADIOMETER_ROWS, { formatSwitches: { radiometer: false } })).toEqual([{ pH: 7.31 }]);
});

test.each([{ radiometer: true }, { unknownFormat: false }, null])(
  'the switches %p leave every format on',
  (formatSwitches) => {
    expect(readGases(RADIOMETER_ROWS, { formatSwitches })).toEqual([{ pH: 7.31, Na: 140 }]);
  },
);
