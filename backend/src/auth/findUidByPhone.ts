import type { BackendContext } from '../core/context';

/** Returns the uid of the Auth user with the E.164 number `phone`, or null. */
export async function findUidByPhone(
  { auth }: Pick<BackendContext, 'auth'>,
  phone: string,
): Promise<string | null> {
  const { users } = await auth.getUsers([{ phoneNumber: phone }]);
  return users[0]?.uid ?? null;
}
