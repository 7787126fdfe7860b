import type { BackendContext } from '../core/context';
import { forEachDocument } from '../core/forEachDocument';

/** Clears the text of the user's reports and of the audit entries about the user. Idempotent. */
export async function eraseAdministrationData({ firestore }: BackendContext, userId: string) {
  const reports = firestore.collection('reports').where('userId', '==', userId);
  const auditEntries = firestore.collection('auditEntries').where('subjectUserId', '==', userId);
  await forEachDocument(reports, ({ ref }) => ref.update({ reason: '' }));
  await forEachDocument(auditEntries, ({ ref }) => ref.update({ note: '' }));
}
