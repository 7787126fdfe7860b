import type { Ad } from '@super-delivery/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AdForm } from './AdForm';
import { adFormSchema, toAdFormValues } from './adFormSchema';
import { AD_READS } from './adReads';
import { OwnerActions } from './OwnerActions';
import { useDiscardConfirmation, useSchemaForm } from '../../services/forms';
import { goBack } from '../../services/navigation';
import { useOperationMutation, useRequestId } from '../../services/operations';
import { showToast } from '../../services/toast';

export function EditAdForm({ ad }: { ad: Ad }) {
  const { t } = useTranslation();
  const requestId = useRequestId();
  const form = useSchemaForm(adFormSchema, toAdFormValues(ad));
  const saveAd = useOperationMutation('saveAd', {
    invalidates: AD_READS,
    showsErrorToast: false,
    onSuccess: () => showToast(t('ads.form.saved')),
  });
  const isSaved = saveAd.isSuccess;

  useDiscardConfirmation(form.formState.isDirty && !isSaved);
  // Leaves after the render that turns the discard confirmation off.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  return (
    <AdForm
      form={form}
      title={t('ads.form.editTitle')}
      submitLabel={t('common.save')}
      submission={saveAd}
      onSubmit={(content) => saveAd.mutate({ ...content, requestId, adId: ad.id })}
      actions={<OwnerActions isCompact ad={ad} offersEdit={false} onDeleted={goBack} />}
    />
  );
}
