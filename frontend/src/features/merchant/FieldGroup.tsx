import type { PropsWithChildren } from 'react';

import { AppText, Column } from '../../components';

interface FieldGroupProps extends PropsWithChildren {
  label: string;
  error?: string;
}

/** The label and error of a form control that is not a text field. */
export function FieldGroup({ label, error, children }: FieldGroupProps) {
  return (
    <Column gap="xs">
      <AppText variant="captionStrong">{label}</AppText>
      {children}
      {error ? (
        <AppText variant="caption" color="error" aria-live="polite">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}
