import type { Role } from '@super-delivery/domain';
import { Redirect } from 'expo-router';

import { useServices } from '../../services/ServicesContext';
import { useOptionalUser } from '../../services/session';

const HOME_PATHS = {
  customer: '/home',
  driver: '/driver/home',
  merchant: '/merchant/orders',
} as const satisfies Record<Role, string>;

export function HomeRedirect() {
  const { backend } = useServices();
  const user = useOptionalUser();
  if (!user) return <Redirect href={backend.getUid() ? '/create-profile' : '/sign-in'} />;
  return <Redirect href={user.isSuspended ? '/suspended' : HOME_PATHS[user.role]} />;
}
