import { useRef, useState } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import { FONT_FAMILIES, PALETTES } from '../../../constants';
import { SLIDE_PIXELS } from '../slideSize';

const INITIAL_TEXT_SCALE = 1.1;
const SHRINK_FACTOR = 0.92;
const PALETTE = PALETTES.light;

// Font sizes are in pixels of the exported image.
const TEXT_ROLES = {
  caption: { size: 40, fontFamily: FONT_FAMILIES.bold, color: PALETTE.accent, isFixed: true },
  title: { size: 76, fontFamily: FONT_FAMILIES.bold, color: PALETTE.text },
  heading: { size: 38, fontFamily: FONT_FAMILIES.bold, color: PALETTE.accent },
  text: { size: 42, fontFamily: FONT_FAMILIES.regular, color: PALETTE.text },
  strongText: { size: 50, fontFamily: FONT_FAMILIES.bold, color: PALETTE.text },
  largeText: { size: 66, fontFamily: FONT_FAMILIES.regular, color: PALETTE.text },
  footnote: { size: 38, fontFamily: FONT_FAMILIES.regular, color: PALETTE.muted },
  footer: { size: 27, fontFamily: FONT_FAMILIES.regular, color: PALETTE.muted, isFixed: true },
};

const toLayoutUnits = (pixels) => pixels / PixelRatio.get();

function SlideText({ textRole, textScale, children }) {
  if (!children) return null;
  const { size, isFixed, ...font } = TEXT_ROLES[textRole];
  const fontSize = toLayoutUnits(isFixed ? size : size * textScale);
  return (
    <Text allowFontScaling={false} style={{ ...font, fontSize, lineHeight: fontSize * 1.22 }}>
      {children}
    </Text>
  );
}

/** Lays out `slide` at its export size and shrinks the text until it fits. Then it calls `onFit(view)`. */
export function SlideCanvas({ slide, onFit }) {
  const viewRef = useRef(null);
  const [textScale, setTextScale] = useState(INITIAL_TEXT_SCALE);
  const height = toLayoutUnits(SLIDE_PIXELS.height);
  const blockGap = toLayoutUnits(28 * textScale);
  const canvasSize = {
    width: toLayoutUnits(SLIDE_PIXELS.width),
    minHeight: height,
    paddingHorizontal: toLayoutUnits(90),
    paddingVertical: toLayoutUnits(45),
    borderTopWidth: toLayoutUnits(18),
  };

  function checkFit({ nativeEvent }) {
    if (nativeEvent.layout.height > height + 0.5) setTextScale(textScale * SHRINK_FACTOR);
    else onFit(viewRef.current);
  }

  return (
    <View aria-hidden style={styles.offscreen}>
      <View
        ref={viewRef}
        testID="slide-canvas"
        collapsable={false}
        style={[styles.canvas, canvasSize]}
        onLayout={checkFit}
      >
        <SlideText textRole="caption">{slide.caption}</SlideText>
        <SlideText textRole="title" textScale={textScale}>
          {slide.title}
        </SlideText>
        <View style={[styles.columns, { gap: toLayoutUnits(72), marginVertical: blockGap }]}>
          {slide.columns.map((blocks, columnIndex) => (
            <View key={columnIndex} style={[styles.column, { gap: blockGap }]}>
              {blocks.map((block, blockIndex) => (
                <View key={blockIndex}>
                  {Object.entries(block).map(([textRole, text]) => (
                    <SlideText key={textRole} textRole={textRole} textScale={textScale}>
                      {text}
                    </SlideText>
                  ))}
                </View>
              ))}
            </View>
          ))}
        </View>
        <SlideText textRole="footer">{slide.sources}</SlideText>
        <SlideText textRole="footer">{slide.footer}</SlideText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, left: -2 * SLIDE_PIXELS.width },
  canvas: { backgroundColor: PALETTE.surface, borderColor: PALETTE.accentFill },
  columns: { flexGrow: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
