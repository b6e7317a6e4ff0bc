import { useTranslation } from 'react-i18next';
import { Card, Notice, ScreenFrame, Typography } from '../../components';
import { useActivity, useServices } from '../../hooks';

export function SentEventsScreen() {
  const { t } = useTranslation();
  const { collector } = useServices();
  const sentBatches = useActivity((activity) => activity.sentBatches);
  return (
    <ScreenFrame title={t('settings.sentEvents.title')}>
      <Typography tone="muted">{t('settings.sentEvents.introduction')}</Typography>
      {sentBatches.length === 0 && (
        <Notice
          text={t(collector.isConfigured ? 'settings.sentEvents.empty' : 'settings.privacy.noCollector')}
        />
      )}
      {sentBatches.map((batch, index) => (
        <Card key={index}>
          <Typography testID="sent-batch" variant="small" selectable>
            {JSON.stringify(batch, null, 4)}
          </Typography>
        </Card>
      ))}
    </ScreenFrame>
  );
}
