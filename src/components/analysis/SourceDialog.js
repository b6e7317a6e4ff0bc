import { useTranslation } from 'react-i18next';
import { describeSource } from '../../explanation';
import { useLanguage } from '../../hooks';
import { Dialog } from '../Dialog';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { Heading, Typography } from '../Typography';

function SourceEntry({ sourceId }) {
  const { t } = useTranslation();
  const source = describeSource(sourceId, useLanguage());
  return (
    <Column gap={4}>
      <Heading level={3} variant="strong" selectable>
        {source.reference}
      </Heading>
      {source.address && (
        <Typography variant="small" tone="muted" selectable>
          {source.address}
        </Typography>
      )}
      <Typography variant="tag" tone="accent">
        {t('sources.supportsHeading')}
      </Typography>
      <Typography>{source.supports}</Typography>
      {source.isSecondHand && (
        <Typography variant="small" tone="muted">
          {t('sources.secondHand')}
        </Typography>
      )}
    </Column>
  );
}

export function SourceDialog({ citation, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('sources.dialogTitle')}
      icon="book-outline"
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      {citation.isConvention && <Notice text={t('sources.conventionExplanation')} />}
      {citation.sourceIds.map((sourceId) => (
        <SourceEntry key={sourceId} sourceId={sourceId} />
      ))}
    </Dialog>
  );
}
