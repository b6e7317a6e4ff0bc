import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../hooks';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Typography } from './Typography';

export const LEVEL_APPEARANCE = {
  low: { icon: 'arrow-down', tone: 'info' },
  normal: { icon: 'checkmark', tone: 'success' },
  high: { icon: 'arrow-up', tone: 'accent' },
};

export function LevelPill({ level }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { icon, tone } = LEVEL_APPEARANCE[level];
  return (
    <Row gap={3} style={[styles.pill, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Icon name={icon} tone={tone} size={14} />
      <Typography variant="tag" tone={tone}>
        {t(`analysis.level.${level}`)}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: 999, maxWidth: '100%' },
});
