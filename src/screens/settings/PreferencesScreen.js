import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  LanguageAndUnitsCard,
  PrivacyCard,
  ScreenFrame,
  SettingPicker,
  Typography,
} from '../../components';
import { ROUTE_NAMES } from '../../constants';
import { useServices } from '../../hooks';
import { APPEARANCES, SOURCE_DISPLAYS } from '../../privacy';
import { ClearDataCard } from './components/ClearDataCard';

export function PreferencesScreen({ navigation }) {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ScreenFrame title={t('common.destinations.settings')}>
      <LanguageAndUnitsCard />
      <Card title={t('settings.display')} icon="color-palette-outline">
        <SettingPicker name="appearance" testID="appearance" options={APPEARANCES} />
        <SettingPicker name="sourceDisplay" testID="source-display" options={SOURCE_DISPLAYS} />
        <Button
          testID="open-limits"
          icon="book-outline"
          label={t('sources.title')}
          onPress={() => navigation.navigate(ROUTE_NAMES.limits)}
        />
      </Card>
      <PrivacyCard>
        <Button
          testID="open-sent-events"
          icon="eye-outline"
          label={t('settings.sentEvents.title')}
          onPress={() => navigation.navigate(ROUTE_NAMES.sentEvents)}
        />
      </PrivacyCard>
      <ClearDataCard />
      <Card title={t('settings.about')} icon="information-circle-outline">
        <Typography>{t('onboarding.disclaimer')}</Typography>
        <Typography variant="small" tone="muted">
          {t('settings.version', { version: device.getAppVersion() })}
        </Typography>
      </Card>
    </ScreenFrame>
  );
}
