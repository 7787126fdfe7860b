import { InstrumentSerif_400Regular } from '@expo-google-fonts/instrument-serif/400Regular';
import { KantumruyPro_400Regular } from '@expo-google-fonts/kantumruy-pro/400Regular';
import { KantumruyPro_600SemiBold } from '@expo-google-fonts/kantumruy-pro/600SemiBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  InstrumentSerif_400Regular,
  KantumruyPro_400Regular,
  KantumruyPro_600SemiBold,
};

export const fontFamilies = {
  serif: 'InstrumentSerif_400Regular',
  regular: 'KantumruyPro_400Regular',
  semibold: 'KantumruyPro_600SemiBold',
} as const;

export const MAX_FONT_SCALE = 1.5;

function createStyle(family: keyof typeof fontFamilies, fontSize: number, lineHeight: number) {
  return { fontFamily: fontFamilies[family], fontSize, lineHeight };
}

export const latinTextStyles = {
  hero: createStyle('serif', 44, 48),
  display: createStyle('serif', 34, 40),
  heading: createStyle('serif', 26, 32),
  subheading: createStyle('serif', 22, 28),
  amount: createStyle('semibold', 20, 26),
  title: createStyle('semibold', 16, 23),
  body: createStyle('regular', 15, 22),
  bodyStrong: createStyle('semibold', 15, 22),
  caption: createStyle('regular', 13, 20),
  captionStrong: createStyle('semibold', 13, 20),
  small: createStyle('regular', 12, 18),
  smallStrong: createStyle('semibold', 11, 16),
  overline: { ...createStyle('semibold', 11, 16), letterSpacing: 1.4, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof latinTextStyles;

/** Khmer subscripts need a line height near 1.7, and letter spacing breaks its clusters. */
export const khmerTextStyles: Record<TextVariant, TextStyle> = {
  hero: createStyle('semibold', 30, 50),
  display: createStyle('semibold', 26, 42),
  heading: createStyle('semibold', 20, 34),
  subheading: createStyle('semibold', 18, 30),
  amount: createStyle('semibold', 19, 32),
  title: createStyle('semibold', 16, 27),
  body: createStyle('regular', 15, 25),
  bodyStrong: createStyle('semibold', 15, 25),
  caption: createStyle('regular', 13, 22),
  captionStrong: createStyle('semibold', 13, 22),
  small: createStyle('regular', 12, 20),
  smallStrong: createStyle('semibold', 11, 19),
  overline: createStyle('semibold', 12, 20),
};
