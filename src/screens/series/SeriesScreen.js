import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Deferred, Notice, ScreenFrame, Typography } from '../../components';
import { ROUTE_NAMES } from '../../constants';
import { describeSeries } from '../../explanation/series';
import { useCaseGroups, usePreferences } from '../../hooks';
import { SERIES_SIZE } from '../../store';
import { HeadlineTimeline } from './components/HeadlineTimeline';
import { SeriesLabelCard } from './components/SeriesLabelCard';
import { SeriesMembers } from './components/SeriesMembers';
import { TrendChart } from './components/TrendChart';

function SeriesView({ series, navigation }) {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const { charts, timeline } = useMemo(
    () => describeSeries(series.cases, preferences),
    [series, preferences],
  );
  const [chartWidth, setChartWidth] = useState(0);
  const openAnalysis = (caseIndex) =>
    navigation.navigate(ROUTE_NAMES.analysis, { caseId: series.cases[caseIndex].id });

  function measureCharts({ nativeEvent: { layout } }) {
    // A covered screen can report a width of 0, and emptying it would lose the scroll position.
    if (layout.width > 0) setChartWidth(layout.width);
  }

  const footer =
    series.cases.length >= SERIES_SIZE.max ? (
      <Typography tone="muted">{t('series.full', SERIES_SIZE)}</Typography>
    ) : (
      <Button
        grows
        testID="add-gas"
        variant="primary"
        icon="add"
        label={t('series.addGas')}
        onPress={() => navigation.navigate(ROUTE_NAMES.addGas, { seriesId: series.id })}
      />
    );

  return (
    <ScreenFrame title={series.label} footer={footer}>
      <Card title={t('series.charts')} icon="analytics-outline">
        <Typography variant="small" tone="muted">
          {t('series.chartHint')}
        </Typography>
        <Column testID="charts" onLayout={measureCharts}>
          {charts.map((chart) => (
            <TrendChart
              key={chart.key}
              chart={chart}
              width={chartWidth}
              caseCount={series.cases.length}
              onSelect={openAnalysis}
            />
          ))}
        </Column>
      </Card>
      {chartWidth > 0 && (
        <Deferred>
          <HeadlineTimeline entries={timeline} />
          <SeriesMembers series={series} onSelect={openAnalysis} />
          <SeriesLabelCard series={series} />
        </Deferred>
      )}
    </ScreenFrame>
  );
}

export function SeriesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const series = useCaseGroups().series.find(({ id }) => id === route.params.seriesId);
  if (series) return <SeriesView key={series.id} series={series} navigation={navigation} />;
  return (
    <ScreenFrame title={t('common.appName')}>
      <Notice text={t('series.ended')} />
    </ScreenFrame>
  );
}
