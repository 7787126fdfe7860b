import { isStoreOpen, MINUTE_MS, type Store } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { dismissCancellation, useOrderQueue } from './useOrderQueue';
import { Column, Notice } from '../../../components';
import { useServerTime } from '../../../services/serverClock';
import { spacing } from '../../../theme';
import { joinTextParts } from '../../orders/orderText';
import { formatMinuteOfDay } from '../../stores/openingHours';

export function QueueNotices({ store }: { store: Store }) {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const { cancellations, endingOrders } = useOrderQueue();
  return (
    <Column>
      {store.approvalStatus !== 'approved' && (
        <Column style={styles.notice}>
          <Notice tone="error" message={t('merchant.queue.notApproved')} />
        </Column>
      )}
      {store.isOpen && store.openingHours && !isStoreOpen(store, now) && (
        <Column style={styles.notice}>
          <Notice
            icon="moon"
            message={t('merchant.queue.outsideHours', {
              time: formatMinuteOfDay(store.openingHours.opensAt, now),
            })}
          />
        </Column>
      )}
      {cancellations.map(({ id, displayNumber, cancelReason }) => (
        <Column key={id} style={styles.notice}>
          <Notice
            tone="error"
            icon="close-circle"
            message={t('merchant.queue.cancelled', {
              number: displayNumber,
              reason: t(`common.cancelReasons.${cancelReason ?? 'other'}`),
            })}
            action={{ label: t('merchant.queue.dismiss'), onPress: () => dismissCancellation(id) }}
            testID="cancellation-notice"
          />
        </Column>
      ))}
      {endingOrders.map(({ id, displayNumber, status }) => (
        <Column key={id} style={styles.notice}>
          <Notice
            icon="cloud-upload-outline"
            message={joinTextParts([
              displayNumber,
              t(`common.orderStatuses.${status}`),
              t('common.pendingAction'),
            ])}
          />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
