import {
  countCodePoints,
  getThreadId,
  MAX_MESSAGE_LENGTH,
  messageTextSchema,
} from '@super-delivery/domain';
import { omit } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { enqueueMessage } from './outbox';
import type { Conversation } from './useConversation';
import { Chip, ChipRow, Column, IconButton, Row, TextField } from '../../components';
import { playTapHaptic } from '../../services/haptics';
import { createUserStore } from '../../services/userStorage';
import { controlHeight } from '../../theme';

const SUGGESTIONS = ['availability', 'price', 'meeting'] as const;

/** Typed text by thread ID. */
const useDrafts = createUserStore(
  'messageDrafts',
  z.object({ drafts: z.record(z.string(), z.string()) }),
  { drafts: {} },
);

function saveDraft(threadId: string, text: string): void {
  useDrafts.setState(({ drafts }) => ({
    drafts: text === '' ? omit(drafts, [threadId]) : { ...drafts, [threadId]: text },
  }));
}

export function Composer({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const { adId, buyerId, sellerId, thread } = conversation;
  const threadId = getThreadId(adId, buyerId);
  const draft = useDrafts(({ drafts }) => drafts[threadId] ?? '');
  const text = messageTextSchema.safeParse(draft).data;
  const isTooLong = countCodePoints(draft.trim()) > MAX_MESSAGE_LENGTH;

  function sendDraft() {
    if (!text) return;
    playTapHaptic();
    enqueueMessage({ adId, buyerId, sellerId, text });
    saveDraft(threadId, '');
  }

  return (
    <Column gap="xs">
      {!thread && draft === '' && (
        <ChipRow>
          {SUGGESTIONS.map((suggestion) => {
            const label = t(`chat.suggestions.${suggestion}`);
            return (
              <Chip key={suggestion} label={label} onPress={() => saveDraft(threadId, label)} />
            );
          })}
        </ChipRow>
      )}
      <Row gap="sm" align="flex-end">
        <Column fill>
          <TextField
            multiline
            isLabelHidden
            label={t('chat.composer.label')}
            placeholder={t('chat.composer.placeholder')}
            value={draft}
            error={isTooLong ? t('errors.text_too_long', { limit: MAX_MESSAGE_LENGTH }) : undefined}
            style={[styles.input, draft === '' && styles.emptyInput]}
            onChangeText={(value) => saveDraft(threadId, value)}
            testID="message-input"
          />
        </Column>
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('chat.composer.send')}
          disabled={!text}
          onPress={sendDraft}
          testID="send-message"
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: controlHeight.touchTarget, maxHeight: 132, paddingVertical: 9 },
  // A multiline input keeps its grown height after its value is cleared.
  emptyInput: { height: controlHeight.touchTarget },
});
