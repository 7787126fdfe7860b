import { router } from 'expo-router';

import { playSuccessHaptic } from '../../services/haptics';
import { useOperationMutation, useRequestId } from '../../services/operations';

/** Creates one order however often it is submitted, then opens its tracking. */
export function useBookingMutation<Name extends 'createRideOrder' | 'createExpressOrder'>(
  name: Name,
) {
  const requestId = useRequestId();
  const { mutate, isPending, isSuccess } = useOperationMutation(name, {
    invalidates: ['orders'],
    onSuccess({ orderId }) {
      playSuccessHaptic();
      router.replace(`/track/${orderId}?isNew=1`);
    },
  });
  return { requestId, mutate, isSubmitting: isPending || isSuccess };
}
