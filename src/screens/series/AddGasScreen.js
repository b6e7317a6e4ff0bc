import { useTranslation } from 'react-i18next';
import { Button, CaseListItem, Notice, ScreenFrame } from '../../components';
import { ROUTE_NAMES } from '../../constants';
import { useCaseGroups, useSeries } from '../../hooks';
import { sortByLastEdit } from '../../store';

/** Chooses a gas for the series `seriesId`. */
export function AddGasScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { seriesId } = route.params;
  const { singleCases } = useCaseGroups();
  const addToSeries = useSeries((state) => state.addToSeries);

  function addCase(caseId) {
    // The screen stays mounted while it closes, and a second tap would land on the next gas.
    if (!navigation.isFocused()) return;
    addToSeries(seriesId, caseId);
    navigation.goBack();
  }

  return (
    <ScreenFrame
      title={t('series.addGas')}
      footer={
        <Button
          grows
          icon="keypad-outline"
          label={t('series.typeNewGas')}
          onPress={() => navigation.replace(ROUTE_NAMES.review, { seriesId })}
        />
      }
      list={{
        data: sortByLastEdit(singleCases),
        renderItem: ({ item }) => <CaseListItem gasCase={item} onPress={() => addCase(item.id)} />,
        ListEmptyComponent: <Notice text={t('series.noSingleGases')} />,
      }}
    />
  );
}
