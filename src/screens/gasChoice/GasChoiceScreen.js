import { useTranslation } from 'react-i18next';
import { ListItem, ScreenFrame, Typography } from '../../components';
import { ROUTE_NAMES } from '../../constants';
import { summariseValues } from '../../explanation';
import { useLanguage } from '../../hooks';

export function GasChoiceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { drafts } = route.params;

  const renderItem = ({ item: draft, index }) => (
    <ListItem
      testID="gas-choice"
      title={[t('capture.choice.gas', { number: index + 1 }), draft.timeText].filter(Boolean).join(' · ')}
      text={summariseValues(draft.values, language)}
      detail={draft.sample && t(`review.sample.${draft.sample}`)}
      onPress={() => navigation.replace(ROUTE_NAMES.review, { draft })}
    />
  );

  return (
    <ScreenFrame title={t('capture.choice.title')} list={{ data: drafts, renderItem }}>
      <Typography tone="muted">{t('capture.choice.text', { gasCount: drafts.length })}</Typography>
    </ScreenFrame>
  );
}
