import { useTranslation } from 'react-i18next';
import { useStorageStatus, useStores } from '../hooks';
import { Button } from './Button';
import { Notice } from './Notice';

function selectWorstFailure({ failures }) {
  return ['write', 'read'].find((failure) => Object.values(failures).includes(failure));
}

export function StorageNotices() {
  const { t } = useTranslation();
  const { synchroniseAll } = useStores();
  const failure = useStorageStatus(selectWorstFailure);
  const hasCorruptData = useStorageStatus((status) => status.hasCorruptData);
  const dismissCorruption = useStorageStatus((status) => status.dismissCorruption);

  if (failure) {
    return (
      <Notice
        role="alert"
        tone="danger"
        title={t(`storage.${failure}.title`)}
        text={t(`storage.${failure}.text`)}
      >
        <Button label={t('common.retry')} onPress={synchroniseAll} />
      </Notice>
    );
  }
  if (!hasCorruptData) return null;
  return (
    <Notice role="alert" tone="warning" title={t('storage.corrupt.title')} text={t('storage.corrupt.text')}>
      <Button label={t('common.close')} onPress={dismissCorruption} />
    </Notice>
  );
}
