import { create } from 'zustand';

interface PendingSignIn {
  /** E.164. */
  phone: string;
  resendAt: number;
}

/** The number that was last sent a code. It is kept out of route parameters, which links can set. */
export const usePendingSignIn = create<{ pending: PendingSignIn | null }>(() => ({
  pending: null,
}));
