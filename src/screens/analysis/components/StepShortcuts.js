import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NumberCircle, StepTrack, Touchable } from '../../../components';

/** One circle per step, filled where the step was assessed. */
export function StepShortcuts({ steps, onSelect }) {
  const { t } = useTranslation();
  const renderStep = ({ key, number, status }) => (
    <Touchable
      aria-label={t('analysis.goToStep', { number })}
      style={styles.target}
      onPress={() => onSelect(key)}
    >
      <NumberCircle number={number} isFilled={status === 'assessed'} />
    </Touchable>
  );
  return <StepTrack steps={steps} renderStep={renderStep} />;
}

const styles = StyleSheet.create({ target: { alignItems: 'center' } });
