import { formatPhoneNumber } from '@super-delivery/domain';
import * as Linking from 'expo-linking';

import { i18n } from '../i18n';
import { showToast } from './toast';

/** Opens the dialer. A device without one shows the number instead. */
export function callPhone(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    showToast(i18n.t('account.cannotCall', { phone: formatPhoneNumber(phone) })),
  );
}
