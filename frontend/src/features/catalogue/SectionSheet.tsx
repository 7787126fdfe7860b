import { operationContracts, type Section } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { PRODUCT_READS } from './productMutations';
import { Button, FormTextField, Sheet, SubmitButton } from '../../components';
import { formatError } from '../../i18n/format';
import { requestConfirmation } from '../../services/confirmation';
import { useSchemaForm } from '../../services/forms';
import { useOperationMutation, useRequestId } from '../../services/operations';

const sectionFormSchema = operationContracts.saveSection.input.pick({ name: true });

interface SectionFormProps {
  /** Null creates a section. */
  section: Section | null;
  onSaved?: (sectionId: string) => void;
  onClose: () => void;
}

function DeleteSectionButton({ section, onDeleted }: { section: Section; onDeleted: () => void }) {
  const { t } = useTranslation();
  const deletion = useOperationMutation('deleteSection', {
    invalidates: PRODUCT_READS,
    onSuccess: onDeleted,
  });

  async function deleteSection() {
    const isConfirmed = await requestConfirmation({
      title: t('catalogue.deleteTitle', { name: section.name }),
      message: t('catalogue.sections.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ sectionId: section.id });
  }

  return (
    <Button
      label={t('catalogue.sections.delete')}
      variant="dangerText"
      isLoading={deletion.isPending}
      onPress={() => void deleteSection()}
      testID="delete-section"
    />
  );
}

function SectionForm({ section, onSaved, onClose }: SectionFormProps) {
  const { t } = useTranslation();
  const requestId = useRequestId();
  const { control, handleSubmit } = useSchemaForm(sectionFormSchema, { name: section?.name ?? '' });
  const save = useOperationMutation('saveSection', {
    showsErrorToast: false,
    onSuccess({ sectionId }) {
      onSaved?.(sectionId);
      onClose();
    },
  });
  const submitForm = handleSubmit(({ name }) =>
    save.mutate({ requestId, sectionId: section?.id ?? null, name }),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('catalogue.sections.name')}
        placeholder={t('catalogue.sections.namePlaceholder')}
        error={save.error ? formatError(save.error) : undefined}
        returnKeyType="done"
        onSubmitEditing={submitForm}
        testID="section-name"
      />
      <SubmitButton
        label={t('common.save')}
        isLoading={save.isPending}
        onPress={submitForm}
        testID="save-section"
      />
      {section && <DeleteSectionButton section={section} onDeleted={onClose} />}
    </>
  );
}

export function SectionSheet({ isVisible, ...props }: SectionFormProps & { isVisible: boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={t(props.section ? 'catalogue.sections.edit' : 'catalogue.sections.add')}
      onClose={props.onClose}
      testID="section-sheet"
    >
      <SectionForm key={props.section?.id} {...props} />
    </Sheet>
  );
}
