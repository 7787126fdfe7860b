import {
  addressSchema,
  calculateStraightLineMeters,
  type Address,
  type Location,
} from '@super-delivery/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { getAddressIcon, SUGGESTED_LABELS } from './knownPlaces';
import { pickLocation, toLocation } from './pickLocation';
import { selectDeliveryAddress } from './useDeliveryAddress';
import { PIN_ZOOM } from './usePin';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  FormTextField,
  Notice,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
} from '../../components';
import { requestConfirmation } from '../../services/confirmation';
import { useDiscardConfirmation, useSchemaForm } from '../../services/forms';
import { playSuccessHaptic } from '../../services/haptics';
import { goBack } from '../../services/navigation';
import { useBackendMutation } from '../../services/operations';
import { spacing } from '../../theme';
import { MapThumbnail } from '../map/MapThumbnail';

const MAX_CORRECTION_METERS = 150;

const { label, text, note } = addressSchema.shape;
const formSchema = z.object({ label, text, note });

export function AddressForm({ address, isNew = false }: { address: Address; isNew?: boolean }) {
  const { t } = useTranslation();
  const [movedPin, setMovedPin] = useState<Location | null>(null);
  const pin = movedPin ?? toLocation(address);
  const form = useSchemaForm(formSchema, {
    label: address.label,
    text: address.text,
    note: address.note,
  });
  const { control } = form;
  const currentLabel = useWatch({ control, name: 'label' });

  const saveMutation = useBackendMutation(
    (backend, fields: z.output<typeof formSchema>) =>
      backend.setDocument('addresses', address.id, { ...pin, ...fields, userId: address.userId }),
    {
      onSuccess() {
        playSuccessHaptic();
        goBack();
        if (!isNew) return;
        // A new address is the one to use, so the list is skipped on the way back.
        selectDeliveryAddress(address.id);
        goBack();
      },
    },
  );
  const deleteMutation = useBackendMutation(
    (backend) => backend.deleteDocument('addresses', address.id),
    {
      onSuccess: goBack,
    },
  );
  const isLeaving = [saveMutation, deleteMutation].some(
    ({ isPending, isSuccess }) => isPending || isSuccess,
  );
  useDiscardConfirmation((form.formState.isDirty || movedPin !== null) && !isLeaving);

  async function movePin() {
    const currentText = form.getValues('text') || pin.text;
    const location = await pickLocation({
      title: t('addresses.form.changePin'),
      initial: { ...pin, text: currentText },
      offersSavedAddresses: false,
    });
    if (!location) return;
    setMovedPin(toLocation(location));
    // A small correction of the pin keeps a house number that the user wrote.
    if (calculateStraightLineMeters(pin, location) > MAX_CORRECTION_METERS && !pin.isApproximate) {
      form.setValue('text', location.text, { shouldDirty: true, shouldValidate: true });
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('addresses.form.deleteTitle', { label: address.label }),
      message: t('addresses.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t(isNew ? 'addresses.form.newTitle' : 'addresses.form.editTitle')} />
      }
      footer={
        <SubmitButton
          label={t('addresses.form.save')}
          isLoading={saveMutation.isPending || saveMutation.isSuccess}
          onPress={() => void form.handleSubmit((fields) => saveMutation.mutate(fields))()}
          testID="save-address"
        />
      }
      testID="address-form"
    >
      <MapThumbnail
        camera={{ center: pin, zoom: PIN_ZOOM }}
        markers={[{ id: 'pin', kind: 'home', position: pin }]}
      >
        <Button
          isCompact
          variant="outline"
          icon="move"
          label={t('addresses.form.changePin')}
          style={styles.moveButton}
          onPress={() => void movePin()}
          testID="move-pin"
        />
      </MapThumbnail>
      {pin.isApproximate && <Notice message={t('addresses.form.approximate')} />}
      <FormTextField
        control={control}
        name="text"
        label={t('addresses.form.text')}
        hint={t('addresses.form.textHint')}
        autoComplete="street-address"
        multiline
        submitBehavior="blurAndSubmit"
        style={styles.textInput}
        testID="address-text"
      />
      <FormTextField
        control={control}
        name="note"
        label={t('addresses.form.note')}
        placeholder={t('addresses.form.notePlaceholder')}
        testID="address-note"
      />
      <Column gap="xs">
        <FormTextField
          control={control}
          name="label"
          label={t('addresses.form.label')}
          placeholder={t('addresses.form.labelPlaceholder')}
          testID="address-label"
        />
        <ChipRow>
          {SUGGESTED_LABELS.map((key) => t(`addresses.labels.${key}`)).map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              icon={getAddressIcon({ label: suggestion })}
              isSelected={suggestion === currentLabel}
              onPress={() =>
                form.setValue('label', suggestion, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      </Column>
      {!isNew && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t('addresses.form.delete')}
          isLoading={deleteMutation.isPending}
          onPress={() => void confirmDeletion()}
          testID="delete-address"
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  textInput: { minHeight: 72 },
  moveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
