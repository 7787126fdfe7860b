import { reasonSchema } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText, FormTextField, Sheet, SubmitButton } from '../../components';
import { useSchemaForm } from '../../services/forms';

const formSchema = z.object({ reason: reasonSchema });

interface ReasonSheetProps {
  isVisible: boolean;
  title: string;
  /** What the action does and who reads the reason. */
  message: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

/** Confirms a destructive action that needs a reason. The text survives closing the sheet. */
export function ReasonSheet(props: ReasonSheetProps) {
  const { message, submitLabel, isSubmitting, onSubmit, ...sheetProps } = props;
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema, { reason: '' });
  return (
    <Sheet {...sheetProps} testID="reason-sheet">
      <AppText color="textSecondary">{message}</AppText>
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('admin.reason')}
        testID="admin-reason"
      />
      <SubmitButton
        variant="danger"
        label={submitLabel}
        isLoading={isSubmitting}
        onPress={form.handleSubmit(({ reason }) => onSubmit(reason))}
        testID="submit-reason"
      />
    </Sheet>
  );
}
