import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It stays outside the pressable area. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, isDestructive, onPress, testID } = props;
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} size={19} color={isDestructive ? 'error' : 'primary'} />
        </View>
      )}
      <Column fill>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? 'error' : 'textPrimary'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {onPress && !trailing && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} testID={testID}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content} testID={testID}>
          {content}
        </View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  iconTile: {
    width: 40,
    height: 40,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  destructiveTile: { backgroundColor: colors.errorContainer },
});
