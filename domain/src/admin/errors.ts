export type AdminErrorReason = never;
