import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Notice, Touchable, Typography } from '../../../components';
import { CONTROL_RADIUS } from '../../../constants';
import { usePalette } from '../../../hooks';

const GRADE_TONES = { same: 'success', fair: 'success', different: 'warning' };

function Option({ label, isSelected, onPress }) {
  const palette = usePalette();
  const colours = isSelected
    ? { backgroundColor: palette.accentTint, borderColor: palette.accent }
    : { backgroundColor: palette.inset, borderColor: palette.outline };
  return (
    <Touchable role="radio" aria-checked={isSelected} style={[styles.option, colours]} onPress={onPress}>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        tone={isSelected ? 'accent' : 'muted'}
      />
      <Typography>{label}</Typography>
    </Touchable>
  );
}

export function Question({ question, answer, onAnswer }) {
  return (
    <Column gap={6} role="radiogroup" aria-label={question.prompt}>
      <Typography variant="strong">{question.prompt}</Typography>
      {question.options.map(({ value, label }) => (
        <Option key={value} label={label} isSelected={value === answer} onPress={() => onAnswer(value)} />
      ))}
    </Column>
  );
}

export function GradedAnswer({ question, answer }) {
  const { t } = useTranslation();
  const { label, grade } = question.options.find((option) => option.value === answer);
  return (
    <Column gap={6}>
      <Typography variant="strong">{question.prompt}</Typography>
      <Notice
        role="alert"
        tone={GRADE_TONES[grade]}
        title={t(`selfCheck.grade.${grade}`)}
        text={`${t('selfCheck.yourAnswer')}: ${label}\n${t('selfCheck.appAnswer')}: ${question.appAnswer}`}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
});
