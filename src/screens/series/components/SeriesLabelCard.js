import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, LabelField } from '../../../components';
import { useSeries, useSuggestedLabel } from '../../../hooks';
import { labelProblem } from '../../../privacy';

export function SeriesLabelCard({ series }) {
  const { t } = useTranslation();
  const renameSeries = useSeries((state) => state.renameSeries);
  const otherSeries = useSeries((state) => state.series).filter((record) => record.id !== series.id);
  const suggestedLabel = useSuggestedLabel('series', otherSeries);
  const [text, setText] = useState(series.label);
  const [problem, setProblem] = useState(null);

  function changeText(newText) {
    setText(newText);
    setProblem(null);
  }

  function saveLabel() {
    const label = text.trim() || suggestedLabel;
    const newProblem = labelProblem(label);
    setText(label);
    setProblem(newProblem);
    if (!newProblem && label !== series.label) renameSeries(series.id, label);
  }

  return (
    <Card>
      <LabelField
        testID="series-label"
        value={text}
        problem={problem}
        suggestedLabel={suggestedLabel}
        onChangeText={changeText}
        onBlur={saveLabel}
      />
      {text !== series.label && !problem && (
        <Button variant="primary" label={t('series.saveLabel')} onPress={saveLabel} />
      )}
    </Card>
  );
}
