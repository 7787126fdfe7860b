import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../services/map';
import { colors, radius, shadows, spacing } from '../theme';
import { useBottomInset, useTopInset } from './insets';

interface MapScreenProps extends PropsWithChildren {
  /** Renders the map, given the heights that `header` and the panel cover. */
  renderMap: (insets: Required<MapViewProps>['insets']) => ReactNode;
  /** Floats over the top of the map. */
  header?: ReactNode;
  /** Stays visible under the panel's scrolling content. */
  footer?: ReactNode;
  /** The panel scrolls back to the top when it changes. */
  contentKey?: string;
  testID?: string;
}

/** A map above a white panel that is as tall as its content and scrolls when it must. */
export function MapScreen({
  renderMap,
  header,
  footer,
  contentKey,
  children,
  testID,
}: MapScreenProps) {
  const [headerHeight, setHeaderHeight] = useState(0);
  const topInset = useTopInset();
  const bottomInset = useBottomInset();
  return (
    <View style={styles.screen} testID={testID}>
      <View style={styles.map}>{renderMap({ top: headerHeight, bottom: radius.sheet })}</View>
      <View
        style={[styles.header, { paddingTop: topInset + spacing.md }]}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        {header}
      </View>
      <View style={[styles.panel, { paddingBottom: bottomInset }]}>
        <ScrollView
          key={contentKey}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surfaceMuted },
  map: { flex: 1, marginBottom: -radius.sheet },
  header: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    pointerEvents: 'box-none',
  },
  panel: {
    maxHeight: '68%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  content: { gap: spacing.md, padding: spacing.screen, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
    paddingTop: spacing.xs,
  },
});
