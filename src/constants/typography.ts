import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android cannot pick a weight within a loaded font. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semiBold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  rowLabel: { fontFamily: regular, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
  controlStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Android's largest setting. iOS goes on to 3.6, where single words no longer fit on a line. */
export const MAX_FONT_SCALE = 2;

/** As in the system's own text styles, headings grow less than body text. */
export const HEADING_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.5,
  heading: 1.6,
  subheading: 1.8,
};

/** The largest font scale for text inside a shape of fixed size, such as a day tile. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
