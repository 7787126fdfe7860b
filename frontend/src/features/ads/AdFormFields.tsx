import {
  AD_CATEGORIES,
  isAdPriceOptional,
  MAX_AD_PHOTO_COUNT,
  type AdContent,
} from '@super-delivery/domain';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AD_ART } from './adArt';
import type { AdFormValues } from './adFormSchema';
import { CurrencyChips } from './CurrencyChips';
import { AppText, CardGroup, Chip, Column, FormTextField, ListRow, Row } from '../../components';
import { spacing } from '../../theme';
import { pickLocation } from '../addresses/pickLocation';
import { PhotoGridField } from '../photos/PhotoGridField';

interface FieldProps {
  control: Control<AdFormValues, unknown, AdContent>;
}

function FieldError({ message }: { message: string }) {
  return (
    <AppText variant="caption" color="error" aria-live="polite">
      {message}
    </AppText>
  );
}

function CategoryField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'category',
    rules: { deps: 'price' },
  });
  return (
    <Column gap="xs">
      <AppText variant="captionStrong">{t('ads.form.category')}</AppText>
      <Row wrap role="radiogroup" aria-label={t('ads.form.category')} style={styles.chips}>
        {AD_CATEGORIES.map((category) => (
          <Chip
            key={category}
            illustration={AD_ART[category].name}
            label={t(`ads.categories.${category}`)}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
            testID={`form-category-${category}`}
          />
        ))}
      </Row>
      {fieldState.error && <FieldError message={t('ads.form.categoryRequired')} />}
    </Column>
  );
}

function PriceField({ control }: FieldProps) {
  const { t } = useTranslation();
  const isOptional = isAdPriceOptional(useWatch({ control, name: 'category' }));
  const { field: currency } = useController({
    control,
    name: 'currency',
    rules: { deps: 'price' },
  });
  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="price"
        label={t(isOptional ? 'ads.form.optionalPrice' : 'ads.form.price')}
        hint={isOptional ? undefined : t('ads.form.priceHint')}
        inputMode="decimal"
        testID="form-price"
      />
      <CurrencyChips value={currency.value} onChange={currency.onChange} />
    </Column>
  );
}

function AreaField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'area' });
  const area = field.value;

  async function pickArea() {
    const location = await pickLocation({
      title: t('ads.form.pickArea'),
      initial: area && { ...area, text: area.areaText, note: '', isApproximate: false },
    });
    if (location) {
      field.onChange({ lat: location.lat, lng: location.lng, areaText: location.areaText });
    }
  }

  return (
    <Column gap="xs">
      <AppText variant="captionStrong">{t('ads.form.area')}</AppText>
      <CardGroup>
        <ListRow
          icon="location"
          title={area?.areaText ?? t('ads.form.chooseArea')}
          subtitle={t('ads.form.areaHint')}
          onPress={pickArea}
          testID="form-area"
        />
      </CardGroup>
      {fieldState.error && <FieldError message={t('ads.form.areaRequired')} />}
    </Column>
  );
}

export function AdFormFields({
  control,
  onUploadingChange,
}: FieldProps & { onUploadingChange: (isUploading: boolean) => void }) {
  const { t } = useTranslation();
  const { field: photos } = useController({ control, name: 'photos' });
  return (
    <>
      <CategoryField control={control} />
      <PhotoGridField
        label={t('ads.form.photos')}
        maxCount={MAX_AD_PHOTO_COUNT}
        value={photos.value}
        onChange={photos.onChange}
        onBusyChange={onUploadingChange}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('ads.form.title')}
        placeholder={t('ads.form.titlePlaceholder')}
        testID="form-title"
      />
      <PriceField control={control} />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('ads.form.description')}
        placeholder={t('ads.form.descriptionPlaceholder')}
        testID="form-description"
      />
      <AreaField control={control} />
    </>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });
