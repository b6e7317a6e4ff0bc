/** Describes an entered or absent value for a card. `level` is shown as a badge when it is not null. */
export function describeInput(analyte, { t, entered }, level = null) {
  const { text, equivalent } = entered[analyte] ?? { text: t('analysis.notEntered'), equivalent: null };
  return { symbol: t(`analytes.symbol.${analyte}`), text, equivalent, level, isAbsent: !entered[analyte] };
}

export function describeInputs(analytes, context, levels = {}) {
  return Object.fromEntries(
    analytes.map((analyte) => [analyte, describeInput(analyte, context, levels[analyte])]),
  );
}
