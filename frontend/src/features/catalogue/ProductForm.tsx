import { operationContracts, type Product, type Section } from '@super-delivery/domain';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteProductMutation, useSaveProductMutation } from './productMutations';
import { SectionField } from './SectionField';
import {
  Button,
  CardGroup,
  FormTextField,
  ListRow,
  ScrollScreen,
  SubmitButton,
  Toggle,
  type CategoryArt,
} from '../../components';
import { requestConfirmation } from '../../services/confirmation';
import { useSchemaForm } from '../../services/forms';
import { useRequestId } from '../../services/operations';
import { useSettings } from '../../services/settings';
import { showToast } from '../../services/toast';
import { AmountField } from '../merchant/AmountField';
import { createAmountInput, createUsdInputSchema } from '../merchant/amountInput';
import { useFormExit } from '../merchant/useFormExit';
import { PhotoField } from '../photos/PhotoField';

function createProductFormSchema(khrRate: number) {
  const { input } = operationContracts.saveProduct;
  return input
    .omit({ requestId: true, productId: true })
    .extend({ priceUsd: createUsdInputSchema(input.shape.priceUsd, khrRate) });
}

interface ProductFormProps {
  header: ReactNode;
  /** Null creates a product. */
  product: Product | null;
  sections: Section[];
  defaultSectionId: string;
  art: CategoryArt;
}

export function ProductForm({
  header,
  product,
  sections,
  defaultSectionId,
  art,
}: ProductFormProps) {
  const { t } = useTranslation();
  const { khrRate } = useSettings();
  const requestId = useRequestId();
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, formState } = useSchemaForm(createProductFormSchema(khrRate), {
    sectionId: product?.sectionId ?? defaultSectionId,
    name: product?.name ?? '',
    description: product?.description ?? '',
    priceUsd: createAmountInput(product?.priceUsd),
    photoUrl: product?.photoUrl ?? null,
    available: product?.available ?? true,
  });
  const save = useSaveProductMutation();
  const deletion = useDeleteProductMutation();
  useFormExit({ isDirty: formState.isDirty, isComplete: save.isSuccess || deletion.isSuccess });

  async function deleteProduct({ id, name }: Product) {
    const isConfirmed = await requestConfirmation({
      title: t('catalogue.deleteTitle', { name }),
      message: t('catalogue.product.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ productId: id });
  }

  return (
    <ScrollScreen
      testID="product-form"
      header={header}
      footer={
        <SubmitButton
          label={t('common.save')}
          disabledReason={isUploading ? t('merchant.photoUploading') : null}
          isLoading={save.isPending}
          onPress={handleSubmit(
            (values) => save.mutate({ ...values, requestId, productId: product?.id ?? null }),
            (errors) => {
              // The section can be out of view, but a toast would cover another field's error.
              const isOnlyError = errors.sectionId && Object.keys(errors).length === 1;
              if (isOnlyError) showToast(t('catalogue.product.sectionRequired'));
            },
          )}
          testID="save-product"
        />
      }
    >
      <Controller
        control={control}
        name="photoUrl"
        render={({ field }) => (
          <PhotoField
            label={t('catalogue.product.photo')}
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
        name="name"
        label={t('catalogue.product.name')}
        testID="product-name"
      />
      <Controller
        control={control}
        name="priceUsd"
        render={({ field, fieldState }) => (
          <AmountField
            {...field}
            label={t('catalogue.product.price')}
            hint={t('catalogue.product.priceHint')}
            error={fieldState.error?.message}
            testID="product-price"
          />
        )}
      />
      <Controller
        control={control}
        name="sectionId"
        render={({ field, fieldState }) => (
          <SectionField
            sections={sections}
            value={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('catalogue.product.description')}
        placeholder={t('common.optional')}
        testID="product-description"
      />
      <Controller
        control={control}
        name="available"
        render={({ field }) => (
          <CardGroup>
            <ListRow
              title={t('catalogue.product.available')}
              subtitle={t('catalogue.product.availableHint')}
              trailing={
                <Toggle
                  label={t('catalogue.product.available')}
                  value={field.value}
                  onChange={field.onChange}
                />
              }
            />
          </CardGroup>
        )}
      />
      {product && (
        <Button
          label={t('catalogue.product.delete')}
          variant="dangerText"
          icon="trash-outline"
          isLoading={deletion.isPending}
          onPress={() => void deleteProduct(product)}
          testID="delete-product"
        />
      )}
    </ScrollScreen>
  );
}
