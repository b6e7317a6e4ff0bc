import { useTranslation } from 'react-i18next';
import { Card, Column, NumberCircle, Row, Typography } from '../../../components';

export function HeadlineTimeline({ entries }) {
  const { t } = useTranslation();
  return (
    <Card testID="timeline" title={t('series.timeline')} icon="git-commit-outline">
      {entries.map(({ caseIndex, headline, timeText }) => (
        <Row key={caseIndex} accessible gap={12}>
          <NumberCircle number={caseIndex + 1} />
          <Column gap={0} fills>
            <Typography variant="strong">{headline}</Typography>
            <Typography variant="small" tone="muted">
              {timeText}
            </Typography>
          </Column>
        </Row>
      ))}
      {entries.length === 1 && <Typography tone="muted">{t('series.unchanged')}</Typography>}
    </Card>
  );
}
