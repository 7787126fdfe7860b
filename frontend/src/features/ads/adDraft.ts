import { requestIdSchema } from '@super-delivery/domain';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { adFormValuesSchema, EMPTY_AD_FORM } from './adFormSchema';
import { createUserStore } from '../../services/userStorage';

/** `requestId` is stored too, so that posting again after a restart creates no second ad. */
const draftSchema = z.object({ requestId: requestIdSchema, values: adFormValuesSchema });
export type AdDraft = z.infer<typeof draftSchema>;

const useDraftStore = createUserStore('adDraft', z.object({ draft: draftSchema.nullable() }), {
  draft: null,
});

export function readAdDraft(): AdDraft | null {
  return useDraftStore.getState().draft;
}

export function saveAdDraft(draft: AdDraft): void {
  useDraftStore.setState({ draft: isEqual(draft.values, EMPTY_AD_FORM) ? null : draft });
}

export function clearAdDraft(): void {
  useDraftStore.setState({ draft: null });
}
