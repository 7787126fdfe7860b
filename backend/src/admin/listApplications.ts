import type {
  Application,
  DriverState,
  ParsedInput,
  Store,
  UserSummary,
} from '@super-delivery/domain';
import { pick } from 'es-toolkit';
import type { CollectionReference } from 'firebase-admin/firestore';

import { readPage } from './paging';
import { createUserSummaryReader } from './userSummaries';
import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';
import { defineOperation } from '../core/operation';

const SHARED_FIELDS = ['id', 'approvalStatus', 'approvalReason', 'createdAt'] as const;

function toApplication(document: DriverState | Store, applicant: UserSummary): Application {
  const sharedFields = { ...pick(document, SHARED_FIELDS), applicant };
  return 'plate' in document
    ? { subject: 'driver', ...sharedFields, ...pick(document, ['vehicle', 'plate']) }
    : {
        subject: 'store',
        ...sharedFields,
        ...pick(document, ['name', 'category', 'photoUrl', 'addressText']),
      };
}

async function readDocuments<Document extends DriverState | Store>(
  context: BackendContext,
  collection: CollectionReference<Document>,
  { status, phone, cursor }: ParsedInput<'listApplications'>,
) {
  if (phone === null) {
    const query = collection.where('approvalStatus', '==', status);
    return readPage(query, status === 'pending' ? 'asc' : 'desc', cursor);
  }
  const users = await getCollection(context, 'users').where('phone', '==', phone).limit(1).get();
  const document = users.docs[0] && (await collection.doc(users.docs[0].id).get()).data();
  return { items: document ? [document] : [], nextCursor: null };
}

export const listApplications = defineOperation(
  'listApplications',
  'admin',
  async (context, input) => {
    const page =
      input.subject === 'driver'
        ? await readDocuments(context, getCollection(context, 'driverStates'), input)
        : await readDocuments(context, getCollection(context, 'stores'), input);
    const readUserSummary = createUserSummaryReader(context);
    const items = await Promise.all(
      page.items.map(async (document) =>
        toApplication(document, await readUserSummary(document.id)),
      ),
    );
    return { ...page, items };
  },
);
