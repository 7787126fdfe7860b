import { formatPhoneNumber, nameSchema } from '@super-delivery/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AppText,
  Avatar,
  CardGroup,
  Column,
  FormTextField,
  ListRow,
  Notice,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
} from '../../components';
import { formatDate, formatError } from '../../i18n/format';
import { useDiscardConfirmation, useSchemaForm } from '../../services/forms';
import { goBack } from '../../services/navigation';
import { useBackendMutation } from '../../services/operations';
import { useCurrentUser } from '../../services/session';
import { showToast } from '../../services/toast';

const formSchema = z.object({ name: nameSchema });

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useSchemaForm(formSchema, { name: user.name });
  const saveName = useBackendMutation(
    (backend, name: string) => backend.updateDocument('users', user.id, { name }),
    { showsErrorToast: false, onSuccess: () => showToast(t('account.profile.saved')) },
  );
  const submit = form.handleSubmit(({ name }) => saveName.mutate(name));

  useDiscardConfirmation(form.formState.isDirty && !saveName.isSuccess);
  // An effect, because the discard confirmation is lifted only after a render.
  useEffect(() => {
    if (saveName.isSuccess) goBack();
  }, [saveName.isSuccess]);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('account.profile.title')} />}
      footer={
        <SubmitButton
          label={t('common.save')}
          isLoading={saveName.isPending}
          onPress={submit}
          testID="save-profile"
        />
      }
    >
      <Column align="center" gap="sm">
        <Avatar name={user.name} size={88} />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('account.profile.joined', { date: formatDate(user.createdAt) })}
        </AppText>
      </Column>
      <FormTextField
        control={form.control}
        name="name"
        label={t('account.profile.name')}
        hint={t(`account.profile.nameHints.${user.role}`)}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
        testID="profile-name"
      />
      {saveName.error && <Notice tone="error" message={formatError(saveName.error)} />}
      <CardGroup>
        <ListRow
          icon="call-outline"
          title={formatPhoneNumber(user.phone)}
          subtitle={t('account.profile.phoneHint')}
        />
        <ListRow
          icon="person-outline"
          title={t(`common.roles.${user.role}`)}
          subtitle={t('account.profile.roleHint')}
        />
      </CardGroup>
    </ScrollScreen>
  );
}
