import { account } from './account';
import { addresses } from './addresses';
import { admin } from './admin';
import { ads } from './ads';
import { auth } from './auth';
import { booking } from './booking';
import { cart } from './cart';
import { catalogue } from './catalogue';
import { chat } from './chat';
import { common } from './common';
import { driver } from './driver';
import { home } from './home';
import { legal } from './legal';
import { merchant } from './merchant';
import { notifications } from './notifications';
import { orders } from './orders';
import { photos } from './photos';
import { reports } from './reports';
import { search } from './search';
import { storeApi } from './storeApi';
import { stores } from './stores';
import { tracking } from './tracking';

export const km = {
  account,
  addresses,
  admin,
  ads,
  auth,
  booking,
  cart,
  catalogue,
  chat,
  common,
  driver,
  home,
  legal,
  merchant,
  notifications,
  orders,
  photos,
  reports,
  search,
  stores,
  tracking,
  errors: {
    ...common.errors,
    ...account.errors,
    ...admin.errors,
    ...ads.errors,
    ...auth.errors,
    ...orders.errors,
    ...photos.errors,
    ...storeApi.errors,
  },
};
