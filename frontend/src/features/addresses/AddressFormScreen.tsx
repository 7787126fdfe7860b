import type { Address } from '@super-delivery/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { AddressForm } from './AddressForm';
import { SUGGESTED_LABELS } from './knownPlaces';
import { useSavedAddresses } from './useDeliveryAddress';
import { EmptyState, QueryView, ScreenHeader, ScrollScreen } from '../../components';
import { goBack } from '../../services/navigation';
import { useCurrentUser } from '../../services/session';

/** Carries a picked pin from the list to the form. */
export const useNewAddressStore = create<{ address: Address | null }>(() => ({ address: null }));

export function NewAddressScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const address = useNewAddressStore((state) => state.address);
  const addresses = useSavedAddresses().data ?? [];
  if (address?.userId !== user.id) return <Redirect href="/addresses" />;
  const unusedLabel = SUGGESTED_LABELS.map((key) => t(`addresses.labels.${key}`)).find(
    (suggestion) => !addresses.some(({ label }) => label === suggestion),
  );
  return <AddressForm isNew address={{ ...address, label: unusedLabel ?? '' }} />;
}

export function EditAddressScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSavedAddresses();
  const currentAddress = query.data?.find((address) => address.id === id);
  // The form stays mounted while its own deletion removes the address from the list.
  const [openedAddress] = useState(currentAddress);
  const address = openedAddress ?? currentAddress;
  if (address) return <AddressForm address={address} />;
  return (
    <ScrollScreen header={<ScreenHeader title={t('addresses.form.editTitle')} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            illustration="pin"
            title={t('addresses.form.missingTitle')}
            message={t('addresses.form.missingMessage')}
            action={{ label: t('common.back'), onPress: goBack }}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
