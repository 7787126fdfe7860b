import { operationContracts, VEHICLES, type DriverState } from '@super-delivery/domain';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  FormTextField,
  Notice,
  OptionCard,
  ScrollScreen,
  SubmitButton,
} from '../../components';
import { useDiscardConfirmation, useSchemaForm } from '../../services/forms';
import { useOperationMutation } from '../../services/operations';

interface VehicleFormProps {
  header: ReactNode;
  /** Null for a first application. */
  driver: DriverState | null;
  onSaved?: () => void;
}

export function VehicleForm({ header, driver, onSaved }: VehicleFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(
    operationContracts.saveDriverProfile.input,
    { vehicle: driver?.vehicle ?? 'moto', plate: driver?.plate ?? '' },
  );
  const vehicleField = useController({ control, name: 'vehicle' }).field;
  const { mutate, isPending, isSuccess } = useOperationMutation('saveDriverProfile');
  const submit = handleSubmit((profile) => mutate(profile));
  const { isDirty } = formState;

  useDiscardConfirmation(isDirty && !isSuccess);
  // An effect runs after the discard confirmation is disabled, which a mutation callback does not.
  useEffect(() => {
    if (isSuccess) onSaved?.();
  }, [isSuccess, onSaved]);

  function getDisabledReason() {
    if (driver?.activeOrderId) return t('driver.vehicle.duringJob');
    if (driver?.approvalStatus === 'suspended') return t('driver.approval.suspended.message');
    const canResubmit = driver === null || driver.approvalStatus === 'rejected';
    return isDirty || canResubmit ? null : t('driver.vehicle.unchanged');
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <SubmitButton
          label={t('driver.vehicle.submit')}
          disabledReason={getDisabledReason()}
          isLoading={isPending}
          onPress={submit}
          testID="save-vehicle"
        />
      }
      testID="vehicle-form"
    >
      {driver?.approvalStatus === 'approved' ? (
        <Notice icon="information-circle" message={t('driver.vehicle.reviewWarning')} />
      ) : (
        <AppText color="textSecondary">{t('driver.vehicle.introduction')}</AppText>
      )}
      <Column gap="sm" role="radiogroup" aria-label={t('driver.vehicle.title')}>
        {VEHICLES.map((vehicle) => (
          <OptionCard
            key={vehicle}
            title={t(`common.vehicles.${vehicle}`)}
            subtitle={t(`driver.vehicle.descriptions.${vehicle}`)}
            illustration={vehicle}
            isSelected={vehicle === vehicleField.value}
            onPress={() => vehicleField.onChange(vehicle)}
            testID={`vehicle-${vehicle}`}
          />
        ))}
      </Column>
      <FormTextField
        control={control}
        name="plate"
        label={t('driver.vehicle.plate')}
        hint={t('driver.vehicle.plateHint')}
        placeholder="1AB-2345"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        testID="plate-input"
      />
    </ScrollScreen>
  );
}
