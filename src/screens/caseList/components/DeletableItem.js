import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseListItem, DestructiveActionDialog, IconButton, SeriesListItem } from '../../../components';
import { ROUTE_NAMES } from '../../../constants';
import { useCases, useSeries } from '../../../hooks';

function DeleteButton({ label, message, onDelete }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={t('caseList.delete.button', { label })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DestructiveActionDialog
          title={t('caseList.delete.title', { label })}
          message={message}
          actionLabel={t('common.delete')}
          onAction={onDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The row of `item`, which is a series if it has `cases` and otherwise a case. */
export const DeletableItem = memo(function DeletableItem({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteCase = useCases((state) => state.deleteCase);
  const deleteSeries = useSeries((state) => state.deleteSeries);

  if (item.cases) {
    return (
      <SeriesListItem
        series={item}
        onPress={() => navigation.navigate(ROUTE_NAMES.series, { seriesId: item.id })}
        action={
          <DeleteButton
            label={item.label}
            message={t('caseList.delete.series', { size: item.cases.length })}
            onDelete={() => deleteSeries(item.id)}
          />
        }
      />
    );
  }
  return (
    <CaseListItem
      gasCase={item}
      onPress={() => navigation.navigate(ROUTE_NAMES.analysis, { caseId: item.id })}
      action={
        <DeleteButton
          label={item.label}
          message={t('caseList.delete.case')}
          onDelete={() => deleteCase(item.id)}
        />
      }
    />
  );
});
