import {DARK_PALETTE, LIGHT_PALETTE} from '@otterlane/domain/palette';

export const FONTS = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

// The font's space and proportional 1 are so narrow that "Mon 1 Mar" reads as one word.
export const FONT_VARIANT = ['tabular-nums'];

// Each weight is its own family. Setting fontWeight would make Android use the system font.
export const TEXT_VARIANTS = {
  display: {fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5},
  hero: {fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 31},
  headline: {fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28},
  title: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26},
  rowTitle: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21},
  action: {fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19},
  detail: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18, letterSpacing: 0.2},
  detailStrong: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18, letterSpacing: 0.2},
  caption: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0.2},
  captionStrong: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.2},
  chartLabel: {fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 18},
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const LIST_GUTTER = 16;
export const FORM_GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;

function listHues({primary, success, warning, error, accents}) {
  return [primary, success, warning, error, ...accents];
}

// The light theme's deep colors turn grey when diluted, so their tints use the bright counterpart.
const LIGHT_TINTS = new Map(
  listHues(LIGHT_PALETTE).map((color, index) => [color, `${listHues(DARK_PALETTE)[index]}33`]),
);

/** Returns the translucent background for text or an icon in a theme `color`. */
export function getTint(color) {
  return LIGHT_TINTS.get(color) ?? `${color}1F`;
}

export function getAccentColor(colors, colorIndex) {
  return colors.accents[colorIndex % colors.accents.length];
}
