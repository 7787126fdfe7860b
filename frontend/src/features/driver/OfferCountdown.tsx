import { OFFER_TIMEOUT_MS, SECOND_MS } from '@super-delivery/domain';
import { clamp } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../components';
import { useServerTime } from '../../services/serverClock';
import { colors } from '../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 68;
const STROKE_WIDTH = 6;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const URGENT_SECONDS = 10;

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
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingFraction.get()),
  }));

  return (
    <View
      accessible
      role="timer"
      aria-label={t('driver.offer.secondsLeft', { count: seconds })}
      style={styles.container}
      testID="offer-countdown"
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.outline} />
          <AnimatedCircle
            {...RING}
            stroke={seconds <= URGENT_SECONDS ? colors.favouriteIcon : colors.highlight}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <AppText variant="amount" maxFontSizeMultiplier={1}>
        {seconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
