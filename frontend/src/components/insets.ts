import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../services/connectivity';
import { spacing } from '../theme';

/** The height of the status bar, or 0 while the offline banner covers it. */
export function useTopInset(): number {
  const { top } = useSafeAreaInsets();
  return useIsOnline() ? top : 0;
}

/** The height of the home bar, or 0 on a tab screen, where the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The padding at the end of scrolling content. */
export function useBottomPadding(): number {
  return useBottomInset() + spacing.screen;
}
