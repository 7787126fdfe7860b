import type { Store } from '@super-delivery/domain';
import { compact } from 'es-toolkit';

import { prepareStoreWrite } from './storeWrites';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';
import { preparePhotoChange } from '../photos/references';

const PENDING_APPROVAL = { approvalStatus: 'pending', approvalReason: null } as const;

export const saveStore = defineOperation(
  'saveStore',
  'merchant',
  async (context, { phone, ...details }, { id }) => {
    await context.firestore.runTransaction(async (transaction) => {
      const previous = (await transaction.get(getCollection(context, 'stores').doc(id))).data();
      const store: Store = {
        id,
        ownerId: id,
        isOpen: false,
        ratingAvg: 0,
        ratingCount: 0,
        createdAt: context.clock.now(),
        ...PENDING_APPROVAL,
        ...previous,
        ...details,
        ...(previous?.approvalStatus === 'rejected' && PENDING_APPROVAL),
      };
      const writePhotos = await preparePhotoChange(context, transaction, {
        ownerId: id,
        previousUrls: compact([previous?.photoUrl]),
        nextUrls: compact([store.photoUrl]),
      });
      const writeStore = await prepareStoreWrite(context, transaction, previous, store);

      writePhotos();
      writeStore();
      transaction.set(getCollection(context, 'storeContacts').doc(id), { id, phone });
    });
    return {};
  },
);
