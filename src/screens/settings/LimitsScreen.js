import { useTranslation } from 'react-i18next';
import { Card, RemarkList, ScreenFrame, Typography } from '../../components';
import { describeAllLimits } from '../../explanation';
import { usePreferences } from '../../hooks';

export function LimitsScreen() {
  const { t } = useTranslation();
  const groups = describeAllLimits(usePreferences());
  return (
    <ScreenFrame title={t('sources.title')}>
      <Typography tone="muted">{t('sources.introduction')}</Typography>
      {groups.map(({ title, limits }) => (
        <Card key={title} title={title} icon="book-outline">
          <RemarkList remarks={limits} />
        </Card>
      ))}
    </ScreenFrame>
  );
}
