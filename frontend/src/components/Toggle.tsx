import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { playTapHaptic } from '../services/haptics';
import { colors, controlHeight, durationsMs, radius } from '../theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function Toggle({ label, value, onChange, disabled, testID }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      testID={testID}
      style={styles.touchTarget}
      onPress={() => {
        playTapHaptic();
        onChange(!value);
      }}
    >
      <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? 20 : 0 }],
              transitionProperty: 'transform',
              transitionDuration: durationsMs.fast,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: controlHeight.touchTarget, justifyContent: 'center' },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineStrong,
  },
  trackOn: { backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.surface },
});
