import { useTranslation } from 'react-i18next';
import { useCase } from '../hooks';
import { Notice } from './Notice';
import { ScreenFrame } from './ScreenFrame';

/** Gives `Screen` the `gasCase` named by its route's `caseId`, or shows a message if that case was deleted. */
export function withStoredCase(Screen) {
  return function StoredCaseScreen(screenProps) {
    const { t } = useTranslation();
    const gasCase = useCase(screenProps.route.params.caseId);
    if (gasCase) return <Screen gasCase={gasCase} {...screenProps} />;
    return (
      <ScreenFrame title={t('common.appName')}>
        <Notice text={t('analysis.deleted')} />
      </ScreenFrame>
    );
  };
}
