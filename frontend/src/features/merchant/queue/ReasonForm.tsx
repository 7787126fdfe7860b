import { MERCHANT_CANCEL_REASONS, noteSchema } from '@super-delivery/domain';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Column, FormTextField, OptionCard } from '../../../components';
import { useSchemaForm } from '../../../services/forms';
import { FieldGroup } from '../FieldGroup';

const reasonFormSchema = z.object({ reason: z.enum(MERCHANT_CANCEL_REASONS), note: noteSchema });

interface ReasonFormProps {
  submitLabel: string;
  onSubmit: (values: z.output<typeof reasonFormSchema>) => void;
}

export function ReasonForm({ submitLabel, onSubmit }: ReasonFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(reasonFormSchema, { note: '' });
  return (
    <>
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <FieldGroup
            label={t('merchant.ending.reason')}
            error={fieldState.error && t('merchant.ending.reasonRequired')}
          >
            <Column gap="sm" role="radiogroup">
              {MERCHANT_CANCEL_REASONS.map((reason) => (
                <OptionCard
                  key={reason}
                  title={t(`common.cancelReasons.${reason}`)}
                  isSelected={reason === field.value}
                  onPress={() => field.onChange(reason)}
                  testID={`reason-${reason}`}
                />
              ))}
            </Column>
          </FieldGroup>
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('merchant.ending.note')}
        placeholder={t('common.optional')}
        testID="reason-note"
      />
      <Button
        label={submitLabel}
        variant="danger"
        onPress={handleSubmit(onSubmit)}
        testID="submit-reason"
      />
    </>
  );
}
