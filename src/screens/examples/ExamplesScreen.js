import { useTranslation } from 'react-i18next';
import { createExampleMeasurements, EXAMPLE_GASES } from '../../analysis';
import { ListItem, ScreenFrame, Typography } from '../../components';
import { ROUTE_NAMES } from '../../constants';
import { summariseValues } from '../../explanation';
import { usePreferences } from '../../hooks';

export function ExamplesScreen({ navigation }) {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const drafts = EXAMPLE_GASES.map((example, index) => ({
    source: 'type',
    label: t('examples.label', { number: index + 1 }),
    values: createExampleMeasurements(example, preferences),
  }));
  return (
    <ScreenFrame title={t('examples.title')}>
      <Typography tone="muted">{t('examples.introduction')}</Typography>
      {drafts.map((draft) => (
        <ListItem
          key={draft.label}
          title={draft.label}
          text={summariseValues(draft.values, preferences.language)}
          onPress={() => navigation.navigate(ROUTE_NAMES.review, { draft })}
        />
      ))}
    </ScreenFrame>
  );
}
