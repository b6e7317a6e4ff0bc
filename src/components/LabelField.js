import { useTranslation } from 'react-i18next';
import { MAX_LABEL_LENGTH } from '../privacy';
import { Button } from './Button';
import { FieldError, Input } from './Input';
import { Column } from './Layout';
import { Typography } from './Typography';

/** The label of a case or series. With a `problem` from labelProblem, it offers `suggestedLabel` in one tap. */
export function LabelField({ problem, suggestedLabel, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <Column gap={6}>
      <Typography variant="strong">{t('labels.field')}</Typography>
      <Input
        aria-label={t('labels.field')}
        hasError={Boolean(problem)}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {problem ? (
        <>
          <FieldError message={t(`labels.problem.${problem}`, { maxLength: MAX_LABEL_LENGTH })} />
          <Button
            label={t('labels.useSuggested', { label: suggestedLabel })}
            onPress={() => onChangeText(suggestedLabel)}
          />
        </>
      ) : (
        <Typography variant="small" tone="muted">
          {t('labels.hint')}
        </Typography>
      )}
    </Column>
  );
}
