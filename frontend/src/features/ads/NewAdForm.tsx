import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { clearAdDraft, readAdDraft, saveAdDraft } from './adDraft';
import { AdForm } from './AdForm';
import { adFormSchema, EMPTY_AD_FORM } from './adFormSchema';
import { AD_READS } from './adReads';
import { Notice } from '../../components';
import { requestConfirmation } from '../../services/confirmation';
import { useSchemaForm } from '../../services/forms';
import { playSuccessHaptic } from '../../services/haptics';
import { createRequestId, useOperationMutation } from '../../services/operations';
import { showToast } from '../../services/toast';

/** Posts an ad. Every change is saved as a draft, so leaving the screen loses nothing. */
export function NewAdForm() {
  const { t } = useTranslation();
  const [restoredDraft] = useState(readAdDraft);
  const [requestId, setRequestId] = useState(() => restoredDraft?.requestId ?? createRequestId());
  const form = useSchemaForm(adFormSchema, restoredDraft?.values ?? EMPTY_AD_FORM);
  const saveAd = useOperationMutation('saveAd', {
    invalidates: AD_READS,
    showsErrorToast: false,
    onSuccess() {
      clearAdDraft();
      playSuccessHaptic();
      showToast(t('ads.form.posted'));
    },
  });
  const { subscribe } = form;
  const isPosted = saveAd.isSuccess;

  useEffect(() => {
    if (isPosted) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => saveAdDraft({ requestId, values: { ...values } }),
    });
  }, [subscribe, requestId, isPosted]);

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset(EMPTY_AD_FORM);
    setRequestId(createRequestId());
    clearAdDraft();
  }

  return (
    <AdForm
      form={form}
      title={t('ads.postAd')}
      submitLabel={t('ads.form.submit')}
      submission={saveAd}
      onSubmit={(content) =>
        saveAd.mutate(
          { ...content, requestId, adId: null },
          { onSuccess: ({ adId }) => router.replace(`/ad/${adId}`) },
        )
      }
      banner={
        restoredDraft?.requestId === requestId && (
          <Notice
            tone="success"
            icon="document-text"
            message={t('ads.form.draftRestored')}
            action={{ label: t('ads.form.startOver'), onPress: () => void discardDraft() }}
            testID="draft-restored"
          />
        )
      }
    />
  );
}
