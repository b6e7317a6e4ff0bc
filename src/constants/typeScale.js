export const FONT_FAMILIES = { regular: 'SourceSans3Regular', bold: 'SourceSans3Bold' };

const { regular, bold } = FONT_FAMILIES;

export const TYPE_SCALE = {
  display: { fontFamily: bold, fontSize: 26, lineHeight: 31 },
  title: { fontFamily: bold, fontSize: 21, lineHeight: 26 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  tag: { fontFamily: bold, fontSize: 14, lineHeight: 18 },
};
