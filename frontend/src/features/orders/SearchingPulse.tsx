import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { IllustrationTile, type CategoryArt } from '../../components';
import { colors, radius } from '../../theme';

const SIZE = 56;
const RING_DELAYS_MS = [0, 1000];
const RING_ANIMATION = {
  animationName: {
    from: { opacity: 0.45, transform: [{ scale: 1 }] },
    to: { opacity: 0, transform: [{ scale: 1.6 }] },
  },
  animationDuration: 2000,
  animationTimingFunction: 'ease-out',
  animationIterationCount: 'infinite',
} as const;

/** An illustration with expanding rings, shown while the user waits for an answer. */
export function SearchingPulse(art: CategoryArt) {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden testID="searching-pulse">
      {!isMotionReduced &&
        RING_DELAYS_MS.map((animationDelay) => (
          <Animated.View
            key={animationDelay}
            style={[styles.ring, RING_ANIMATION, { animationDelay }]}
          />
        ))}
      <IllustrationTile isRound size={SIZE} {...art} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
  },
});
