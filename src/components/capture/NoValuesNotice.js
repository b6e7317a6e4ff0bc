import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTE_NAMES } from '../../constants';
import { useServices } from '../../hooks';
import { extractFormatTokens } from '../../privacy';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { TypeInsteadButton } from './TypeInsteadButton';

/** Shown when no value could be read from `reportText`. `source` is 'scan' or 'paste'. */
export function NoValuesNotice({ source, reportText, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const openReport = () =>
    navigation.navigate(ROUTE_NAMES.formatReport, {
      report: { id: device.createId(), tokens: extractFormatTokens(reportText) },
    });
  return (
    <Notice
      role="alert"
      tone="warning"
      title={t('capture.noValues.title')}
      text={t(`capture.noValues.${source}`)}
    >
      <Row wraps gap={8}>
        <Button grows label={t('common.retry')} onPress={onRetry} />
        <TypeInsteadButton />
        <Button grows label={t('formatReport.title')} onPress={openReport} />
      </Row>
    </Notice>
  );
}
