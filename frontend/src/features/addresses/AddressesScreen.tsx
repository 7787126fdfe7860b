import { MAX_ADDRESS_COUNT, type Address } from '@super-delivery/domain';
import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNewAddressStore } from './AddressFormScreen';
import { getAddressIcon } from './knownPlaces';
import { pickLocation, toLocation } from './pickLocation';
import { selectDeliveryAddress, useDeliveryAddress, useSavedAddresses } from './useDeliveryAddress';
import {
  AppText,
  Card,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  Row,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
  Tag,
} from '../../components';
import { playTapHaptic } from '../../services/haptics';
import { goBack } from '../../services/navigation';
import { useCurrentUser } from '../../services/session';
import { colors, spacing } from '../../theme';

function findFreeAddressId(userId: string, addresses: Address[]): string | undefined {
  return range(MAX_ADDRESS_COUNT)
    .map((index) => `${userId}_${index}`)
    .find((id) => !addresses.some((address) => address.id === id));
}

function AddressCard({
  address,
  index,
  isSelected,
}: {
  address: Address;
  index: number;
  isSelected: boolean;
}) {
  const { t } = useTranslation();

  function selectAddress() {
    playTapHaptic();
    selectDeliveryAddress(address.id);
    goBack();
  }

  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <ListRow
        icon={getAddressIcon(address)}
        title={address.label}
        subtitle={[address.text, address.note].filter(Boolean).join('\n')}
        onPress={selectAddress}
        trailing={
          <IconButton
            icon="create-outline"
            variant="plain"
            label={t('addresses.editLabel', { label: address.label })}
            onPress={() => router.push(`/addresses/${address.id}`)}
            testID={`edit-address-${index}`}
          />
        }
        testID={`address-${index}`}
      />
      {(isSelected || address.isApproximate) && (
        <Row wrap gap="sm" style={styles.tags}>
          {isSelected && <Tag tone="success" icon="checkmark" label={t('addresses.selected')} />}
          {address.isApproximate && <Tag tone="warning" label={t('common.route.approximate')} />}
        </Row>
      )}
    </Card>
  );
}

export function AddressesScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useSavedAddresses();
  const { address: selectedAddress } = useDeliveryAddress();
  const freeId = query.data && findFreeAddressId(user.id, query.data);

  async function addAddress() {
    const location = await pickLocation({
      title: t('addresses.form.newTitle'),
      offersSavedAddresses: false,
    });
    if (!location || !freeId) return;
    useNewAddressStore.setState({
      address: { ...toLocation(location), id: freeId, userId: user.id, label: '' },
    });
    router.push('/addresses/new');
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('addresses.title')} />}
      footer={
        query.data && (
          <SubmitButton
            icon="add"
            label={t('addresses.add')}
            disabledReason={
              freeId ? null : t('addresses.limitReached', { limit: MAX_ADDRESS_COUNT })
            }
            onPress={() => void addAddress()}
            testID="add-address"
          />
        )
      }
      testID="addresses-screen"
    >
      <QueryView query={query}>
        {(addresses) =>
          addresses.length === 0 ? (
            <EmptyState
              illustration="house"
              tint="ride"
              title={t('addresses.emptyTitle')}
              message={t('addresses.emptyMessage')}
            />
          ) : (
            <Column gap="md">
              {addresses.map((address, index) => (
                <AddressCard
                  key={address.id}
                  address={address}
                  index={index}
                  isSelected={address.id === selectedAddress?.id}
                />
              ))}
              <AppText variant="caption" color="textSecondary" align="center">
                {t('addresses.usage', { used: addresses.length, limit: MAX_ADDRESS_COUNT })}
              </AppText>
            </Column>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
  // Aligns with the text beside the row's icon.
  tags: { paddingLeft: 52, paddingBottom: spacing.md },
});
