import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  Icon,
  Notice,
  Row,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
  type IconName,
} from '../../components';
import { formatError } from '../../i18n/format';
import { requestConfirmation } from '../../services/confirmation';
import { useBackendMutation } from '../../services/operations';
import { useCurrentUser } from '../../services/session';
import { showToast } from '../../services/toast';
import type { ColorName } from '../../theme';

interface DataCardProps {
  title: string;
  lines: string[];
  icon: IconName;
  color: ColorName;
}

function DataCard({ title, lines, icon, color }: DataCardProps) {
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {lines.map((line) => (
        <Row key={line} gap="md" align="flex-start">
          <Icon name={icon} color={color} size={22} />
          <Column fill>
            <AppText>{line}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const deleteAccount = useBackendMutation(
    async (backend) => {
      await backend.callOperation('deleteAccount', {});
      await backend.signOut();
    },
    { showsErrorToast: false, onSuccess: () => showToast(t('account.deletion.done')) },
  );

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      cancelLabel: t('account.deletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('account.deletion.title')} />}
      footer={
        <>
          {deleteAccount.error && (
            <Notice message={formatError(deleteAccount.error)} testID="deletion-error" />
          )}
          <SubmitButton
            variant="danger"
            label={t('account.deletion.title')}
            isLoading={deleteAccount.isPending}
            onPress={confirmDeletion}
            testID="delete-account"
          />
        </>
      }
    >
      <AppText color="textSecondary">{t('account.deletion.summary')}</AppText>
      <DataCard
        icon="close-circle"
        color="error"
        title={t('account.deletion.erasedTitle')}
        lines={[
          t('account.deletion.erased.profile'),
          t(`account.deletion.erased.${user.role}`),
          t('account.deletion.erased.orders'),
          t('account.deletion.erased.text'),
        ]}
      />
      <DataCard
        icon="checkmark-circle"
        color="primary"
        title={t('account.deletion.keptTitle')}
        lines={compact([
          t('account.deletion.kept.totals'),
          user.isSuspended && t('account.deletion.kept.suspension'),
        ])}
      />
    </ScrollScreen>
  );
}
