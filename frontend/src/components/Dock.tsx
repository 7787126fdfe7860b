import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, radius, shadows, spacing } from '../theme';
import { useBottomInset } from './insets';

interface DockProps extends PropsWithChildren {
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** Holds a screen's primary action above the home bar and the keyboard. */
export function Dock({ children, onLayout }: DockProps) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View onLayout={onLayout} style={[styles.dock, { paddingBottom: bottomInset + spacing.lg }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
});
