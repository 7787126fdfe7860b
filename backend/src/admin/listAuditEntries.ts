import { readPage } from './paging';
import { createUserSummaryReader } from './userSummaries';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';

export const listAuditEntries = defineOperation(
  'listAuditEntries',
  'admin',
  async (context, { cursor }) => {
    const page = await readPage(getCollection(context, 'auditEntries'), 'desc', cursor);
    const readUserSummary = createUserSummaryReader(context);
    const readName = async (userId: string | null) =>
      userId === null ? null : (await readUserSummary(userId)).name;
    const items = await Promise.all(
      page.items.map(async (entry) => ({
        ...entry,
        adminName: await readName(entry.adminId),
        subjectName: await readName(entry.subjectUserId),
      })),
    );
    return { ...page, items };
  },
);
