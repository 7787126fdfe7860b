import { readDocuments, readFavouriteStoreIds } from './storeReads';
import { defineOperation } from '../../core/operation';

export const listFavouriteStores = defineOperation(
  'listFavouriteStores',
  'user',
  async (context, _input, user) => {
    const storeIds = await readFavouriteStoreIds(context, user.id);
    const stores = await readDocuments(context, 'stores', storeIds);
    const collator = new Intl.Collator(user.language, { numeric: true });
    return {
      stores: stores
        .filter(({ approvalStatus }) => approvalStatus === 'approved')
        .sort((first, second) => collator.compare(first.name, second.name)),
    };
  },
);
