/** Returns the cation and anion columns, top segment first. `fraction` is a share of the taller column. */
export function createIonColumns({ Na, Cl, HCO3 }, measuredGap, { t, formatDecimal }) {
  const total = Math.max(Na, Cl + HCO3);
  const createSegment = (key, name, value) => ({
    key,
    label: `${name} ${formatDecimal(value)}`,
    fraction: value / total,
  });
  const createIonSegment = (analyte, value) => createSegment(analyte, t(`analytes.symbol.${analyte}`), value);
  const hasGap = measuredGap > 0;
  const gapSegments = hasGap ? [createSegment('gap', t('anionGap.columns.gap'), measuredGap)] : [];
  return {
    columns: [
      { title: t('anionGap.columns.cations'), segments: [createIonSegment('Na', Na)] },
      {
        title: t('anionGap.columns.anions'),
        segments: [...gapSegments, createIonSegment('HCO3', HCO3), createIonSegment('Cl', Cl)],
      },
    ],
    description: t(hasGap ? 'anionGap.columns.description' : 'anionGap.columns.descriptionWithoutGap', {
      gap: formatDecimal(measuredGap),
    }),
  };
}
