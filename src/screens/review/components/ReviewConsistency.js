import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { interpret } from '../../../analysis';
import { ConsistencyWarning } from '../../../components';
import { describeConsistencyWarning } from '../../../explanation';
import { usePreferences } from '../../../hooks';
import { readMeasurements } from '../formValues';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

// Long enough that the "1" of a half-typed "14" raises no warning.
const DEBOUNCE_MS = 700;

export function ReviewConsistency() {
  const rows = useDebouncedValue(useWatch({ name: 'rows' }), DEBOUNCE_MS);
  const preferences = usePreferences();
  const warning = useMemo(
    () => describeConsistencyWarning(interpret(readMeasurements(rows)), preferences),
    [rows, preferences],
  );
  return warning && <ConsistencyWarning {...warning} />;
}
