import type { Store } from '@super-delivery/domain';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryField } from './CategoryField';
import { LocationField, RadiusField } from './DeliveryAreaFields';
import { OpeningHoursField } from './OpeningHoursField';
import { createStoreFormSchema, createStoreFormValues } from './storeFormSchema';
import {
  FormTextField,
  getStoreArt,
  Notice,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
  SubmitButton,
} from '../../../components';
import { useSchemaForm } from '../../../services/forms';
import { useOperationMutation } from '../../../services/operations';
import { useSettings } from '../../../services/settings';
import { showToast } from '../../../services/toast';
import { PhotoField } from '../../photos/PhotoField';
import { AmountField } from '../AmountField';
import { useFormExit } from '../useFormExit';

/** Creates the store when `store` is null, and edits it otherwise. */
export function StoreForm({ store, phone }: { store: Store | null; phone: string }) {
  const { t } = useTranslation();
  const { khrRate } = useSettings();
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, formState } = useSchemaForm(
    createStoreFormSchema(khrRate),
    createStoreFormValues(store, phone),
  );
  const save = useOperationMutation('saveStore', {
    onSuccess: () => showToast(t('merchant.store.saved')),
  });
  useFormExit({ isDirty: formState.isDirty, isComplete: save.isSuccess });
  const art = getStoreArt(useWatch({ control, name: 'category' }));
  const needsReview = store === null || store.approvalStatus === 'rejected';

  return (
    <ScrollScreen
      testID="store-form"
      header={
        <ScreenHeader title={t(store ? 'merchant.store.editTitle' : 'merchant.setup.action')} />
      }
      footer={
        <SubmitButton
          label={t(needsReview ? 'merchant.store.submit' : 'common.save')}
          disabledReason={isUploading ? t('merchant.photoUploading') : null}
          isLoading={save.isPending}
          onPress={handleSubmit(
            (input) => save.mutate(input),
            // An invalid text field takes focus; the location can be out of view.
            (errors) => errors.location && showToast(t('merchant.store.locationRequired')),
          )}
          testID="save-store"
        />
      }
    >
      {store?.approvalReason ? (
        <Notice
          tone="error"
          message={t('merchant.approval.reason', { reason: store.approvalReason })}
        />
      ) : null}
      <FormTextField
        control={control}
        name="name"
        label={t('merchant.store.name')}
        autoCapitalize="words"
        testID="store-name"
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="photoUrl"
        render={({ field }) => (
          <PhotoField
            label={t('merchant.store.photo')}
            value={field.value}
            onChange={field.onChange}
            onBusyChange={setIsUploading}
            fallback={art.name}
            tint={art.tint}
          />
        )}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('merchant.store.phone')}
        hint={t('merchant.store.phoneHint')}
        keyboardType="phone-pad"
        autoComplete="tel"
        testID="store-phone"
      />
      <SectionHeader title={t('merchant.store.deliveryHeading')} />
      <Controller
        control={control}
        name="location"
        render={({ field, fieldState }) => (
          <LocationField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && t('merchant.store.locationRequired')}
          />
        )}
      />
      <Controller
        control={control}
        name="deliveryRadiusKm"
        render={({ field }) => <RadiusField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="minOrder"
        render={({ field, fieldState }) => (
          <AmountField
            {...field}
            label={t('merchant.store.minOrder')}
            hint={t('merchant.store.minOrderHint')}
            error={fieldState.error?.message}
            testID="store-min-order"
          />
        )}
      />
      <SectionHeader title={t('merchant.hours.heading')} />
      <Controller
        control={control}
        name="openingHours"
        render={({ field }) => <OpeningHoursField value={field.value} onChange={field.onChange} />}
      />
    </ScrollScreen>
  );
}
