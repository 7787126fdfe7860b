import type { Role } from '@super-delivery/domain';
import { Redirect } from 'expo-router';
import { use } from 'react';

import { SessionUidContext, useOptionalUser } from '../../services/session';

const HOME_PATHS = {
  customer: '/home',
  driver: '/driver/home',
  merchant: '/merchant/orders',
} as const satisfies Record<Role, string>;

export function HomeRedirect() {
  const uid = use(SessionUidContext);
  const user = useOptionalUser();
  if (!user) return <Redirect href={uid ? '/create-profile' : '/sign-in'} />;
  return <Redirect href={user.isSuspended ? '/suspended' : HOME_PATHS[user.role]} />;
}
