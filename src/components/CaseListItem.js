import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONTROL_RADIUS } from '../constants';
import { summariseCase } from '../explanation';
import { useLanguage, usePalette } from '../hooks';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { ListItem } from './ListItem';
import { LEVEL_APPEARANCE } from './LevelPill';
import { Typography } from './Typography';

function PhTile({ text, level }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { icon, tone = 'muted' } = LEVEL_APPEARANCE[level] ?? {};
  return (
    <Column
      gap={0}
      style={[styles.tile, { backgroundColor: level ? palette[`${tone}Tint`] : palette.inset }]}
    >
      <Row gap={2}>
        <Typography variant="tag" tone={tone}>
          {t('analytes.symbol.pH')}
        </Typography>
        {icon && <Icon name={icon} tone={tone} size={14} />}
      </Row>
      <Typography variant="title" tone={tone}>
        {text ?? '–'}
      </Typography>
    </Column>
  );
}

export function CaseListItem({ gasCase, title = gasCase.label, detailPrefix, ...itemProps }) {
  const language = useLanguage();
  const summary = useMemo(() => summariseCase(gasCase, language), [gasCase, language]);
  return (
    <ListItem
      title={title}
      text={summary.headline}
      detail={detailPrefix ? `${detailPrefix}\n${summary.timeText}` : summary.timeText}
      leading={<PhTile text={summary.phText} level={summary.phLevel} />}
      {...itemProps}
    />
  );
}

/** A series as one row, with the pH and headline of its latest gas. */
export function SeriesListItem({ series, ...itemProps }) {
  const { t } = useTranslation();
  return (
    <CaseListItem
      gasCase={series.cases.at(-1)}
      title={series.label}
      detailPrefix={t('series.size', { size: series.cases.length })}
      {...itemProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 62, padding: 6, alignItems: 'center', borderRadius: CONTROL_RADIUS },
});
