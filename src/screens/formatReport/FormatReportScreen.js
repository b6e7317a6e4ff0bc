import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Row, ScreenFrame, Typography } from '../../components';
import { useReports, useServices } from '../../hooks';

const OUTCOME_TONES = { sent: 'success', copied: 'success', kept: 'warning', notCopied: 'warning' };

export function FormatReportScreen({ route }) {
  const { t } = useTranslation();
  const { collector, clipboard } = useServices();
  const sendReport = useReports((reports) => reports.sendReport);
  const { report } = route.params;
  const [tokens, setTokens] = useState(report.tokens);
  const [status, setStatus] = useState('editing');

  async function sendTokens() {
    setStatus('sending');
    setStatus((await sendReport({ ...report, tokens })) ? 'sent' : 'kept');
  }

  async function copyTokens() {
    setStatus((await clipboard.writeText(tokens.join('\n'))) ? 'copied' : 'notCopied');
  }

  const isLocked = status === 'sending' || status === 'sent';
  const action = collector.isConfigured
    ? { name: 'send', onPress: sendTokens }
    : { name: 'copy', onPress: copyTokens };
  const footer = (
    <Button
      grows
      testID="submit-report"
      variant="primary"
      label={t(`formatReport.${status === 'sending' ? 'sending' : action.name}`)}
      disabled={isLocked || tokens.length === 0}
      onPress={action.onPress}
    />
  );

  return (
    <ScreenFrame title={t('formatReport.title')} footer={footer}>
      {status in OUTCOME_TONES && (
        <Notice role="alert" tone={OUTCOME_TONES[status]} text={t(`formatReport.outcome.${status}`)} />
      )}
      <Typography>{t(`formatReport.introduction.${action.name}`)}</Typography>
      <Card title={t('formatReport.tokens')} icon="pricetags-outline">
        <Typography tone="muted">
          {t(tokens.length === 0 ? 'formatReport.noTokens' : 'formatReport.removeHint')}
        </Typography>
        <Row wraps gap={8}>
          {tokens.map((token) => (
            <Button
              key={token}
              icon="close"
              label={token}
              aria-label={t('formatReport.remove', { token })}
              disabled={isLocked}
              onPress={() => setTokens(tokens.filter((other) => other !== token))}
            />
          ))}
        </Row>
      </Card>
    </ScreenFrame>
  );
}
