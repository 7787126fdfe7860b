import { OperationError, SECOND_MS } from '@super-delivery/domain';

import { usePendingSignIn } from './pendingSignIn';
import { useLanguage } from '../../services/language';
import { useBackendMutation } from '../../services/operations';
import { getServerTime } from '../../services/serverClock';

/** Requests a code for an E.164 number. A code that was sent within the resend delay counts as sent. */
export function useRequestSignInCode(onSent: () => void) {
  const language = useLanguage();
  return useBackendMutation(
    async (backend, phone: string) => {
      try {
        return await backend.callOperation('requestSignInCode', { phone, language });
      } catch (error) {
        if (!(error instanceof OperationError) || error.errorReason !== 'sign_in_resend_too_early')
          throw error;
        return { resendAt: getServerTime() + Number(error.parameters.seconds) * SECOND_MS };
      }
    },
    {
      showsErrorToast: false,
      onSuccess({ resendAt }, phone) {
        usePendingSignIn.setState({ pending: { phone, resendAt } });
        onSent();
      },
    },
  );
}
