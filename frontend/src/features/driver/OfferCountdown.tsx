import { OFFER_TIMEOUT_MS, SECOND_MS } from '@super-delivery/domain';
import { clamp } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { AppText } from '../../components';
import { useServerTime } from '../../services/serverClock';
import { colors } from '../../theme';

const SIZE = 68;
const STROKE_WIDTH = 6;
const URGENT_SECONDS = 10;
/** A circle's top and right borders form a half ring that ends this far clockwise from the top. */
const ARC_END_DEGREES = 135;

interface HalfRingProps {
  side: 'left' | 'right';
  fraction: SharedValue<number>;
  color: string;
}

/** Shows one side of an arc that runs clockwise from the top through `fraction` of the circle. */
function HalfRing({ side, fraction, color }: HalfRingProps) {
  const startDegrees = side === 'right' ? 0 : 180;
  const rotation = useAnimatedStyle(() => {
    const endDegrees = Math.min(Math.max(fraction.get() * 360, startDegrees), startDegrees + 180);
    return { transform: [{ rotate: `${endDegrees - ARC_END_DEGREES}deg` }] };
  });
  return (
    <View style={[styles.half, { [side]: 0 }]}>
      <Animated.View
        style={[
          styles.ring,
          { [side]: 0, borderTopColor: color, borderRightColor: color },
          rotation,
        ]}
      />
    </View>
  );
}

/** Counts down to `expiresAt` on the server's clock, so a wrong phone clock has no effect. */
export function OfferCountdown({ expiresAt }: { expiresAt: number }) {
  const { t } = useTranslation();
  const remainingMs = clamp(expiresAt - useServerTime(SECOND_MS), 0, OFFER_TIMEOUT_MS);
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  const remainingFraction = useSharedValue(remainingMs / OFFER_TIMEOUT_MS);

  // Each second animates towards the next, so the ring recovers from a pause in the background.
  useEffect(() => {
    const nextFraction = Math.max(0, remainingMs - SECOND_MS) / OFFER_TIMEOUT_MS;
    remainingFraction.set(withTiming(nextFraction, { duration: SECOND_MS, easing: Easing.linear }));
  }, [remainingFraction, remainingMs]);
  const color = seconds <= URGENT_SECONDS ? colors.favouriteIcon : colors.highlight;

  return (
    <View
      accessible
      role="timer"
      aria-label={t('driver.offer.secondsLeft', { count: seconds })}
      style={styles.container}
      testID="offer-countdown"
    >
      <View style={[styles.ring, styles.track]} />
      <HalfRing side="right" fraction={remainingFraction} color={color} />
      <HalfRing side="left" fraction={remainingFraction} color={color} />
      <AppText variant="amount" maxFontSizeMultiplier={1}>
        {seconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  half: { position: 'absolute', width: SIZE / 2, height: SIZE, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: STROKE_WIDTH,
    borderColor: colors.transparent,
  },
  track: { borderColor: colors.outline },
});
