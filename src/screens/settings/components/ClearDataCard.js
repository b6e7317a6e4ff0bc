import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, DestructiveActionDialog, Notice, Typography } from '../../../components';
import { useStores } from '../../../hooks';

export function ClearDataCard() {
  const { t } = useTranslation();
  const { clearAllData } = useStores();
  const [status, setStatus] = useState('idle');

  function clearData() {
    setStatus('idle');
    clearAllData().catch(() => setStatus('failed'));
  }

  return (
    <Card title={t('settings.data.title')} icon="server-outline">
      <Typography>{t('settings.data.text')}</Typography>
      {status === 'failed' && <Notice role="alert" tone="danger" text={t('settings.data.failed')} />}
      <Button
        testID="clear-data"
        icon="trash-outline"
        label={t('settings.data.clear')}
        onPress={() => setStatus('confirming')}
      />
      {status === 'confirming' && (
        <DestructiveActionDialog
          title={t('settings.data.confirmTitle')}
          message={t('settings.data.confirmMessage')}
          actionLabel={t('settings.data.confirm')}
          onAction={clearData}
          onCancel={() => setStatus('idle')}
        />
      )}
    </Card>
  );
}
