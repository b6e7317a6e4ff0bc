import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Polygon, Rect, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../constants';
import { usePalette } from '../../hooks';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Typography } from '../Typography';
import { Figure } from './Figure';

const VIEW_BOX = { width: 320, height: 270 };
const PLOT = { x: 28, y: 24, width: 280, height: 204 };

const toX = (fraction) => PLOT.x + fraction * PLOT.width;
const toY = (fraction) => PLOT.y + (1 - fraction) * PLOT.height;

function Axes({ xTicks, yTicks, xTitle, yTitle }) {
  const palette = usePalette();
  const textProps = { fill: palette.muted, fontFamily: FONT_FAMILIES.regular, fontSize: 14 };
  return (
    <>
      <Rect {...PLOT} fill="none" stroke={palette.controlOutline} />
      {xTicks.map(({ label, position }) => (
        <Text key={label} x={toX(position)} y={toY(0) + 17} textAnchor="middle" {...textProps}>
          {label}
        </Text>
      ))}
      {yTicks.map(({ label, position }) => (
        <Text key={label} x={toX(0) - 6} y={toY(position) + 4} textAnchor="end" {...textProps}>
          {label}
        </Text>
      ))}
      <Text x={toX(0.5)} y={VIEW_BOX.height - 5} textAnchor="middle" {...textProps}>
        {xTitle}
      </Text>
      <Text x={0} y={14} {...textProps}>
        {yTitle}
      </Text>
    </>
  );
}

function Band({ corners, centre, letter, isLead }) {
  const palette = usePalette();
  const colour = isLead ? palette.accent : palette.controlOutline;
  return (
    <>
      <Polygon
        points={corners.map(({ x, y }) => `${toX(x)},${toY(y)}`).join(' ')}
        fill={colour}
        fillOpacity={0.25}
        stroke={isLead ? colour : 'none'}
      />
      <Text
        x={toX(centre.x)}
        y={toY(centre.y) + 5}
        textAnchor="middle"
        fill={palette.text}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={14}
      >
        {letter}
      </Text>
    </>
  );
}

function Legend({ bands }) {
  const { t } = useTranslation();
  return (
    <Row wraps style={styles.legend}>
      {bands.map(({ letter, name, isLead }) => (
        <Typography key={letter} variant="small" tone={isLead ? 'accent' : 'muted'} style={styles.legendItem}>
          <Typography variant="tag">{letter}</Typography> {name}
        </Typography>
      ))}
      <Typography variant="small" tone="muted" style={styles.legendItem}>
        <Icon name="ellipse" tone="text" size={11} /> {t('compensation.map.thisGas')}
      </Typography>
      <Typography variant="small" tone="muted" style={styles.legendItem}>
        <Icon name="square-outline" tone="success" size={12} /> {t('compensation.map.referenceArea')}
      </Typography>
    </Row>
  );
}

export function AcidBaseMap({ bands, point, normalArea: { from, to }, description, ...axes }) {
  const palette = usePalette();
  const clipId = useId();
  return (
    <Figure description={description}>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
          <Defs>
            <ClipPath id={clipId}>
              <Rect {...PLOT} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${clipId})`}>
            {bands.map((band) => (
              <Band key={band.letter} {...band} />
            ))}
          </G>
          <Rect
            x={toX(from.x)}
            y={toY(to.y)}
            width={toX(to.x) - toX(from.x)}
            height={toY(from.y) - toY(to.y)}
            fill="none"
            stroke={palette.success}
            strokeWidth={1.5}
          />
          <Axes {...axes} />
          <Circle
            cx={toX(point.x)}
            cy={toY(point.y)}
            r={5}
            fill={palette.text}
            stroke={palette.surface}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      <Legend bands={bands} />
      <Typography variant="small" tone="muted">
        {description}
      </Typography>
    </Figure>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    alignSelf: 'center',
  },
  legend: { rowGap: 2 },
  legendItem: { minWidth: 150 },
});
