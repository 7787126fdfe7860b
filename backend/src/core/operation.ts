import {
  describeIssue,
  operationContracts,
  OperationError,
  type OperationName,
  type OperationOutput,
  type ParsedInput,
  type Role,
  type User,
} from '@super-delivery/domain';

import { getCollection } from './collections';
import type { BackendContext } from './context';

export interface Caller {
  /** Null when the request has no ID token. */
  uid: string | null;
  ipAddress: string;
}

export interface Operation {
  name: OperationName;
  execute(context: BackendContext, rawInput: unknown, caller: Caller): Promise<unknown>;
}

/** `user` is any role. `any_account` also admits a suspended user. */
type Access = Role | 'user' | 'admin' | 'any_account';

type Handler<Name extends OperationName, Subject> = (
  context: BackendContext,
  input: ParsedInput<Name>,
  subject: Subject,
) => Promise<OperationOutput<Name>>;

function parseInput<Name extends OperationName>(name: Name, rawInput: unknown): ParsedInput<Name> {
  const result = operationContracts[name].input.safeParse(rawInput);
  if (result.success) return result.data as ParsedInput<Name>;
  const [issue] = result.error.issues;
  if (!issue) throw result.error;
  const { errorReason, parameters } = describeIssue(issue);
  const field = issue.path.join('.');
  throw new OperationError(errorReason, `${name}: input field "${field}" is ${errorReason}`, {
    ...parameters,
    field,
  });
}

// An ID token stays valid for up to an hour after revocation, so the user document decides.
async function authorizeUser(context: BackendContext, uid: string, access: Access): Promise<User> {
  const user = (await getCollection(context, 'users').doc(uid).get()).data();
  if (!user) throw new OperationError('profile_required', `users/${uid} does not exist`);
  if (user.deletionRequestedAt !== null) {
    throw new OperationError('unauthenticated', `users/${uid} is deleted`);
  }
  if (access === 'any_account') return user;
  if (user.isSuspended) throw new OperationError('account_suspended', `users/${uid} is suspended`);
  const isAllowed = access === 'admin' ? user.isAdmin : access === 'user' || access === user.role;
  if (!isAllowed) throw new OperationError('permission_denied', `access must be ${access}`);
  return user;
}

export function requireUid({ uid }: Caller): string {
  if (uid === null) throw new OperationError('unauthenticated', 'request has no ID token');
  return uid;
}

/** Defines an operation for users with a profile. The handler checks ownership of documents. */
export function defineOperation<Name extends OperationName>(
  name: Name,
  access: Access,
  handle: Handler<Name, User>,
): Operation {
  return {
    name,
    async execute(context, rawInput, caller) {
      const user = await authorizeUser(context, requireUid(caller), access);
      return handle(context, parseInput(name, rawInput), user);
    },
  };
}

/** Defines an operation that needs no profile. */
export function definePublicOperation<Name extends OperationName>(
  name: Name,
  handle: Handler<Name, Caller>,
): Operation {
  return {
    name,
    execute: async (context, rawInput, caller) =>
      handle(context, parseInput(name, rawInput), caller),
  };
}
