import { readGases } from './readGases';

const MEASURED_ROWS = 'pH 7.352 PCO2 33.1 PO2 74 HCO3 18.4 sO2 94 %';
const REPEATED_ROWS = 'pH 7.321 PCO2 36.4 PO2 86';
const MEASURED_GAS = { pH: 7.352, pCO2: 33.1, pO2: 74, HCO3: 18.4 };
const SECOND_GAS = { pH: 7.321, pCO2: 36.4, pO2: 86 };

describe('a slip without line breaks', () => {
  test.each(['At Patient Temp', 'Pt Temp: 39.2°C', '102.6°F', ''])(
    'gives no second gas for the rows after %p',
    (heading) => {
      expect(readGases(`i-STAT Pt: 1234 37.0°C ${MEASURED_ROWS} ${heading} ${REPEATED_ROWS} 09:14`)).toEqual([
        MEASURED_GAS,
      ]);
    },
  );

  test('needs no 37 °C heading where the patient-temperature heading is in words', () => {
    expect(readGases(`${MEASURED_ROWS} At Patient Temp ${REPEATED_ROWS}`)).toEqual([MEASURED_GAS]);
  });

  test('keeps the rows after the repeated rows', () => {
    expect(readGases(`37.0°C ${MEASURED_ROWS} 39.2°C ${REPEATED_ROWS} Na 140`)).toEqual([
      { ...MEASURED_GAS, Na: 140 },
    ]);
  });

  test.each(['37.0°C', '10:30', 'Intubated.'])('gives a second gas after %p', (separator) => {
    expect(readGases(`37.0°C ${MEASURED_ROWS} ${separator} ${REPEATED_ROWS}`)).toEqual([
      MEASURED_GAS,
      SECOND_GAS,
    ]);
  });
});

test("does not read the patient's temperature of 37 °C as a heading", () => {
  expect(readGases(`Temp: 37.0°C ${MEASURED_ROWS}, later ${REPEATED_ROWS}`)).toEqual([
    MEASURED_GAS,
    SECOND_GAS,
  ]);
});

test('reads measured rows that alternate with corrected rows', () => {
  expect(readGases('pH 7.35\npH(T) 7.32\npCO2 33\npCO2(T) 36')).toEqual([{ pH: 7.35, pCO2: 33 }]);
});
