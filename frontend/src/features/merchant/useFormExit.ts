import { useEffect } from 'react';

import { useDiscardConfirmation } from '../../services/forms';
import { goBack } from '../../services/navigation';

/** Confirms leaving a dirty form, and goes back without a confirmation once `isComplete`. */
export function useFormExit({ isDirty, isComplete }: { isDirty: boolean; isComplete: boolean }) {
  useDiscardConfirmation(isDirty && !isComplete);
  useEffect(() => {
    if (isComplete) goBack();
  }, [isComplete]);
}
