import { StyleSheet } from 'react-native';
import { Row } from '../Layout';
import { LevelPill } from '../LevelPill';
import { Typography } from '../Typography';

export function ValueLine({ symbol, text, equivalent, level, isAbsent }) {
  return (
    <Row wraps gap={8} accessible style={styles.line}>
      <Typography tone="muted" style={styles.symbol}>
        {symbol}
      </Typography>
      <Typography tone="muted" style={styles.value}>
        {isAbsent ? text : <Typography variant="strong">{text}</Typography>}
        {equivalent && ` ${equivalent}`}
      </Typography>
      {level && <LevelPill level={level} />}
    </Row>
  );
}

export function ValueLines({ values }) {
  return values.map((value) => <ValueLine key={value.symbol} {...value} />);
}

const styles = StyleSheet.create({ line: { rowGap: 2 }, symbol: { minWidth: 58 }, value: { flexGrow: 1 } });
