import { StyleSheet } from 'react-native';

import { colors, controlHeight, radius, shadows, type ColorName } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  variant?: 'raised' | 'plain' | 'tonal' | 'primary';
  badgeCount?: number;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, color, variant = 'raised', badgeCount = 0, style, ...rest } = props;
  const iconColor = variant === 'primary' ? 'textInverse' : variant === 'tonal' ? 'primary' : color;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <Icon name={icon} size={21} color={iconColor} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: controlHeight.touchTarget,
    height: controlHeight.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  plain: {},
  tonal: { backgroundColor: colors.primaryContainer },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -2, right: -2 },
});
