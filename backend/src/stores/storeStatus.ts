import type { ApprovalStatus } from '@super-delivery/domain';

import { prepareStoreWrite } from './storeWrites';
import { getCollection, requireData } from '../core/collections';
import type { BackendContext } from '../core/context';

/** Sets the approval, which lists or unlists the store. The caller notifies the merchant. */
export async function setStoreApproval(
  context: BackendContext,
  storeId: string,
  approvalStatus: ApprovalStatus,
  approvalReason: string | null,
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const store = requireData(await transaction.get(getCollection(context, 'stores').doc(storeId)));
    const nextStore = { ...store, approvalStatus, approvalReason };
    const writeStore = await prepareStoreWrite(context, transaction, store, nextStore);
    writeStore();
  });
}
