import * as fc from 'fast-check';
import { labelProblem, MAX_LABEL_LENGTH } from '../../../src/privacy/labels';

const addLetterCaseVariants = (labels) =>
  labels.flatMap((label) => [...new Set([label, label.toLowerCase(), label.toUpperCase()])]);

describe('length', () => {
  test.each(['', '   ', null, undefined])('accepts the empty label %j', (label) => {
    expect(labelProblem(label)).toBeNull();
  });

  test('accepts 40 characters', () => {
    expect(labelProblem('Sepsis'.padEnd(40, '.'))).toBeNull();
  });

  test('refuses 41 characters', () => {
    expect(labelProblem('Sepsis'.padEnd(41, '.'))).toBe('tooLong');
  });
});

describe.each([
  ['English clinical wording', ['Acute Kidney Injury', 'Tumour Lysis', 'Young Adult Asthma', 'Ward Round']],
  ['Norwegian clinical wording', ['Akutt Nyresvikt', 'Binyrebarksvikt', 'Acidosen bedres', 'Mageleie dag 3']],
  ['an eponym', ['Cushing Syndrome', 'Guillain-Barré', 'Kussmaul', "Conn's", 'Addisons sykdom']],
  ['a common surname as an eponym', ['Henderson-Hasselbalch', "Wilson's disease", 'Stevens-Johnson']],
  ['an organism', ['E. coli sepsis', 'S. aureus', 'N. meningitidis', 'C. diff colitis']],
  ['a drug', ['Quetiapine OD', 'Metoprolol', 'i.v. bikarbonat', 'Furosemid per os']],
  ['a letter that is no initial', ['Vitamin D toxicity', 'A-a gradient', 'V/Q mismatch', 'K 6.8', 'Δ ratio']],
  ['a title with a clinical meaning', ['MR thorax', 'MS flare', 'Near miss']],
  ['a time', ['kl. 14:30', 'kl 0800-1200', '14.30-15.30', '08:15-09:45', '0-6-12 h']],
  ['gas values', ['7.25/30/13', '7,12/3,1/8', '7.10 12 10 24', '140/100/14', 'pCO₂ 8.0 kPa']],
  ['an age', ['Mann 54 år', 'F 54 COPD', 'Born at 28 weeks']],
  ['a teaching date', ['Exam 2026', 'Exam March 2026', 'Lecture 12 March', 'Kull 2025/2026']],
])('accepts %s', (_description, labels) => {
  test.each(addLetterCaseVariants(labels))('%s', (label) => {
    expect(labelProblem(label)).toBeNull();
  });
});

describe.each([
  ['a listed name', 'name', ['Solveig', 'Peter Walsh', 'Haugen, Bjørn', 'Anne-Lise', 'Fatima Khan']],
  ['a name beside clinical wording', 'name', ['Per KOLS', 'Sepsis hos Ingrid', 'Wilson DKA', 'Tom Addison']],
  ['a possessive name', 'name', ['Eriks gass', "Margaret's gas", 'Olsens sykdom']],
  ['a title and a name', 'name', ['Mrs White', 'herr Vinter', 'Dr. Cushing']],
  ['initials', 'name', ['J. Ward', 'H. Lowe', 'Ward, J.', 'O.N.']],
  ['a name made of words', 'name', ['Dag Lang', 'Will Young', 'White, May']],
  ['a name with a name affix', 'name', ['Tollefsen', 'McAllister COPD', "O'Connor", 'Shevchenko']],
  ['an unlisted name', 'name', ['Xolani Dlamini', 'Tharshini Rajaratnam', 'Sunniva DKA', 'Máret Gaup']],
  ['joined names', 'name', ['PeterWalsh', 'knut_olsen']],
  ['a name in another script', 'name', ['Иван Петров', 'محمد', '王伟']],
  ['a numeric date', 'date', ['7.12.54', '24/6-61', '24 06 1961', '06/24/1961', '240661', '19610624']],
  ['a date with a month name', 'date', ['24. juni 1961', 'June 24th, 1961', '24OKT61', 'desember 1961']],
  ['a partial date of birth', 'date', ['born 1954', 'f. 54', 'født 3. mai', 'DOB 3/5', 'Kvinne 1961']],
  [
    'a hospital or national number',
    'idNumber',
    ['NHS 999 123 4567', 'MRN 4471', 'RX1234567', 'QQ 12 34 56 C'],
  ],
  ['contact details', 'idNumber', ['+47 922 33 444', '92 23 34 44', '07700 900123', 'post@example.com']],
])('refuses %s', (_description, expectedProblem, labels) => {
  test.each(addLetterCaseVariants(labels))('%s', (label) => {
    expect(labelProblem(label)).toBe(expectedProblem);
  });
});

test.each(['Mr Bone', 'pt JS'])('refuses %s, where only the letter case marks a name', (label) => {
  expect(labelProblem(label)).toBe('name');
});

test('accepts every numbered label that the app suggests', () => {
  const nouns = fc.constantFrom('Case', 'Kasus', 'Series', 'Serie', 'Example', 'Eksempel');
  fc.assert(
    fc.property(nouns, fc.integer({ min: 1, max: 99_999 }), (noun, number) => {
      expect(labelProblem(`${noun} ${number}`)).toBeNull();
    }),
  );
});

test('refuses 11 digits with any separators, unless they contain a pH', () => {
  const separators = fc.constantFrom('', ' ', '-', '.', '/', '_', ':', ',', '–');
  const digitsWithSeparators = fc.array(fc.tuple(fc.nat(9), separators), { minLength: 11, maxLength: 11 });
  fc.assert(
    fc.property(digitsWithSeparators, (pairs) => {
      const label = `Sepsis ${pairs.flat().join('')}`;
      fc.pre(!/ [67][.,]\d\d\D/.test(label));
      expect(labelProblem(label)).toBe('idNumber');
    }),
  );
});

test('refuses every day, month and year', () => {
  const dateParts = fc.tuple(
    fc.integer({ min: 1, max: 31 }),
    fc.integer({ min: 1, max: 12 }),
    fc.integer({ min: 1900, max: 2030 }),
  );
  fc.assert(
    fc.property(dateParts, fc.constantFrom('.', '/', '-', ' '), (parts, separator) => {
      expect(labelProblem(`DKA ${parts.join(separator)}`)).toBe('date');
    }),
  );
});

test('returns a known result for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: MAX_LABEL_LENGTH }), (label) => {
      expect([null, 'tooLong', 'name', 'date', 'idNumber']).toContain(labelProblem(label));
    }),
  );
});
