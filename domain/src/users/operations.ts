import { emptySchema } from '../common';

export const userOperations = {
  /** Closes the caller's account and schedules its erasure. Refused during an active order. */
  deleteAccount: { input: emptySchema, output: emptySchema },
};
