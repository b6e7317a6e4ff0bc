import { MAX_REPORT_LENGTH, parseReport } from '../../../src/parsing';
import { REPORTS } from '../../fixtures/reports';
import { readGases } from './readGases';

test.each(REPORTS)('reads $name', ({ text, gases }) => {
  expect(readGases(text)).toEqual(gases);
});

test('returns every field of a gas', () => {
  expect(parseReport('ABG 08:15, FiO2 40 %\npH 7.31\npCO2 6.9\ncHCO3-(P,st)c 24.1 mmol/L')).toEqual([
    {
      values: [
        { analyte: 'pH', value: 7.31, unit: '', sourceLabel: 'pH' },
        { analyte: 'pCO2', value: 6.9, unit: null, sourceLabel: 'pCO2' },
      ],
      fio2: 0.4,
      sample: 'arterial',
      timeText: '08:15',
      skipped: [{ analyte: 'HCO3', reason: 'standardBicarbonateOnly' }],
    },
  ]);
});

test.each(['', ' \n\t', 'No results today', null, undefined])('returns no gas for %p', (text) => {
  expect(parseReport(text)).toEqual([]);
});

describe('length limit', () => {
  test('reads a text of the maximum length', () => {
    expect(readGases('pH 7.31'.padEnd(MAX_REPORT_LENGTH))).toEqual([{ pH: 7.31 }]);
  });

  test('refuses a longer text', () => {
    expect(parseReport('pH 7.31'.padEnd(MAX_REPORT_LENGTH + 1))).toEqual([]);
  });

  test('reads thousands of gases', () => {
    expect(parseReport('pH 7.31 pCO2 52\n'.repeat(5000))).toHaveLength(5000);
  });
});

describe('sourceLabel', () => {
  test.each([
    ['↓ cHCO3-(P)c 18.0 mmol/L [ 22 - 26 ]', 'cHCO3-(P)c'],
    ['P-(vB) bikarbonat, aktuell\t18', 'P-(vB) bikarbonat, aktuell'],
    ['cBase(Ecf) -3.0', 'cBase(Ecf)'],
    ['CO2 (mmol/L) 18', 'CO2'],
    ['Ola Nordmann has a lactate of 4.1', 'lactate'],
  ])('of %p is %p', (text, expectedLabel) => {
    expect(parseReport(text)[0].values[0].sourceLabel).toBe(expectedLabel);
  });
});

describe('skipped', () => {
  test.each([
    ['pH < 6.80', 'pH', 'bound'],
    ['lactate above 15', 'lactate', 'bound'],
    ['K 53 mmol/L', 'K', 'outsideLimits'],
    ['pCO2 45 kPa', 'pCO2', 'outsideLimits'],
    ['pO2 69 8 mmHg', 'pO2', 'ambiguous'],
    ['K 3.9\nK 4.4', 'K', 'ambiguous'],
    ['Standard bicarbonate 22\nTCO2 24', 'HCO3', 'standardBicarbonateOnly'],
  ])('reports %p as %s: %s', (text, analyte, reason) => {
    expect(parseReport(`Na 140\n${text}`)[0].skipped).toEqual([{ analyte, reason }]);
  });

  test('omits a dose', () => {
    expect(parseReport('Na 140, bicarbonate 50 mmol')[0].skipped).toEqual([]);
  });
});

describe('timeText', () => {
  test.each([
    ['Lab\t03/03/25\n1830\t03/04/25\n0610\nPHART\t7.21\t7.33', ['03/03/25 1830', '03/04/25 0610']],
    ['03.03.25 04.03.25\n18:30 06:10\npH 7,21 7,33', ['03.03.25 18:30', '04.03.25 06:10']],
    ['Tid pH pCO2\n07.15 7,21 8,0\n12.45 7,33 6,1', ['07.15', '12.45']],
    ['kl. 08.00 pH 7,21, kl. 10.30 pH 7,33', ['kl. 08.00', 'kl. 10.30']],
    ['Drawn 08:00\npH 7.21\nPrinted 08:02\nDrawn 10:30\npH 7.33\nPrinted 10:31', ['08:00', '10:30']],
    ['DOB 01.02.1960\npH 7.21', [null]],
  ])('of %p is %p', (text, expectedTimes) => {
    expect(parseReport(text).map((gas) => gas.timeText)).toEqual(expectedTimes);
  });
});

describe('fio2', () => {
  test.each([
    ['pH 7.31 on room air', 0.21],
    ['pH 7.31 on 40% oxygen', 0.4],
    ['pH 7.31, FiO2 .35', 0.35],
    ['pH 7.31, FiO2 1.0', 1],
    ['pH 7.31, FiO2 40 L/min', null],
    ['pH 7.31, FiO2 1 L', null],
    ['pH 7.31, PaO2/FiO2 80', null],
    ['pH 7.31 with 94% O2 saturation', null],
    ['SpO2 84% on room air. ABG: pH 7.31', null],
    ['Found breathing room air. ABG on 15 L: pH 7.31', null],
  ])('of %p is %p', (text, expectedFio2) => {
    expect(parseReport(text)[0].fio2).toBe(expectedFio2);
  });
});

describe('sample', () => {
  test.each([
    ['Arterial blood gas\nSample type: Venous\npH 7.31', 'venous'],
    ['Arterialisert kapillærblod\npH 7,31', 'capillary'],
    ['Capillary refill is slow. pH 7.31', null],
    ['pH 7.31, venous lactate 3.0', null],
  ])('of %p is %p', (text, expectedSample) => {
    expect(parseReport(text)[0].sample).toBe(expectedSample);
  });
});

describe('tables with empty cells', () => {
  test('aligns columns by their tabs', () => {
    expect(readGases('\t08:00\t10:00\npH\t7.21\t7.33\nLactate\t\t2.4')).toEqual([
      { pH: 7.21 },
      { pH: 7.33, lactate: 2.4 },
    ]);
  });

  test('leaves a short row blank when there are no tabs', () => {
    expect(readGases('08:00 10:00\npH 7.21 7.33\nLactate 2.4')).toEqual([{ pH: 7.21 }, { pH: 7.33 }]);
  });

  test('does not count a one-sided range as a column', () => {
    expect(readGases('\tRange\t08:00\t10:00\npH\t7.35-7.45\t7.21\t7.33\nLactate\t<2.0\t4.1\t')).toEqual([
      { pH: 7.21, lactate: 4.1 },
      { pH: 7.33 },
    ]);
  });

  test('aligns a gas per line by its tabs', () => {
    expect(readGases('pH\tpCO2\tpO2\n7.21\t\t61')).toEqual([{ pH: 7.21, pO2: 61 }]);
  });

  test('skips a short line when there are no tabs', () => {
    expect(readGases('pH pCO2 pO2\n7.21 61')).toEqual([]);
  });
});
