import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  NumberCircle,
  ScreenFrame,
  StepCard,
  StepTrack,
  withStoredCase,
} from '../../components';
import { createSelfCheck } from '../../explanation';
import { useAnalysisResult, useLanguage, useOpenAnalysis } from '../../hooks';
import { GradedAnswer, Question } from './components/Question';
import { ValueGrid } from './components/ValueGrid';

function Stage({ questions, step, header, values, continueButton }) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState({});
  const [isRevealed, setIsRevealed] = useState(false);
  const isAnswered = questions.every((question) => question.key in answers);

  if (isRevealed) {
    return (
      // The key remounts the frame, so that the answers are shown from the top.
      <ScreenFrame key="answers" title={t('selfCheck.title')} footer={continueButton}>
        {header}
        <Card>
          {questions.map((question) => (
            <GradedAnswer key={question.key} question={question} answer={answers[question.key]} />
          ))}
        </Card>
        <StepCard step={step} />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title={t('selfCheck.title')}
      footer={
        <Button
          grows
          testID="check-answer"
          variant="primary"
          label={t('selfCheck.check')}
          disabled={!isAnswered}
          onPress={() => setIsRevealed(true)}
        />
      }
    >
      {header}
      <ValueGrid values={values} />
      <Card title={t('analysis.stepTitle', { number: step.number, title: step.title })} icon="school-outline">
        {questions.map((question) => (
          <Question
            key={question.key}
            question={question}
            answer={answers[question.key]}
            onAnswer={(value) => setAnswers({ ...answers, [question.key]: value })}
          />
        ))}
      </Card>
    </ScreenFrame>
  );
}

export const SelfCheckScreen = withStoredCase(function SelfCheckScreen({ gasCase }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openAnalysis = useOpenAnalysis();
  const result = useAnalysisResult(gasCase);
  const stages = useMemo(() => createSelfCheck(gasCase.values, language), [gasCase, language]);
  const [stageIndex, setStageIndex] = useState(0);

  const hasNextStage = stageIndex + 1 < stages.length;
  const continueButton = (
    <Button
      grows
      testID="continue"
      variant="primary"
      label={t(hasNextStage ? 'selfCheck.next' : 'selfCheck.finish')}
      onPress={() => (hasNextStage ? setStageIndex(stageIndex + 1) : openAnalysis(gasCase.id))}
    />
  );

  if (!stages[stageIndex]) {
    return (
      <ScreenFrame title={t('selfCheck.title')} footer={continueButton}>
        <Notice text={t('selfCheck.nothingToAsk')} />
      </ScreenFrame>
    );
  }

  const steps = stages.map(({ stepKey }) => result.steps.find((step) => step.key === stepKey));
  return (
    <Stage
      key={stageIndex}
      questions={stages[stageIndex].questions}
      step={steps[stageIndex]}
      header={
        <StepTrack
          aria-hidden
          steps={steps}
          renderStep={(step, index) => <NumberCircle number={step.number} isFilled={index <= stageIndex} />}
        />
      }
      values={result.enteredValues}
      continueButton={continueButton}
    />
  );
});
