import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row } from '../../../components';
import { ROUTE_NAMES } from '../../../constants';
import { useReports } from '../../../hooks';

export function UnsentReportNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useReports((state) => state.reports[0]);
  const discardReport = useReports((state) => state.discardReport);
  if (!report) return null;
  return (
    <Notice text={t('formatReport.unsent.text')}>
      <Row wraps>
        <Button grows label={t('formatReport.unsent.discard')} onPress={() => discardReport(report.id)} />
        <Button
          grows
          label={t('formatReport.unsent.open')}
          onPress={() => navigation.navigate(ROUTE_NAMES.formatReport, { report })}
        />
      </Row>
    </Notice>
  );
}
