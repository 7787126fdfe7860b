import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { useIsOnline } from '../services/connectivity';

interface SubmitButtonProps extends Omit<ButtonProps, 'disabled'> {
  /** Disables the button and is shown above it. */
  disabledReason?: string | null;
}

/** A button that needs the server. It is disabled offline, and says why whenever it is disabled. */
export function SubmitButton({ disabledReason, ...props }: SubmitButtonProps) {
  const { t } = useTranslation();
  const reason = useIsOnline() ? disabledReason : t('common.offlineAction');
  return (
    <Column gap="sm">
      {reason ? (
        <AppText variant="caption" color="warning" align="center" aria-live="polite">
          {reason}
        </AppText>
      ) : null}
      <Button disabled={Boolean(reason)} {...props} />
    </Column>
  );
}
