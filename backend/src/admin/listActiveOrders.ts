import { readPage } from './paging';
import { getCollection } from '../core/collections';
import { defineOperation } from '../core/operation';

export const listActiveOrders = defineOperation(
  'listActiveOrders',
  'admin',
  (context, { cursor }) =>
    readPage(getCollection(context, 'orders').where('isActive', '==', true), 'asc', cursor),
);
