import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 9;

/** Renders nothing for a count of 0. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View role="img" aria-label={t('common.unread', { count })} style={[styles.badge, style]}>
      <AppText variant="smallStrong" color="textInverse" maxFontSizeMultiplier={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
});
