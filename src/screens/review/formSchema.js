import { z } from 'zod/v3';
import { ANALYTES, parseNumber } from '../../gas';
import { labelProblem } from '../../privacy';
import { readFio2, readMeasurement } from './formValues';

const isBlank = (text) => text.trim() === '';

function findRowProblem(analyte, row) {
  if (isBlank(row.text)) return null;
  if (parseNumber(row.text) === null) return 'notANumber';
  if (!readMeasurement(analyte, row)) return 'outOfRange';
  return row.confirmed ? null : 'unconfirmed';
}

function listProblems({ rows, fio2, label }) {
  const hasNoValues = ANALYTES.every((analyte) => isBlank(rows[analyte].text));
  return [
    ...ANALYTES.map((analyte) => ({
      path: ['rows', analyte],
      message: findRowProblem(analyte, rows[analyte]),
    })),
    { path: ['rows', 'pH'], message: hasNoValues && 'noValues' },
    { path: ['fio2'], message: !isBlank(fio2) && readFio2(fio2) === null && 'outOfRange' },
    { path: ['label'], message: labelProblem(label.trim()) },
  ].filter((problem) => problem.message);
}

/** Each issue's message is a problem code, which the field translates. */
export const formSchema = z.any().superRefine((formValues, context) => {
  for (const problem of listProblems(formValues)) context.addIssue({ code: 'custom', ...problem });
});
