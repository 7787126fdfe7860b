import { nameSchema, ROLES, roleSchema, type Role } from '@super-delivery/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LanguageChip } from './LanguageChip';
import {
  AppText,
  Button,
  Column,
  FormTextField,
  OptionCard,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
} from '../../components';
import { useSchemaForm } from '../../services/forms';
import { useLanguage } from '../../services/language';
import { useOperationMutation } from '../../services/operations';
import { useServices } from '../../services/ServicesContext';
import type { IllustrationName } from '../../theme';

const ROLE_ILLUSTRATIONS: Record<Role, IllustrationName> = {
  customer: 'shop',
  driver: 'moto',
  merchant: 'store',
};

const formSchema = z.object({ name: nameSchema, role: roleSchema });

export function CreateProfileScreen() {
  const { t } = useTranslation();
  const { backend } = useServices();
  const language = useLanguage();
  const form = useSchemaForm(formSchema, { name: '', role: 'customer' });
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  // On success the profile listener replaces this screen with the role's home.
  const createProfile = useOperationMutation('createProfile');

  return (
    <ScrollScreen
      header={<ScreenHeader isTabRoot title={t('auth.welcome')} actions={<LanguageChip />} />}
      footer={
        <SubmitButton
          label={t('common.continue')}
          isLoading={createProfile.isPending || createProfile.isSuccess}
          onPress={form.handleSubmit((values) => createProfile.mutate({ ...values, language }))}
          testID="create-profile"
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.nameLabel')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        testID="name-input"
      />
      <Column gap="sm" role="radiogroup" aria-label={t('auth.roleLabel')}>
        <AppText variant="captionStrong">{t('auth.roleLabel')}</AppText>
        {ROLES.map((role) => (
          <OptionCard
            key={role}
            illustration={ROLE_ILLUSTRATIONS[role]}
            title={t(`common.roles.${role}`)}
            subtitle={t(`auth.roleDescriptions.${role}`)}
            isSelected={roleField.value === role}
            onPress={() => roleField.onChange(role)}
            testID={`role-${role}`}
          />
        ))}
        <AppText variant="caption" color="textSecondary">
          {t('auth.roleHint')}
        </AppText>
      </Column>
      <Button
        isCompact
        variant="text"
        label={t('auth.useAnotherNumber')}
        onPress={() => backend.signOut()}
      />
    </ScrollScreen>
  );
}
