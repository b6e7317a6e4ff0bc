import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConsistencyWarning,
  Deferred,
  SampleWarning,
  ScreenFrame,
  StepCard,
  Typography,
  withStoredCase,
} from '../../components';
import { ROUTE_NAMES } from '../../constants';
import { useAnalysisResult } from '../../hooks';
import { AnalysisActions } from './components/AnalysisActions';
import { HeadlineCard } from './components/HeadlineCard';
import { MissingValuesCard } from './components/MissingValuesCard';
import { OtherValuesCard } from './components/OtherValuesCard';
import { StepShortcuts } from './components/StepShortcuts';

function DetailCards({ steps, otherValues, onCardMount }) {
  const { t } = useTranslation();
  return (
    <Deferred>
      {steps.map((step) => (
        <StepCard key={step.key} step={step} ref={(card) => onCardMount(step.key, card)} />
      ))}
      {otherValues && <OtherValuesCard {...otherValues} />}
      <Typography variant="small" tone="muted">
        {t('analysis.scope')} {t('common.teachingOnly')}
      </Typography>
    </Deferred>
  );
}

export const AnalysisScreen = withStoredCase(function AnalysisScreen({ gasCase, navigation }) {
  const result = useAnalysisResult(gasCase);
  const scrollRef = useRef(null);
  const cardsRef = useRef({});

  function registerCard(stepKey, card) {
    cardsRef.current[stepKey] = card;
  }

  const scrollToStep = (stepKey) => scrollRef.current.scrollToView(cardsRef.current[stepKey]);
  const editAnalyte = (analyte) =>
    navigation.navigate(ROUTE_NAMES.review, { caseId: gasCase.id, focusedAnalyte: analyte });
  return (
    <ScreenFrame
      title={gasCase.label}
      scrollRef={scrollRef}
      subheader={<StepShortcuts steps={result.steps} onSelect={scrollToStep} />}
      footer={<AnalysisActions gasCase={gasCase} />}
    >
      <HeadlineCard {...result} />
      {result.consistencyWarning && <ConsistencyWarning {...result.consistencyWarning} />}
      {result.sampleWarning && <SampleWarning {...result.sampleWarning} />}
      {result.missingTitle && (
        <MissingValuesCard title={result.missingTitle} items={result.missing} onSelect={editAnalyte} />
      )}
      <DetailCards {...result} onCardMount={registerCard} />
    </ScreenFrame>
  );
});
