import type { OperationName } from '@super-delivery/domain';

import { playSuccessHaptic } from '../../services/haptics';
import { useInvalidateQueries, useOperationMutation } from '../../services/operations';
import { showToast } from '../../services/toast';

const ADMIN_QUERIES: OperationName[] = [
  'getAdminCounts',
  'listApplications',
  'listReports',
  'getReport',
  'listSuspendedUsers',
  'listActiveOrders',
  'getOrderAsAdmin',
  'listAuditEntries',
];

/** Runs an administrator's action. A refusal also refetches, since the data shown was outdated. */
export function useAdminMutation<Name extends OperationName>(name: Name, successMessage: string) {
  const invalidateQueries = useInvalidateQueries();
  return useOperationMutation(name, {
    invalidates: ADMIN_QUERIES,
    onError: () => invalidateQueries(ADMIN_QUERIES),
    onSuccess() {
      playSuccessHaptic();
      showToast(successMessage);
    },
  });
}
