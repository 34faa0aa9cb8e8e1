import type { TextStyle } from 'react-native';

export type FontWeight = 'regular' | 'medium' | 'semiBold' | 'bold' | 'black';

const LATIN_FONTS: Record<FontWeight, string> = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semiBold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
  black: 'Outfit_900Black',
};

// Tajawal has no 600 weight.
const ARABIC_FONTS: Record<FontWeight, string> = {
  regular: 'Tajawal_400Regular',
  medium: 'Tajawal_500Medium',
  semiBold: 'Tajawal_700Bold',
  bold: 'Tajawal_700Bold',
  black: 'Tajawal_700Bold',
};

interface TextVariantStyle extends Pick<TextStyle, 'letterSpacing' | 'textTransform'> {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
}

const TEXT_VARIANTS = {
  display: { fontSize: 40, lineHeight: 44, weight: 'black', letterSpacing: -0.8 },
  title: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  header: { fontSize: 18, lineHeight: 26, weight: 'semiBold' },
  strong: { fontSize: 15, lineHeight: 22, weight: 'semiBold' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  secondary: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 11, lineHeight: 14, weight: 'regular' },
  label: { fontSize: 11, lineHeight: 14, weight: 'semiBold', letterSpacing: 1.2, textTransform: 'uppercase' },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getFontFamily(weight: FontWeight, isRtl: boolean): string {
  return (isRtl ? ARABIC_FONTS : LATIN_FONTS)[weight];
}

/** Tajawal's glyphs sit above the middle of the line by this many points. */
export function getArabicBaselineShift(fontSize: number): number {
  return Math.round(fontSize / 8);
}

export function getTextStyle(variant: TextVariant, isRtl: boolean, weightOverride?: FontWeight): TextStyle {
  const { weight, ...style }: TextVariantStyle = TEXT_VARIANTS[variant];
  const fontFamily = getFontFamily(weightOverride ?? weight, isRtl);
  if (!isRtl) return { ...style, fontFamily, writingDirection: 'ltr' };
  // Tracking separates joined Arabic letters, and their marks need a taller line.
  const fontSize = Math.max(style.fontSize, 12);
  const lineHeight = Math.max(style.lineHeight, Math.round(fontSize * 1.35));
  const transform = [{ translateY: getArabicBaselineShift(fontSize) }];
  return { fontSize, lineHeight, fontFamily, transform, writingDirection: 'rtl' };
}
