import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { colors } from '../theme';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

/** A stack navigator without native headers: each screen draws its own. */
export function AppStack({ children }: PropsWithChildren) {
  return <Stack screenOptions={SCREEN_OPTIONS}>{children}</Stack>;
}
