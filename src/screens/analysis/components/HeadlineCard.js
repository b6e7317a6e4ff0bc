import { useTranslation } from 'react-i18next';
import { Card, Column, Heading, Typography } from '../../../components';
import { usePalette } from '../../../hooks';

export function HeadlineCard({ headline, possibleLine, headlineNotes, valueSummary }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card style={{ borderColor: palette.accentFill }}>
      <Column gap={4}>
        <Typography variant="tag" tone="accent">
          {t('analysis.mainFinding')}
        </Typography>
        <Column testID="headline" gap={4}>
          <Heading variant="display">{headline}</Heading>
          {possibleLine && (
            <Typography variant="strong" tone="muted">
              {possibleLine}
            </Typography>
          )}
        </Column>
        {headlineNotes.length > 0 && <Typography>{headlineNotes.join(' ')}</Typography>}
      </Column>
      <Typography variant="small" tone="muted">
        {valueSummary}
      </Typography>
    </Card>
  );
}
