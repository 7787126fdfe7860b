import type { User } from '@super-delivery/domain';

type TestLogin = Pick<User, 'id' | 'name' | 'phone' | 'role' | 'isAdmin'> & { label: string };

export const TEST_LOGINS = {
  customer: {
    label: 'Customer',
    id: 'test-customer',
    name: 'Sophea Chan',
    phone: '+85512000001',
    role: 'customer',
    isAdmin: false,
  },
  seller: {
    label: 'Second customer',
    id: 'test-seller',
    name: 'Vanna Keo',
    phone: '+85512000002',
    role: 'customer',
    isAdmin: false,
  },
  merchant: {
    label: 'Merchant',
    id: 'test-merchant',
    name: 'Bopha Lim',
    phone: '+85512000003',
    role: 'merchant',
    isAdmin: false,
  },
  driver: {
    label: 'Driver',
    id: 'test-driver',
    name: 'Dara Sok',
    phone: '+85512000004',
    role: 'driver',
    isAdmin: false,
  },
  admin: {
    label: 'Administrator',
    id: 'test-admin',
    name: 'Rithy Meas',
    phone: '+85512000005',
    role: 'customer',
    isAdmin: true,
  },
} satisfies Record<string, TestLogin>;

/** Street 302 in Boeng Keng Kang 1: the test customer's home and the fake GPS position. */
export const TEST_POSITION = { lat: 11.5519, lng: 104.9235 };
