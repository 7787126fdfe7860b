import type { Report } from '@super-delivery/domain';

import { getCollection } from '../core/collections';
import type { BackendContext } from '../core/context';

/** `order` and `ad` are both null when the target was erased. */
export async function readReportTarget(context: BackendContext, { targetType, targetId }: Report) {
  if (targetType === 'order') {
    const order = (await getCollection(context, 'orders').doc(targetId).get()).data() ?? null;
    return { order, ad: null, targetName: order?.displayNumber ?? '' };
  }
  const ad = (await getCollection(context, 'ads').doc(targetId).get()).data() ?? null;
  return { order: null, ad, targetName: ad?.title ?? '' };
}
