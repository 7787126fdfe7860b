import { readPage } from './paging';
import { toUserSummary } from './userSummaries';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';

export const listSuspendedUsers = defineOperation(
  'listSuspendedUsers',
  'admin',
  async (context, { cursor }) => {
    const query = getCollection(context, 'users').where('isSuspended', '==', true);
    const page = await readPage(query, 'desc', cursor);
    return { ...page, items: page.items.map(toUserSummary) };
  },
);
