import { calculateExpressFeeCents, operationContracts, payerSchema } from '@super-delivery/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ParcelSizeOptions } from './ParcelSizeOptions';
import { TripStops } from './TripStops';
import { useBookingMutation } from './useBookingMutation';
import { useTrip } from './useTrip';
import {
  AppText,
  Card,
  Column,
  FormTextField,
  OptionCard,
  Price,
  Row,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
  SubmitButton,
} from '../../components';
import { useDiscardConfirmation, useSchemaForm } from '../../services/forms';
import { spacing } from '../../theme';
import { MapThumbnail } from '../map/MapThumbnail';
import { PhotoField } from '../photos/PhotoField';

const formSchema = operationContracts.createExpressOrder.input.pick({
  receiver: true,
  parcelSize: true,
  parcelPhotoUrl: true,
  payer: true,
  note: true,
});
const DIRTY = { shouldDirty: true };

export function ExpressScreen() {
  const { t } = useTranslation();
  const trip = useTrip('parcel');
  const { pickup, dropoff, straightLineMeters } = trip;
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(formSchema, {
    receiver: { name: '', phone: '' },
    parcelSize: 'S',
    parcelPhotoUrl: null,
    payer: 'sender',
    note: '',
  });
  const { control, setValue } = form;
  const [parcelSize, parcelPhotoUrl, payer] = useWatch({
    control,
    name: ['parcelSize', 'parcelPhotoUrl', 'payer'],
  });
  const { requestId, mutate, isSubmitting } = useBookingMutation('createExpressOrder');
  useDiscardConfirmation(form.formState.isDirty && !isSubmitting);
  const feeCents = calculateExpressFeeCents(parcelSize, straightLineMeters ?? 0);

  const sendParcel = form.handleSubmit((fields) => {
    if (pickup && dropoff)
      mutate({ ...fields, requestId, pickup, dropoff, expectedTotalCents: feeCents });
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('booking.express.title')} />}
      footer={
        <>
          <Row gap="md" justify="space-between">
            <AppText color="textSecondary" style={styles.feeLabel}>
              {t(straightLineMeters === null ? 'booking.express.feeFrom' : 'booking.express.fee')}
            </AppText>
            <Price cents={feeCents} variant="amount" testID="express-fee" />
          </Row>
          <SubmitButton
            label={t('booking.express.send')}
            disabledReason={isUploading ? t('booking.express.uploading') : trip.blockingReason}
            isLoading={isSubmitting}
            onPress={() => void sendParcel()}
            testID="send-parcel"
          />
        </>
      }
      testID="express-screen"
    >
      <MapThumbnail {...trip.mapProps} />
      <Card style={styles.stops}>
        <TripStops trip={trip} orderType="express" />
      </Card>

      <SectionHeader title={t('booking.express.receiver')} />
      <FormTextField
        control={control}
        name="receiver.name"
        label={t('booking.express.receiverName')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('receiver.phone')}
        testID="receiver-name"
      />
      <FormTextField
        control={control}
        name="receiver.phone"
        label={t('booking.express.receiverPhone')}
        hint={t('booking.express.codeHint')}
        placeholder="012 345 678"
        keyboardType="phone-pad"
        testID="receiver-phone"
      />

      <SectionHeader title={t('booking.express.parcel')} />
      <ParcelSizeOptions
        straightLineMeters={straightLineMeters ?? 0}
        selectedSize={parcelSize}
        onSelect={(size) => setValue('parcelSize', size, DIRTY)}
      />
      <PhotoField
        label={t('booking.express.photo')}
        value={parcelPhotoUrl}
        onChange={(photoUrl) => setValue('parcelPhotoUrl', photoUrl, DIRTY)}
        onBusyChange={setIsUploading}
        fallback="parcel"
        tint="express"
      />
      <FormTextField
        control={control}
        name="note"
        label={t('booking.express.note')}
        placeholder={t('booking.express.notePlaceholder')}
        testID="parcel-note"
      />

      <SectionHeader title={t('booking.express.payer')} />
      <Column gap="sm" role="radiogroup" aria-label={t('booking.express.payer')}>
        {payerSchema.options.map((option) => (
          <OptionCard
            key={option}
            title={t(`booking.express.payers.${option}.title`)}
            subtitle={t(`booking.express.payers.${option}.subtitle`)}
            isSelected={option === payer}
            onPress={() => setValue('payer', option, DIRTY)}
            testID={`payer-${option}`}
          />
        ))}
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  stops: { paddingVertical: spacing.xs },
  feeLabel: { flexShrink: 1 },
});
