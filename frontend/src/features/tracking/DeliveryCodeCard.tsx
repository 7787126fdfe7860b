import { MAX_DELIVERY_CODE_ATTEMPT_COUNT, type Order } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { shareDeliveryCode } from './sharing';
import {
  AppText,
  Card,
  Column,
  IconButton,
  Notice,
  Row,
  Skeleton,
  SubmitButton,
} from '../../components';
import { formatError } from '../../i18n/format';
import { useLiveDocument } from '../../services/liveData';
import { useOperationMutation, useRequestId } from '../../services/operations';
import { useCurrentUser } from '../../services/session';
import { showToast } from '../../services/toast';
import { spacing, tints } from '../../theme';

function RegenerateCodeButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const requestId = useRequestId();
  const regenerate = useOperationMutation('regenerateDeliveryCode', {
    onSuccess: () => showToast(t('tracking.code.regenerated')),
  });
  return (
    <SubmitButton
      variant="dark"
      icon="refresh"
      label={t('tracking.code.regenerate')}
      isLoading={regenerate.isPending}
      onPress={() => regenerate.mutate({ requestId, orderId })}
      testID="regenerate-code"
    />
  );
}

export function DeliveryCodeCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isSender = useCurrentUser().id === order.customerId;
  const { data, error, refetch } = useLiveDocument('deliveryCodes', order.id);

  if (error && !data) {
    return (
      <Notice
        message={formatError(error)}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (data && data.failedAttemptCount >= MAX_DELIVERY_CODE_ATTEMPT_COUNT) {
    return (
      <Column gap="sm" testID="delivery-code-locked">
        <Notice
          tone="error"
          icon="lock-closed"
          message={t(isSender ? 'tracking.code.senderLocked' : 'errors.delivery_code_locked')}
        />
        {isSender && <RegenerateCodeButton orderId={order.id} />}
      </Column>
    );
  }
  return (
    <Card variant="muted" style={styles.card}>
      <Row gap="md">
        <Column fill>
          <AppText variant="overline" color="warning">
            {t('tracking.code.title')}
          </AppText>
          {data ? (
            <AppText variant="hero" style={styles.code} testID="delivery-code">
              {data.code}
            </AppText>
          ) : (
            <Skeleton width={120} height={48} />
          )}
        </Column>
        {data && (
          <IconButton
            icon="share-outline"
            label={t('tracking.code.share')}
            onPress={() => shareDeliveryCode(order, data.code)}
            testID="share-code"
          />
        )}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t(isSender ? 'tracking.code.senderHint' : 'tracking.code.receiverHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, backgroundColor: tints.express },
  code: { letterSpacing: spacing.sm },
});
