import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { colors, controlHeight, radius, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface RouteStop {
  caption: string;
  text: string;
  /** A landmark, gate or floor. */
  note?: string;
  /** Shows `text` as a prompt. */
  isPlaceholder?: boolean;
  onPress?: () => void;
  testID?: string;
}

function StopRow({ stop, dotColor }: { stop: RouteStop; dotColor: ColorName }) {
  const Container = stop.onPress ? Touchable : View;
  return (
    <Container style={styles.stop} onPress={stop.onPress} testID={stop.testID}>
      <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      <Column fill>
        <AppText variant="small" color="textSecondary">
          {stop.caption}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={stop.isPlaceholder ? 'primary' : 'textPrimary'}
          numberOfLines={2}
        >
          {stop.text}
        </AppText>
        {stop.note ? (
          <AppText variant="caption" color="textSecondary">
            {stop.note}
          </AppText>
        ) : null}
      </Column>
    </Container>
  );
}

export function RouteSummary({ pickup, dropoff }: { pickup: RouteStop; dropoff: RouteStop }) {
  return (
    <View>
      <StopRow stop={pickup} dotColor="highlight" />
      <Divider />
      <StopRow stop={dropoff} dotColor="textPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  stop: {
    minHeight: controlHeight.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
});
