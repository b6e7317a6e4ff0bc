import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Typography } from '../../../components';

export function FieldHeading({ analyte, children }) {
  const { t } = useTranslation();
  const symbol = t(`analytes.symbol.${analyte}`);
  const name = t(`analytes.name.${analyte}`);
  return (
    <Row wraps style={styles.row}>
      <Typography variant="small" tone="muted">
        <Typography variant="strong">{symbol}</Typography>
        {name !== symbol && `  ${name}`}
      </Typography>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between', rowGap: 0 } });
