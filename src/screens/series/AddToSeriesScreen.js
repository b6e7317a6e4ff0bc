import { useTranslation } from 'react-i18next';
import { CaseListItem, Heading, Notice, ScreenFrame, SeriesListItem } from '../../components';
import { ROUTE_NAMES } from '../../constants';
import { useCaseGroups, useSeries, useSuggestedLabel } from '../../hooks';
import { SERIES_SIZE, sortByLastEdit } from '../../store';

/** Chooses a series for the case `caseId`: an existing one, or a new one with another gas. */
export function AddToSeriesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const { series, singleCases } = useCaseGroups();
  const addToSeries = useSeries((state) => state.addToSeries);
  const createSeries = useSeries((state) => state.createSeries);
  const suggestedLabel = useSuggestedLabel('series', series);
  const otherCases = singleCases.filter((gasCase) => gasCase.id !== caseId);

  function selectItem(item) {
    // The screen stays mounted while it closes, and a second tap must not create a second series.
    if (!navigation.isFocused()) return;
    if (item.cases) addToSeries(item.id, caseId);
    const seriesId = item.cases ? item.id : createSeries(suggestedLabel, [caseId, item.id]);
    navigation.replace(ROUTE_NAMES.series, { seriesId });
  }

  function renderItem({ item }) {
    if (item.isHeading) return <Heading>{t(`series.choose.${item.id}`)}</Heading>;
    if (!item.cases) return <CaseListItem gasCase={item} onPress={() => selectItem(item)} />;
    if (item.cases.length >= SERIES_SIZE.max)
      return <Notice title={item.label} text={t('series.full', SERIES_SIZE)} />;
    return <SeriesListItem series={item} onPress={() => selectItem(item)} />;
  }

  const createSection = (id, items) =>
    items.length > 0 ? [{ id, isHeading: true }, ...sortByLastEdit(items)] : [];
  const data = [...createSection('existing', series), ...createSection('new', otherCases)];
  return (
    <ScreenFrame
      title={t('analysis.actions.addToSeries')}
      list={{ data, renderItem, ListEmptyComponent: <Notice text={t('series.choose.empty')} /> }}
    />
  );
}
