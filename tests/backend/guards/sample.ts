import type { OperationInput, OperationName, Role } from '@super-delivery/domain';

import type { CallerName, GuardData } from './guardData';

export const REQUEST_ID = '0b9f6f0e-3c1d-4a57-9d0a-6f1c2b7e8a41';

/** Who may call the operation. `token` needs an Auth user and no profile. */
export type SampleAccess = Role | 'public' | 'token' | 'any_account' | 'user' | 'admin';

/** A caller who has each access. */
export const DEFAULT_CALLERS: Record<SampleAccess, CallerName> = {
  public: 'signedOut',
  token: 'noProfile',
  any_account: 'suspended',
  user: 'customer',
  customer: 'customer',
  driver: 'driver',
  merchant: 'merchant',
  admin: 'admin',
};

export interface Sample<Name extends OperationName> {
  access: SampleAccess;
  /** The only user who may send this input. Absent when every caller with `access` may. */
  getOwnerId?: (data: GuardData) => string;
  buildInput: (data: GuardData) => OperationInput<Name>;
}

/** Samples for every key of a contract table, so that a new operation fails the type check. */
export type SampleTable<Contracts> = { [Name in keyof Contracts & OperationName]: Sample<Name> };
