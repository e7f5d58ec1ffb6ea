import type { TextStyle } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { card: 20, control: 14, tile: 12, sheet: 26, pill: 999 };

export const SIZES = {
  control: 52,
  touchTarget: 44,
  tile: 40,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
  tabBar: 58,
  /** The bottom padding that lets a list scroll clear of its floating button. */
  floatingButtonClearance: 88,
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  brand: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  metric: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  smallLabel: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
