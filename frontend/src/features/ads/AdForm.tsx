import type { AdContent } from '@super-delivery/domain';
import { useState, type ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AdFormFields } from './AdFormFields';
import type { AdFormValues } from './adFormSchema';
import { Notice, ScreenHeader, ScrollScreen, SubmitButton } from '../../components';
import { formatError } from '../../i18n/format';

interface AdFormProps {
  form: UseFormReturn<AdFormValues, unknown, AdContent>;
  title: string;
  submitLabel: string;
  submission: { isPending: boolean; error: Error | null };
  onSubmit: (content: AdContent) => void;
  /** Shown above the fields. */
  banner?: ReactNode;
  /** Shown below the fields. */
  actions?: ReactNode;
}

/** The screen that both posting and editing show. */
export function AdForm(props: AdFormProps) {
  const { form, title, submitLabel, submission, onSubmit, banner, actions } = props;
  const { t } = useTranslation();
  const [isUploading, setIsUploading] = useState(false);
  const { errors, submitCount } = useFormState({ control: form.control });
  // The invalid field can be scrolled out of view, so the dock names it too.
  const invalidFieldNames = (['category', 'title', 'price', 'description', 'area'] as const)
    .filter((field) => errors[field])
    .map((field) => t(`ads.form.${field}`));

  const footer = (
    <>
      {submitCount > 0 && invalidFieldNames.length > 0 ? (
        <Notice
          tone="error"
          message={t('ads.form.checkFields', { fields: invalidFieldNames.join(', ') })}
          testID="form-errors"
        />
      ) : (
        submission.error && (
          <Notice tone="error" message={formatError(submission.error)} testID="save-error" />
        )
      )}
      <SubmitButton
        label={submitLabel}
        isLoading={submission.isPending}
        disabledReason={isUploading ? t('ads.form.photosBusy') : null}
        onPress={form.handleSubmit(onSubmit)}
        testID="submit-ad"
      />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title={title} />} footer={footer} testID="ad-form">
      {banner}
      <AdFormFields control={form.control} onUploadingChange={setIsUploading} />
      {actions}
    </ScrollScreen>
  );
}
