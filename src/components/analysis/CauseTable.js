import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks';
import { Column } from '../Layout';
import { Heading, Typography } from '../Typography';
import { CitedBlock } from './CitedBlock';
import { ValueLines } from './ValueLine';

export function CauseTable({ title, causes }) {
  const palette = usePalette();
  return (
    <Column gap={0}>
      <Heading level={3} tone="accent" style={styles.title}>
        {title}
      </Heading>
      {causes.map(({ id, name, mechanism, evidence, citation }) => (
        <CitedBlock key={id} citation={citation} style={[styles.cause, { borderColor: palette.outline }]}>
          <Typography variant="strong">{name}</Typography>
          <Typography>{mechanism}</Typography>
          <ValueLines values={evidence} />
        </CitedBlock>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 8 },
  cause: { paddingVertical: 9, borderTopWidth: 1 },
});
