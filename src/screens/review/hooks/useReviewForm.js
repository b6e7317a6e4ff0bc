import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { usePreferences, useStores, useSuggestedLabel } from '../../../hooks';
import { formSchema } from '../formSchema';
import { createFormValues, readCaseFields } from '../formValues';

const EMPTY_DRAFT = { source: 'type', values: [] };

/** The form for editing the case `caseId`, or for a new case from `draft` that joins `seriesId` if given. */
export function useReviewForm({ caseId, draft = EMPTY_DRAFT, seriesId }) {
  const stores = useStores();
  const preferences = usePreferences();
  // Read once: saving must not change the suggested label or re-render the form.
  const [cases] = useState(stores.cases.getState().cases);
  const gas = cases.find((gasCase) => gasCase.id === caseId) ?? draft;
  const suggestedLabel = useSuggestedLabel('case', cases);
  const form = useForm({
    mode: 'onTouched',
    resolver: standardSchemaResolver(formSchema),
    defaultValues: createFormValues(gas, preferences, suggestedLabel),
  });

  /** Returns the id of the saved case, or null when the store is full. */
  function saveCase(formValues) {
    const { cases: storedCases, createCase, updateCases } = stores.cases.getState();
    const fields = readCaseFields(formValues, suggestedLabel);
    if (storedCases.some((gasCase) => gasCase.id === caseId)) {
      updateCases([caseId], fields);
      return caseId;
    }
    const newCaseId = createCase({ ...fields, source: gas.source, sample: gas.sample ?? null });
    if (newCaseId && seriesId) stores.series.getState().addToSeries(seriesId, newCaseId);
    return newCaseId;
  }

  return { form, gas, suggestedLabel, saveCase };
}
