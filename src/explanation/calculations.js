import { citeLimit } from './citations';

/**
 * Describes one printed sum. `key` is a translation with a `label` and a `formula`; `expression` is that formula
 * with this gas's numbers, and evaluates to `result`. `converted` restates the result in the user's unit.
 */
export function describeCalculation(
  { key, parameters, limitId, expression, result, suffix = '', converted = null },
  context,
) {
  const resultText = `${context.formatDecimal(result)} ${suffix}`.trim();
  return {
    label: context.t(`${key}.label`, parameters),
    formula: context.t(`${key}.formula`, parameters),
    working: `${expression} = ${resultText}`,
    converted,
    citation: citeLimit(limitId, context),
  };
}

/** Returns a template tag that prints each interpolated number in the language of `context`. */
export function createExpressionTag({ formatDecimal }) {
  return (strings, ...numbers) =>
    String.raw({ raw: strings }, ...numbers.map((number) => formatDecimal(number)));
}
