import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns an unused label such as "Case 3" for a new member of `records`. `kind` is 'case' or 'series'. */
export function useSuggestedLabel(kind, records) {
  const { t } = useTranslation();
  return useMemo(() => {
    const usedLabels = new Set(records.map((record) => record.label));
    const formatLabel = (number) => t(`labels.suggested.${kind}`, { number });
    let number = records.length + 1;
    while (usedLabels.has(formatLabel(number))) number += 1;
    return formatLabel(number);
  }, [kind, records, t]);
}
