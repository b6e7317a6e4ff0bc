import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  HeaderLogo,
  LanguageAndUnitsCard,
  PrivacyCard,
  ScreenFrame,
  Typography,
} from '../../components';
import { useSettings } from '../../hooks';

export function FirstLaunchScreen() {
  const { t } = useTranslation();
  const acceptDisclaimer = useSettings((settings) => settings.acceptDisclaimer);
  return (
    <ScreenFrame title={t('common.appName')} leading={<HeaderLogo />}>
      <Typography variant="display">{t('common.tagline')}</Typography>
      <Card title={t('onboarding.disclaimerTitle')} icon="school-outline">
        <Typography>{t('onboarding.disclaimer')}</Typography>
      </Card>
      <LanguageAndUnitsCard />
      <PrivacyCard />
      <Button
        testID="accept-disclaimer"
        variant="primary"
        label={t('onboarding.accept')}
        onPress={acceptDisclaimer}
      />
    </ScreenFrame>
  );
}
