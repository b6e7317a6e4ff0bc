import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../constants';
import { usePalette, useServices, useSettings } from '../hooks';
import { Card } from './Card';
import { Row } from './Layout';
import { Typography } from './Typography';

export function PrivacyCard({ children }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { collector } = useServices();
  const isActivityShared = useSettings((settings) => settings.isActivityShared);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  return (
    <Card title={t('settings.privacy.title')} icon="lock-closed-outline">
      <Typography>{t('settings.privacy.onDevice')}</Typography>
      <Row style={styles.switchRow}>
        <Typography variant="strong">{t('settings.privacy.switch')}</Typography>
        <Switch
          testID="share-activity"
          aria-label={t('settings.privacy.switch')}
          value={isActivityShared}
          onValueChange={(isOn) => updateSettings({ isActivityShared: isOn })}
          trackColor={{ false: palette.controlOutline, true: palette.accentFill }}
          thumbColor={palette.onFill}
          activeThumbColor={palette.onFill}
        />
      </Row>
      <Typography variant="small" tone="muted">
        {t('settings.privacy.collected')}
      </Typography>
      {!collector.isConfigured && (
        <Typography variant="small">{t('settings.privacy.noCollector')}</Typography>
      )}
      <Typography variant="small" tone="muted">
        {t('settings.privacy.mlKit')}
      </Typography>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'space-between' },
});
