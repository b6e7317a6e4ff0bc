import { Card, Column, Icon, Row, Touchable, Typography } from '../../../components';

export function MissingValuesCard({ title, items, onSelect }) {
  return (
    <Card testID="cannot-assess" title={title} icon="help-circle-outline">
      {items.map(({ analyte, text, risk, action }) => (
        <Touchable
          key={analyte}
          testID={`missing-${analyte}`}
          accessibilityHint={action}
          onPress={() => onSelect(analyte)}
        >
          <Row>
            <Column gap={2} fills>
              <Typography>{text}</Typography>
              <Typography variant="small" tone="muted">
                {risk}
              </Typography>
            </Column>
            <Icon name="add-circle-outline" size={24} />
          </Row>
        </Touchable>
      ))}
    </Card>
  );
}
