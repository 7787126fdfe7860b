import { formatPhoneNumber } from '@super-delivery/domain';
import { AppText, Button, Column, Row } from '@super-delivery/frontend/src/components';
import type { BackendClient } from '@super-delivery/frontend/src/services/backendClient';
import { colors, radius, shadows, spacing } from '@super-delivery/frontend/src/theme';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { signInAs } from '../connectToEmulators';
import type { SmsMessage } from '../functions/fakeSmsSender';
import { TEST_LOGINS } from '../testLogins';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 3;

function SmsInbox({ functionsUrl }: { functionsUrl: string }) {
  const [messages, setMessages] = useState<SmsMessage[]>([]);
  useEffect(() => {
    async function loadMessages() {
      const response = await fetch(`${functionsUrl}/listSmsMessages`);
      setMessages((await response.json()) as SmsMessage[]);
    }
    void loadMessages();
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [functionsUrl]);

  if (messages.length === 0) return <AppText variant="caption">No text messages yet.</AppText>;
  return messages
    .slice(-VISIBLE_MESSAGE_COUNT)
    .reverse()
    .map(({ phone, text }, index) => (
      <AppText key={index} selectable variant="caption">
        {formatPhoneNumber(phone)}: {text}
      </AppText>
    ));
}

/** A tab on the screen's edge that opens the test logins and the fake SMS inbox. */
export function DevOverlay({ backend }: { backend: BackendClient }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.overlay} testID="dev-overlay">
      {isOpen && (
        <Column gap="sm" style={styles.panel}>
          <AppText variant="overline">Test logins</AppText>
          <Row gap="sm" wrap>
            {Object.values(TEST_LOGINS).map(({ id, label }) => (
              <Button
                key={id}
                isCompact
                variant="tonal"
                label={label}
                onPress={() => {
                  setIsOpen(false);
                  void signInAs(backend, id);
                }}
              />
            ))}
          </Row>
          <AppText variant="overline">Text messages</AppText>
          <SmsInbox functionsUrl={backend.functionsUrl} />
        </Column>
      )}
      <Pressable role="button" hitSlop={12} style={styles.tab} onPress={() => setIsOpen(!isOpen)}>
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '16%',
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  panel: {
    width: 280,
    marginRight: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    paddingHorizontal: 5,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.warning,
  },
  tabLabel: { fontSize: 10, fontWeight: '700', color: colors.textInverse },
});
