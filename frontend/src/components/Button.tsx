import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, controlHeight, radius, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', text: 'textInverse', border: 'primary' },
  dark: { background: 'textPrimary', text: 'textInverse', border: 'textPrimary' },
  outline: { background: 'surface', text: 'textPrimary', border: 'outlineStrong' },
  tonal: { background: 'primaryContainer', text: 'primary', border: 'primaryContainer' },
  danger: { background: 'error', text: 'textInverse', border: 'error' },
  text: { background: 'transparent', text: 'primary', border: 'transparent' },
  dangerText: { background: 'transparent', text: 'error', border: 'transparent' },
} satisfies Record<string, Record<'background' | 'text' | 'border', ColorName>>;

const DISABLED_COLORS = {
  background: 'outline',
  text: 'textSecondary',
  border: 'outline',
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button(props: ButtonProps) {
  const {
    label,
    variant = 'primary',
    icon,
    isCompact,
    isLoading,
    disabled,
    style,
    ...rest
  } = props;
  const isTextOnly = VARIANTS[variant].background === 'transparent';
  const palette = disabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={Boolean(disabled) || Boolean(isLoading)}
      style={[
        styles.button,
        isCompact && styles.compact,
        isTextOnly
          ? styles.textOnly
          : { backgroundColor: colors[palette.background], borderColor: colors[palette.border] },
        style,
      ]}
      {...rest}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[palette.text]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={palette.text} />}
      <AppText
        variant={isCompact ? 'captionStrong' : 'title'}
        color={palette.text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlHeight.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  compact: { minHeight: controlHeight.touchTarget, paddingHorizontal: spacing.lg, gap: 6 },
  textOnly: { borderWidth: 0, paddingHorizontal: spacing.xs, minWidth: controlHeight.touchTarget },
  label: { flexShrink: 1 },
});
