import { useTranslation } from 'react-i18next';
import { CHEM_UNITS, GAS_UNITS } from '../gas';
import { LANGUAGES } from '../i18n';
import { Card } from './Card';
import { SettingPicker } from './SettingPicker';
import { Typography } from './Typography';

export function LanguageAndUnitsCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.languageAndUnits')} icon="language-outline">
      <SettingPicker name="language" testID="language" options={LANGUAGES} />
      <SettingPicker name="gasUnit" testID="gas-unit" options={GAS_UNITS} />
      <SettingPicker name="chemUnit" testID="chem-unit" options={CHEM_UNITS} />
      <Typography variant="small" tone="muted">
        {t('settings.unitsHint')}
      </Typography>
    </Card>
  );
}
