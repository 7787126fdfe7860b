import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageRow } from './messageRows';
import { discardMessage, retryMessage } from './outbox';
import { AppText, Column, Icon, IconButton, Row, Tag, Touchable } from '../../components';
import { formatDay, formatTime } from '../../i18n/format';
import { useIsOnline } from '../../services/connectivity';
import { colors, radius, shadows, spacing } from '../../theme';

const STATUS_ICONS = {
  sending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
} as const;

function FailedBubble({ row }: { row: MessageRow }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="flex-end">
      <Row justify="flex-end" style={styles.failedRow}>
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="textSecondary"
          label={t('chat.discard')}
          onPress={() => discardMessage(row.requestId)}
          testID="discard-message"
        />
        <Touchable
          onPress={() => retryMessage(row.requestId)}
          style={[styles.bubble, styles.failedBubble]}
          testID="retry-message"
        >
          <AppText>{row.text}</AppText>
          <Row gap="xs">
            <Icon name="refresh" size={14} color="error" />
            <AppText variant="smallStrong" color="error" style={styles.failedLabel}>
              {t('chat.notSent')}
            </AppText>
          </Row>
        </Touchable>
      </Row>
      <AppText variant="small" color="error" align="right" aria-live="polite">
        {row.errorMessage}
      </AppText>
    </Column>
  );
}

function Bubble({
  row: { text, time },
  status,
}: {
  row: MessageRow;
  status: keyof typeof STATUS_ICONS | null;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const color = status ? 'textInverse' : 'textSecondary';
  const statusText =
    status === 'sending' && !isOnline
      ? t('common.pendingAction')
      : status && t(`chat.statuses.${status}`);
  return (
    <View
      style={[styles.bubble, status ? styles.ownBubble : styles.peerBubble]}
      testID={`message-${status ?? 'received'}`}
    >
      <AppText selectable color={status ? 'textInverse' : 'textPrimary'}>
        {text}
      </AppText>
      <Row gap="xs" justify="flex-end">
        <AppText variant="small" color={color}>
          {status === 'sending' ? statusText : formatTime(time)}
        </AppText>
        {status && (
          <View accessible role="img" aria-label={statusText ?? undefined}>
            <Icon name={STATUS_ICONS[status]} size={15} color={color} />
          </View>
        )}
      </Row>
    </View>
  );
}

/** A message, under a separator when it is the first of its day. */
export function MessageBubble({ row, now }: { row: MessageRow; now: number }) {
  return (
    <View style={styles.row}>
      {row.startsDay && <Tag label={formatDay(row.time, now)} style={styles.day} />}
      {row.status === 'failed' ? (
        <FailedBubble row={row} />
      ) : (
        <Bubble row={row} status={row.status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 3 },
  day: { alignSelf: 'center', marginVertical: spacing.md },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: colors.primary },
  peerBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  failedRow: { alignSelf: 'stretch' },
  failedBubble: { borderBottomRightRadius: 4, backgroundColor: colors.errorContainer },
  failedLabel: { flexShrink: 1 },
});
