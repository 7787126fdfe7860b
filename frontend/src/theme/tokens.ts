export const colors = {
  background: '#FAF9F7',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F3EE',
  outline: '#EAE7E1',
  outlineStrong: '#D6D2CA',
  textPrimary: '#1F1F1F',
  textSecondary: '#666666',
  textInverse: '#FFFFFF',
  textInverseMuted: '#D2D2D2',
  primary: '#067A66',
  primaryDark: '#0B3F36',
  primaryContainer: '#E6F9F4',
  /** 2.2:1 with white: for progress and markers, never for text. */
  highlight: '#18C6A3',
  highlightSoft: '#9FEBD9',
  favouriteIcon: '#F0644F',
  ratingStar: '#E8A94A',
  error: '#B93535',
  errorContainer: '#FBEAE9',
  warning: '#8A5A00',
  warningContainer: '#FCF3E4',
  scrim: 'rgba(31, 31, 31, 0.55)',
  inverseOverlay: 'rgba(255, 255, 255, 0.2)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const tints = {
  food: '#FFE9E2',
  flowers: '#FCE8F0',
  groceries: '#E7F4DF',
  shop: '#E6EFFC',
  ride: '#E0F6F0',
  express: '#FCF1DD',
  ads: '#F1EEE7',
} as const;
export type TintName = keyof typeof tints;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 28, xxl: 40 } as const;

export const radius = { small: 12, input: 18, card: 24, sheet: 32, pill: 999 } as const;

export const controlHeight = { button: 54, input: 52, touchTarget: 44, chip: 36 } as const;

export const shadows = {
  card: '0 4px 16px rgba(31, 31, 31, 0.05)',
  floating: '0 4px 16px rgba(31, 31, 31, 0.12)',
  sheet: '0 -6px 24px rgba(31, 31, 31, 0.08)',
} as const;

export const durationsMs = { fast: 150, base: 240, slow: 360 } as const;
