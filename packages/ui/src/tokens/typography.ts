export const FONT_FAMILIES = {
  regular: 'Cairo_400Regular',
  semibold: 'Cairo_600SemiBold',
  bold: 'Cairo_700Bold',
} as const;

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: bold, fontSize: 18, lineHeight: 28 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  smallBold: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
