import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { AppText, Button, Column } from '../../components';
import { answerConfirmation, useConfirmationStore } from '../../services/confirmation';
import { radius, spacing } from '../../theme';

export function ConfirmationDialog() {
  const { t } = useTranslation();
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;
  return (
    <Dialog
      visible
      onDismiss={() => answerConfirmation(false)}
      style={styles.dialog}
      testID="confirmation"
    >
      <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        <Column gap="sm">
          <AppText role="heading" variant="heading">
            {pending.title}
          </AppText>
          <AppText color="textSecondary">{pending.message}</AppText>
        </Column>
        <Column gap="sm">
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerConfirmation(true)}
            testID="confirmation-confirm"
          />
          <Button
            label={pending.cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={() => answerConfirmation(false)}
            testID="confirmation-cancel"
          />
        </Column>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet, maxHeight: '85%' },
  scroll: { flexGrow: 0 },
  content: {
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
});
