import { SECOND_MS, type OrderType } from '@super-delivery/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut, ZoomIn } from 'react-native-reanimated';

import { AppText, Icon } from '../../components';
import { playSuccessHaptic } from '../../services/haptics';
import { colors, controlHeight, durationsMs, radius, shadows, spacing } from '../../theme';

const DISPLAY_DURATION_MS = 5 * SECOND_MS;

/** Confirms a new order for a few seconds, without covering any control. */
export function OrderConfirmation({ type }: { type: OrderType }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    playSuccessHaptic();
    const timer = setTimeout(() => setIsVisible(false), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Animated.View
      entering={ZoomIn.duration(durationsMs.slow)}
      exiting={FadeOut.duration(durationsMs.base)}
      role="alert"
      style={styles.pill}
      testID="order-confirmation"
    >
      <Icon name="checkmark-circle" size={22} color="textInverse" />
      <AppText variant="bodyStrong" color="textInverse" style={styles.label}>
        {t(`tracking.confirmation.${type}`)}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: controlHeight.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  label: { flexShrink: 1 },
});
