import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DestructiveActionDialog, Dialog, ScreenFrame, Typography } from '../../components';
import { ROUTE_NAMES } from '../../constants';
import { useActivity, useOpenAnalysis } from '../../hooks';
import { MAX_CASE_COUNT } from '../../store';
import { ReviewFields } from './components/ReviewFields';
import { useLeaveGuard } from './hooks/useLeaveGuard';
import { useReviewForm } from './hooks/useReviewForm';

/** Route params: `caseId` and `focusedAnalyte` to edit a case, or `draft` and `seriesId` for a new one. All are optional. */
export function ReviewScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const openAnalysis = useOpenAnalysis();
  const startAnalysisTimer = useActivity((activity) => activity.startAnalysisTimer);
  const { form, gas, suggestedLabel, saveCase } = useReviewForm(params);
  const [isStoreFull, setIsStoreFull] = useState(false);
  const isSavedRef = useRef(false);
  const hasCapturedValues = !params.caseId && gas.source !== 'type';
  const leaveGuard = useLeaveGuard(form.formState.isDirty || hasCapturedValues, isSavedRef);

  function submitForm(onSaved) {
    return form.handleSubmit((formValues) => {
      if (isSavedRef.current) return;
      const caseId = saveCase(formValues);
      isSavedRef.current = caseId !== null;
      if (caseId) onSaved(caseId);
      else setIsStoreFull(true);
    })();
  }

  function showAnalysis(caseId) {
    startAnalysisTimer();
    openAnalysis(caseId);
  }

  const showSelfCheck = (caseId) => navigation.replace(ROUTE_NAMES.selfCheck, { caseId });

  const footer = (
    <>
      <Button
        grows
        testID="try-it-first"
        label={t('selfCheck.title')}
        onPress={() => submitForm(showSelfCheck)}
      />
      <Button
        grows
        testID="analyse"
        variant="primary"
        icon="arrow-forward"
        label={t('review.analyse')}
        onPress={() => submitForm(showAnalysis)}
      />
    </>
  );
  const isBlank = gas.values.length === 0;

  return (
    <ScreenFrame title={t(isBlank ? 'review.typeTitle' : 'review.title')} footer={footer}>
      <FormProvider {...form}>
        <ReviewFields
          gas={gas}
          focusedAnalyte={isBlank ? 'pH' : params.focusedAnalyte}
          suggestedLabel={suggestedLabel}
        />
      </FormProvider>
      {leaveGuard.isAsking && (
        <DestructiveActionDialog
          title={t('review.leave.title')}
          message={t('review.leave.message')}
          actionLabel={t('review.leave.discard')}
          cancelLabel={t('review.leave.stay')}
          onAction={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
      {isStoreFull && (
        <Dialog
          title={t('review.full.title')}
          icon="alert-circle-outline"
          closeLabel={t('common.close')}
          onClose={() => setIsStoreFull(false)}
        >
          <Typography>{t('review.full.message', { maxCount: MAX_CASE_COUNT })}</Typography>
        </Dialog>
      )}
    </ScreenFrame>
  );
}
