import type { ColorName } from '../theme';

export const TONES = {
  neutral: { background: 'surfaceMuted', text: 'textSecondary' },
  success: { background: 'primaryContainer', text: 'primary' },
  warning: { background: 'warningContainer', text: 'warning' },
  error: { background: 'errorContainer', text: 'error' },
  dark: { background: 'textPrimary', text: 'textInverse' },
  light: { background: 'surface', text: 'textPrimary' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

export type Tone = keyof typeof TONES;
