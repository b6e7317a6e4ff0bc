import { StyleSheet } from 'react-native';
import { Card, Column, Row, Typography } from '../../../components';

export function ValueGrid({ values }) {
  return (
    <Card>
      <Row wraps gap={8} style={styles.grid}>
        {values.map(({ symbol, text, equivalent }) => (
          <Column key={symbol} accessible gap={0} style={styles.cell}>
            <Typography variant="small" tone="muted">
              {symbol}
            </Typography>
            <Typography variant="strong">{text}</Typography>
            {equivalent && (
              <Typography variant="small" tone="muted">
                {equivalent}
              </Typography>
            )}
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'flex-start' }, cell: { minWidth: 100 } });
