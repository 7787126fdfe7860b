import { DEFAULT_PREP_MINUTES, PREP_MINUTE_OPTIONS } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Chip, Column, Row } from '../../../components';
import { formatMinutes } from '../../../i18n/format';
import { enqueueOrderAction } from '../../../services/actionQueue';

export function AcceptControls({ orderId, onReject }: { orderId: string; onReject: () => void }) {
  const { t } = useTranslation();
  const [prepMinutes, setPrepMinutes] = useState(DEFAULT_PREP_MINUTES);
  return (
    <Column gap="sm">
      <Column>
        <AppText variant="caption" color="textSecondary">
          {t('merchant.order.readyIn')}
        </AppText>
        <Row wrap gap="xs" role="radiogroup" aria-label={t('merchant.order.readyIn')}>
          {PREP_MINUTE_OPTIONS.map((minutes) => (
            <Chip
              key={minutes}
              label={String(minutes)}
              aria-label={formatMinutes(minutes)}
              isSelected={minutes === prepMinutes}
              onPress={() => setPrepMinutes(minutes)}
              style={styles.prepOption}
              testID={`prep-${minutes}`}
            />
          ))}
        </Row>
      </Column>
      <Row gap="sm" align="stretch">
        <Button
          label={t('merchant.order.reject')}
          variant="outline"
          onPress={onReject}
          testID="reject-order"
        />
        <Button
          label={t('merchant.order.accept', { duration: formatMinutes(prepMinutes) })}
          onPress={() => enqueueOrderAction({ orderId, action: 'accept', prepMinutes })}
          style={styles.accept}
          testID="accept-order"
        />
      </Row>
    </Column>
  );
}

export function MarkReadyButton({ orderId, isCompact }: { orderId: string; isCompact?: boolean }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('merchant.order.markReady')}
      variant="dark"
      isCompact={isCompact}
      onPress={() => enqueueOrderAction({ orderId, action: 'mark_ready' })}
      testID="mark-ready"
    />
  );
}

const styles = StyleSheet.create({
  prepOption: { flexGrow: 1 },
  accept: { flex: 1, paddingHorizontal: 0 },
});
