import type { CollectionName, OperationName } from '@super-delivery/domain';

/** The cached reads that a change of an ad outdates. */
export const AD_READS: (OperationName | CollectionName)[] = ['browseAds', 'getAdSeller', 'ads'];
