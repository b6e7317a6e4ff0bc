import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A tappable card in a list. `action` is a second control at its end, in place of the chevron. */
export function ListItem({ title, text, detail, leading, action, ...touchableProps }) {
  return (
    <Card style={styles.card}>
      <Touchable style={styles.content} {...touchableProps}>
        {leading}
        <Column gap={1} fills>
          <Typography variant="strong">{title}</Typography>
          <Typography variant="small">{text}</Typography>
          {detail && (
            <Typography variant="small" tone="muted">
              {detail}
            </Typography>
          )}
        </Column>
        {!action && <Icon name="chevron-forward" tone="muted" />}
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 4 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 4 },
});
