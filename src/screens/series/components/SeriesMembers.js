import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseListItem, DestructiveActionDialog, Heading, IconButton } from '../../../components';
import { useSeries } from '../../../hooks';
import { SERIES_SIZE } from '../../../store';

export function SeriesMembers({ series, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeFromSeries = useSeries((state) => state.removeFromSeries);
  const [caseToRemove, setCaseToRemove] = useState(null);
  const removalEndsSeries = series.cases.length <= SERIES_SIZE.min;

  function removeCase() {
    setCaseToRemove(null);
    removeFromSeries(series.id, caseToRemove.id);
    if (removalEndsSeries) navigation.goBack();
  }

  return (
    <>
      <Heading>{t('series.members')}</Heading>
      {series.cases.map((gasCase, index) => (
        <CaseListItem
          key={gasCase.id}
          gasCase={gasCase}
          title={`${index + 1}. ${gasCase.label}`}
          onPress={() => onSelect(index)}
          action={
            <IconButton
              icon="remove-circle-outline"
              tone="muted"
              label={t('series.remove.button', { label: gasCase.label })}
              onPress={() => setCaseToRemove(gasCase)}
            />
          }
        />
      ))}
      {caseToRemove && (
        <DestructiveActionDialog
          title={t('series.remove.title', { label: caseToRemove.label })}
          message={t(removalEndsSeries ? 'series.remove.endsSeries' : 'series.remove.keepsGas')}
          actionLabel={t('series.remove.action')}
          onAction={removeCase}
          onCancel={() => setCaseToRemove(null)}
        />
      )}
    </>
  );
}
