import type { z } from 'zod';

import { adminDocuments } from './admin';
import { adDocuments } from './ads';
import { settingsSchema } from './common';
import { driverDocuments } from './drivers';
import { notificationSchema } from './notifications';
import { orderDocuments } from './orders';
import { storeDocuments } from './stores';
import { userDocuments } from './users';

/** Schemas by collection name. `id` is the document ID and is not stored as a field. */
export const documentSchemas = {
  ...userDocuments,
  ...storeDocuments,
  ...orderDocuments,
  ...driverDocuments,
  ...adDocuments,
  ...adminDocuments,
  notifications: notificationSchema,
  settings: settingsSchema,
};

export type CollectionName = keyof typeof documentSchemas;
export type DocumentOf<Name extends CollectionName> = z.output<(typeof documentSchemas)[Name]>;

export function parseDocument<Name extends CollectionName>(
  collectionName: Name,
  id: string,
  fields: object,
): DocumentOf<Name> {
  return documentSchemas[collectionName].parse({ ...fields, id }) as DocumentOf<Name>;
}
