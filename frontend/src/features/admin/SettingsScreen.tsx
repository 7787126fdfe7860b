import {
  createAmountInputSchema,
  formatPhoneNumber,
  khrRateSchema,
  phoneNumberSchema,
} from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAdminMutation } from './useAdminMutation';
import {
  AppText,
  Card,
  FormTextField,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
} from '../../components';
import { useDiscardConfirmation, useSchemaForm } from '../../services/forms';
import { useSettings } from '../../services/settings';

const formSchema = z.object({
  khrRate: createAmountInputSchema('KHR').pipe(khrRateSchema),
  supportPhone: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(phoneNumberSchema.nullable()),
});

export function SettingsScreen() {
  const { t } = useTranslation();
  const { khrRate, supportPhone } = useSettings();
  const form = useSchemaForm(formSchema, {
    khrRate: String(khrRate),
    supportPhone: supportPhone ? formatPhoneNumber(supportPhone) : '',
  });
  const saveSettings = useAdminMutation('saveSettings', t('admin.settings.saved'));
  useDiscardConfirmation(form.formState.isDirty);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('admin.settings.title')} />}
      footer={
        <SubmitButton
          label={t('common.save')}
          isLoading={saveSettings.isPending}
          onPress={form.handleSubmit((values) =>
            saveSettings.mutate(values, { onSuccess: () => form.reset(form.getValues()) }),
          )}
          testID="save-settings"
        />
      }
    >
      <AppText color="textSecondary">{t('admin.settings.summary')}</AppText>
      <Card>
        <FormTextField
          control={form.control}
          name="khrRate"
          label={t('admin.settings.khrRate')}
          hint={t('admin.settings.khrRateHint')}
          keyboardType="number-pad"
          leading={<AppText color="textSecondary">$1 =</AppText>}
          trailing={<AppText color="textSecondary">៛</AppText>}
          testID="settings-khr-rate"
        />
      </Card>
      <Card>
        <FormTextField
          control={form.control}
          name="supportPhone"
          label={t('admin.settings.supportPhone')}
          hint={t('admin.settings.supportPhoneHint')}
          keyboardType="phone-pad"
          testID="settings-support-phone"
        />
      </Card>
    </ScrollScreen>
  );
}
