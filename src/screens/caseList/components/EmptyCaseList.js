import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Heading, Icon, Typography } from '../../../components';
import { usePalette } from '../../../hooks';

export function EmptyCaseList({ children }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Column style={styles.container}>
      <Column style={[styles.circle, { backgroundColor: palette.accentTint }]}>
        <Icon name="water-outline" size={44} />
      </Column>
      <Heading variant="display" style={styles.text}>
        {t('caseList.empty.title')}
      </Heading>
      <Typography tone="muted" style={styles.text}>
        {t('caseList.empty.text')}
      </Typography>
      <Column style={styles.text}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: 96, paddingHorizontal: 20 },
  circle: { padding: 24, borderRadius: 999 },
  text: { textAlign: 'center', maxWidth: '100%' },
});
