import { reasonSchema, type Report } from '@super-delivery/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Chip, FormTextField, Notice, Row, Sheet, SubmitButton } from '../../components';
import { formatError } from '../../i18n/format';
import { useSchemaForm } from '../../services/forms';
import { createRequestId, useOperationMutation } from '../../services/operations';
import { showToast } from '../../services/toast';
import { spacing } from '../../theme';

const TOPICS = {
  order: ['wrongItems', 'late', 'conduct', 'payment'],
  ad: ['scam', 'prohibited', 'misleading', 'offensive'],
} as const;

const formSchema = z.object({ reason: reasonSchema });

interface ReportSheetProps extends Pick<Report, 'targetType' | 'targetId'> {
  isVisible: boolean;
  onClose: () => void;
}

export function ReportSheet({ isVisible, onClose, targetType, targetId }: ReportSheetProps) {
  const { t } = useTranslation();
  const [requestId, setRequestId] = useState(createRequestId);
  const form = useSchemaForm(formSchema, { reason: '' });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const createReport = useOperationMutation('createReport', {
    showsErrorToast: false,
    onSuccess() {
      form.reset();
      setRequestId(createRequestId());
      showToast(t('reports.sent'));
      onClose();
    },
  });

  function toggleTopic(label: string) {
    const text = reason.includes(label) ? reason.replace(label, '').trim() : `${label}\n${reason}`;
    form.setValue('reason', text, { shouldValidate: form.formState.isSubmitted });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`reports.titles.${targetType}`)}
      testID="report-sheet"
    >
      <Row wrap style={styles.topics}>
        {TOPICS[targetType].map((topic) => {
          const label = t(`reports.topics.${topic}`);
          return (
            <Chip
              key={topic}
              label={label}
              isSelected={reason.includes(label)}
              onPress={() => toggleTopic(label)}
              testID={`report-topic-${topic}`}
            />
          );
        })}
      </Row>
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('reports.reasonLabel')}
        hint={t('reports.hint')}
        testID="report-reason"
      />
      {createReport.error && <Notice tone="error" message={formatError(createReport.error)} />}
      <SubmitButton
        label={t('reports.send')}
        isLoading={createReport.isPending}
        onPress={form.handleSubmit((values) =>
          createReport.mutate({ requestId, targetType, targetId, ...values }),
        )}
        testID="send-report"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ topics: { columnGap: spacing.sm } });
