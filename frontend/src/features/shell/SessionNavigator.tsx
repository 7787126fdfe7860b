import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DEFAULT_SETTINGS, OperationError, SETTINGS_ID } from '@super-delivery/domain';
import { Stack } from 'expo-router';
import { use, useEffect } from 'react';

import { AppStack, QueryPlaceholder, ScrollScreen } from '../../components';
import { processActionQueue } from '../../services/actionQueue';
import { applyLanguage } from '../../services/language';
import { useLiveDocument } from '../../services/liveData';
import { useServices } from '../../services/ServicesContext';
import { CurrentUserContext, SessionUidContext } from '../../services/session';
import { SettingsContext } from '../../services/settings';
import { NotificationBanner } from '../notifications/NotificationBanner';

/** Loads the session's profile and shows the routes that it may use. */
export function SessionNavigator() {
  const uid = use(SessionUidContext);
  const { backend } = useServices();
  const settings = useLiveDocument('settings', SETTINGS_ID).data ?? DEFAULT_SETTINGS;
  const profile = useLiveDocument('users', uid);
  const user = profile.data ?? null;
  const language = user?.language;
  // The rules deny a deleted account its own document.
  const isDeleted =
    profile.error instanceof OperationError && profile.error.errorReason === 'permission_denied';

  useEffect(() => (uid ? processActionQueue(backend, uid) : undefined), [backend, uid]);
  useEffect(() => {
    if (language) void applyLanguage(language);
  }, [language]);
  useEffect(() => {
    if (isDeleted && backend.getUid() === uid) void backend.signOut();
  }, [backend, isDeleted, uid]);

  if (uid !== null && profile.data === undefined) {
    return (
      <ScrollScreen>
        <QueryPlaceholder query={isDeleted ? { ...profile, error: null } : profile} />
      </ScrollScreen>
    );
  }

  const role = user && !user.isSuspended ? user.role : null;
  return (
    <SettingsContext value={settings}>
      <CurrentUserContext value={user}>
        <BottomSheetModalProvider>
          <AppStack>
            <Stack.Screen name="index" />
            <Stack.Protected guard={uid === null}>
              <Stack.Screen name="(signed-out)" />
            </Stack.Protected>
            <Stack.Protected guard={uid !== null && user === null}>
              <Stack.Screen name="create-profile" />
            </Stack.Protected>
            <Stack.Protected guard={user?.isSuspended === true}>
              <Stack.Screen name="suspended" />
            </Stack.Protected>
            <Stack.Protected guard={role === 'customer'}>
              <Stack.Screen name="(customer)" />
            </Stack.Protected>
            <Stack.Protected guard={role === 'driver'}>
              <Stack.Screen name="driver" />
            </Stack.Protected>
            <Stack.Protected guard={role === 'merchant'}>
              <Stack.Screen name="merchant" />
            </Stack.Protected>
            <Stack.Protected guard={user !== null}>
              <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={role !== null && user?.isAdmin === true}>
              <Stack.Screen name="admin" />
            </Stack.Protected>
          </AppStack>
          {role && <NotificationBanner />}
        </BottomSheetModalProvider>
      </CurrentUserContext>
    </SettingsContext>
  );
}
