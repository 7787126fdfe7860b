import { formatPhoneNumber, type Address } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cart } from './cart';
import { useCartStore } from './cartStore';
import { NoteSheet } from './NoteSheet';
import { ReceiverSheet } from './ReceiverSheet';
import { CardGroup, ListRow } from '../../components';

export function CheckoutDetails({ cart, address }: { cart: Cart; address: Address | null }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'note' | 'cardMessage' | 'receiver' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { note, cardMessage, receiver } = cart;
  return (
    <>
      <CardGroup>
        <ListRow
          icon="location"
          title={address ? `${address.label} · ${address.text}` : t('cart.checkout.addAddress')}
          subtitle={
            address
              ? [address.isApproximate && t('common.route.approximate'), address.note]
                  .filter(Boolean)
                  .join(' · ')
              : t('cart.checkout.addAddressHint')
          }
          onPress={() => router.push('/addresses')}
          testID="checkout-address"
        />
        <ListRow
          icon="cash"
          title={t('cart.checkout.cash')}
          subtitle={t('cart.checkout.cashHint')}
        />
        <ListRow
          icon="create"
          title={t('cart.checkout.storeNote')}
          subtitle={note || t('cart.addNote')}
          onPress={() => setOpenSheet('note')}
          testID="checkout-note"
        />
        <ListRow
          icon="gift"
          title={receiver ? t('cart.receiver.summary', receiver) : t('cart.receiver.title')}
          subtitle={receiver ? formatPhoneNumber(receiver.phone) : t('cart.receiver.hint')}
          onPress={() => setOpenSheet('receiver')}
          testID="checkout-receiver"
        />
        {cart.seller?.category === 'flowers' && (
          <ListRow
            icon="mail"
            title={t('cart.checkout.cardMessage')}
            subtitle={cardMessage || t('cart.checkout.cardMessageHint')}
            onPress={() => setOpenSheet('cardMessage')}
            testID="checkout-card-message"
          />
        )}
      </CardGroup>
      <NoteSheet
        isVisible={openSheet === 'note'}
        title={t('cart.checkout.storeNote')}
        placeholder={t('cart.checkout.storeNoteExample')}
        savedText={note}
        onSave={(text) => useCartStore.setState({ note: text })}
        onClose={closeSheet}
      />
      <NoteSheet
        isVisible={openSheet === 'cardMessage'}
        title={t('cart.checkout.cardMessage')}
        placeholder={t('cart.checkout.cardMessageExample')}
        savedText={cardMessage}
        onSave={(text) => useCartStore.setState({ cardMessage: text })}
        onClose={closeSheet}
      />
      <ReceiverSheet
        isVisible={openSheet === 'receiver'}
        receiver={receiver}
        onClose={closeSheet}
      />
    </>
  );
}
