import { StyleSheet } from 'react-native';
import { CONTROL_RADIUS } from '../../constants';
import { convertFormulaToSpeech } from '../../explanation';
import { useLanguage, usePalette } from '../../hooks';
import { Typography } from '../Typography';
import { CitedBlock } from './CitedBlock';

export function Calculation({ label, formula, working, converted, citation }) {
  const palette = usePalette();
  const spokenText = convertFormulaToSpeech(
    [label, formula, working, converted].filter(Boolean).join('\n'),
    useLanguage(),
  );
  return (
    <CitedBlock
      citation={citation}
      spokenText={spokenText}
      style={[styles.box, { backgroundColor: palette.inset }]}
    >
      <Typography variant="small" tone="muted">
        {label}
      </Typography>
      <Typography>{formula}</Typography>
      <Typography variant="heading">{working}</Typography>
      {converted && <Typography>{converted}</Typography>}
    </CitedBlock>
  );
}

const styles = StyleSheet.create({ box: { padding: 12, gap: 4, borderRadius: CONTROL_RADIUS } });
