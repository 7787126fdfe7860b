import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, spacing, type IllustrationName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  illustration?: IllustrationName;
  /** Replaces the radio mark. */
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  testID?: string;
}

/** One choice of a radio group. */
export function OptionCard(props: OptionCardProps) {
  const { title, subtitle, illustration, trailing, isSelected, ...rest } = props;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      {...rest}
    >
      {illustration && <Illustration name={illustration} size={44} />}
      <Column fill>
        <AppText variant="title">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing ?? (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'outlineStrong'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
});
