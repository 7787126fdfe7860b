import type { Store } from '@super-delivery/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { FavouriteButton } from './FavouriteButton';
import { useFavourites } from './useFavourites';
import { AppText, BackButton, IconButton, Row, useTopInset } from '../../components';
import { colors, controlHeight, durationsMs, shadows, spacing } from '../../theme';

export const TOP_BAR_HEIGHT = controlHeight.touchTarget + 2 * spacing.sm;

interface StoreTopBarProps {
  store: Store;
  /** The cover has scrolled away: the bar gains a background and the store's name. */
  isCollapsed: boolean;
  /** Pinned under the buttons. */
  children?: ReactNode;
}

export function StoreTopBar({ store, isCollapsed, children }: StoreTopBarProps) {
  const { t } = useTranslation();
  const favourites = useFavourites();
  const paddingTop = useTopInset();
  const fade = {
    opacity: isCollapsed ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: durationsMs.base,
  } as const;
  return (
    <View style={[styles.bar, { paddingTop }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fade]} />
      <Row gap="sm" style={styles.buttons}>
        <BackButton />
        <Animated.View aria-hidden style={[styles.title, fade]}>
          <AppText variant="subheading" numberOfLines={1}>
            {store.name}
          </AppText>
        </Animated.View>
        <IconButton
          icon="search"
          label={t('search.inStore')}
          onPress={() => router.push(`/store-search/${store.id}`)}
          testID="search-store"
        />
        <FavouriteButton store={store} favourites={favourites} />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
  background: { backgroundColor: colors.background, boxShadow: shadows.card },
  buttons: { height: TOP_BAR_HEIGHT, paddingHorizontal: spacing.screen },
  title: { flex: 1, paddingLeft: spacing.xs },
});
