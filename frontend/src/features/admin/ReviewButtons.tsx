import { APPROVAL_TRANSITIONS, type Application } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReasonSheet } from './ReasonSheet';
import { useAdminMutation } from './useAdminMutation';
import { Button, Row } from '../../components';

export function ReviewButtons({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { subject, id, approvalStatus, applicant } = application;
  const name = subject === 'store' ? application.name : applicant.name;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const review = useAdminMutation('reviewApplication', t('admin.applications.notified', { name }));
  const nextStatuses = APPROVAL_TRANSITIONS[approvalStatus];
  const refusalStatus = nextStatuses.find((status) => status !== 'approved');

  return (
    <Row gap="sm">
      {refusalStatus && (
        <>
          <Button
            isCompact
            variant="outline"
            label={t(`admin.applications.${refusalStatus}.action`)}
            style={styles.button}
            onPress={() => setIsSheetVisible(true)}
            testID={`refuse-${id}`}
          />
          <ReasonSheet
            isVisible={isSheetVisible}
            title={t(`admin.applications.${refusalStatus}.title`, { name })}
            message={t(`admin.applications.${refusalStatus}.message`)}
            submitLabel={t(`admin.applications.${refusalStatus}.action`)}
            isSubmitting={review.isPending}
            onClose={() => setIsSheetVisible(false)}
            onSubmit={(reason) =>
              review.mutate(
                { subject, id, status: refusalStatus, reason },
                { onSuccess: () => setIsSheetVisible(false) },
              )
            }
          />
        </>
      )}
      {nextStatuses.includes('approved') && (
        <Button
          isCompact
          label={t(
            approvalStatus === 'suspended' ? 'admin.reinstate' : 'admin.applications.approve',
          )}
          isLoading={review.isPending && !isSheetVisible}
          style={styles.button}
          onPress={() => review.mutate({ subject, id, status: 'approved', reason: null })}
          testID={`approve-${id}`}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
