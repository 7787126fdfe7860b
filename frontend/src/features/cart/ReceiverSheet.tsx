import { formatPhoneNumber, receiverSchema } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import type { Cart } from './cart';
import { useCartStore } from './cartStore';
import { AppText, Button, FormTextField, Sheet } from '../../components';
import { useSchemaForm } from '../../services/forms';

interface ReceiverSheetProps {
  isVisible: boolean;
  receiver: Cart['receiver'];
  onClose: () => void;
}

export function ReceiverSheet({ isVisible, receiver, onClose }: ReceiverSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(receiverSchema, {
    name: receiver?.name ?? '',
    phone: receiver ? formatPhoneNumber(receiver.phone) : '',
  });

  function saveReceiver(nextReceiver: Cart['receiver']) {
    useCartStore.setState({ receiver: nextReceiver });
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('cart.receiver.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('cart.receiver.explanation')}</AppText>
      <FormTextField
        control={control}
        name="name"
        label={t('cart.receiver.name')}
        autoCapitalize="words"
        testID="receiver-name-input"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('cart.receiver.phone')}
        placeholder="012 345 678"
        keyboardType="phone-pad"
        testID="receiver-phone-input"
      />
      <Button
        label={t('common.save')}
        onPress={() => void handleSubmit(saveReceiver)()}
        testID="save-receiver"
      />
      {receiver && (
        <Button
          isCompact
          variant="text"
          label={t('cart.receiver.remove')}
          onPress={() => saveReceiver(null)}
        />
      )}
    </Sheet>
  );
}
