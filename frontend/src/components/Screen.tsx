import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { colors, spacing } from '../theme';
import { Dock } from './Dock';
import { useBottomPadding, useTopInset } from './insets';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  testID?: string;
}

/** The frame of a screen whose content scrolls by itself, such as a list. */
export function Screen({ header, children, testID }: ScreenProps) {
  return (
    <View style={[styles.screen, { paddingTop: useTopInset() }]} testID={testID}>
      {header}
      {children}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** The docked primary action. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
}

/** A screen whose content has the screen margin, scrolls and keeps the focused field visible. */
export function ScrollScreen({ header, footer, onRefresh, children, testID }: ScrollScreenProps) {
  const [dockHeight, setDockHeight] = useState(0);
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Screen header={header} testID={testID}>
      <KeyboardAwareScrollView
        bottomOffset={dockHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.screen : bottomPadding },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <Dock onLayout={(event) => setDockHeight(event.nativeEvent.layout.height)}>{footer}</Dock>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
});
